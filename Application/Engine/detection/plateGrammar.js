// What a plate number can look like. Pure, and it also runs in the app, on Hermes.

export const PROVINCES = '京津冀晋蒙辽吉黑沪苏浙皖闽赣鲁豫鄂湘粤桂琼渝川贵云藏陕甘青宁新';
/** Last characters of learner, police, trailer, Hong Kong and Macau plates. */
const SUFFIXES = '学警挂港澳';
export const PLATE_CHARACTERS = `0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ${PROVINCES}${SUFFIXES}`;

// A Chinese serial number never has the letters I and O.
const SERIAL = '[0-9A-HJ-NP-Z]';
const ENERGY = '[A-HJK]';
const DIGIT = '[0-9]';
const ISSUER = [`[${PROVINCES}]`, '[A-HJ-Z]'];
const repeat = (slot, count) => Array(count).fill(slot);

const FORMATS = [
  {name: 'chinese', slots: [...ISSUER, ...repeat(SERIAL, 4), `(?:${SERIAL}|[${SUFFIXES}])`]},
  {name: 'newEnergy', slots: [...ISSUER, ENERGY, SERIAL, ...repeat(DIGIT, 4)]},
  {name: 'newEnergy', slots: [...ISSUER, ...repeat(DIGIT, 5), ENERGY]},
  {name: 'latin', slots: repeat('[0-9A-Z]', 10), shortest: 4},
].map(({name, slots, shortest = slots.length}) => ({
  name,
  shortest,
  start: new RegExp(`^${slots.reduceRight((rest, slot) => `(?:${slot}${rest})?`, '')}$`),
}));

/** Whether some plate number begins with this text. */
export const startsPlate = text => FORMATS.some(({start}) => start.test(text));

/** 'chinese', 'newEnergy' (eight characters, green) or 'latin'; null if no plate reads so. */
export const plateFormat = text =>
  FORMATS.find(({start, shortest}) => text.length >= shortest && start.test(text))?.name ?? null;

export const isChinesePlate = text => text.length > 0 && PROVINCES.includes(text[0]);

const FULL_WIDTH_OFFSET = 0xfee0;
const lettersToDigits = text => text.replace(/O/g, '0').replace(/I/g, '1');

/** Typed text as plates are stored: upper case, half width, no spaces or separators. */
export function normalisePlate(typed) {
  const text = typed
    .replace(/[！-～]/g, wide => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/[\s·•・.。_–—-]/g, '')
    .toUpperCase();
  return isChinesePlate(text) ? text.slice(0, 2) + lettersToDigits(text.slice(2)) : text;
}

/** A form for comparing plates, in which O equals 0 and I equals 1. */
export const plateKey = text => lettersToDigits(normalisePlate(text));

/** As printed on the plate: 京A·12345. */
export const displayPlate = text =>
  isChinesePlate(text) && text.length > 2 ? `${text.slice(0, 2)}·${text.slice(2)}` : text;
