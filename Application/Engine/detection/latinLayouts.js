// Any mix of letters and digits can be a plate somewhere, but most follow a national layout. That
// settles B against 8, O against 0, and whether an emblem between two groups is a character.

/** L is a letter and D a digit. */
const LAYOUTS = [
  'LLLDDDD', // Brazil, Greece, Taiwan, much of the United States
  'LLLDDD', // Australia, Finland, Hungary, Sweden
  'LLDDDLL', // Argentina, France, Italy, Slovakia
  'LLDDLLL', // United Kingdom, Romania
  'DLLLDDD', // Belgium, California
  'LLDDDDD', // Denmark, Norway, Poland
  'LLDDDD', // Hong Kong
  'DDDLLL', // Estonia, Queensland
  'DDDDLLL', // Spain
  'DDDDLL', // Taiwan
  'LLLDLDD', // Mercosur
  'DLDDDDD', // Czechia, Californian lorries
  'DLLDDDD', // Czechia, Maryland
  'LLDLDDD', // Texas
  'LLDDDL', // Netherlands
  'LDDDLL', // Netherlands, Russia without its region
  'DDLLLD', // Netherlands
  'DLLLDD', // Netherlands
  'DDLLLL', // Netherlands
  'LLDDLL', // Netherlands, Portugal
  'LLDLDL', // Missouri
  'LDDLLL', // New Jersey
  'LLLLDDD', // Germany, Ontario
  'LLLLDDDD', // Germany
  'LLDDDDLL', // Bulgaria, Croatia, Ukraine
  'LDDDLLDD', // Russia
  'LDDDLLDDD', // Russia
  'LLDDLLDDDD', // India
].map(layout => ({
  layout,
  pattern: new RegExp(`^${layout.replace(/./g, slot => (slot === 'L' ? '[A-Z01]' : '\\d'))}$`),
}));

const LETTERS = {0: 'O', 1: 'I'};

const spellAs = (key, layout) =>
  key.replace(/[01]/g, (digit, index) => (layout[index] === 'L' ? LETTERS[digit] : digit));

const lettersGuessed = text => text.replace(/[^OI]/g, '').length;

/** Whether a `plateKey` follows a national layout. */
export const fitsLayout = key => LAYOUTS.some(({pattern}) => pattern.test(key));

/** A Latin `plateKey` with its O and I put back. What the reader has `seen` decides between layouts. */
export function spellLatin(key, seen = []) {
  const spellings = LAYOUTS.filter(({pattern}) => pattern.test(key))
    .map(({layout}) => spellAs(key, layout))
    .sort((a, b) => lettersGuessed(a) - lettersGuessed(b));
  const amongLetters = key.replace(/[A-Z][01]+(?=[A-Z])/g, run =>
    spellAs(run, 'L'.repeat(run.length)),
  );
  return (
    seen.find(text => spellings.includes(text)) ??
    (/[A-Z]/.test(key) ? (spellings[0] ?? amongLetters) : key)
  );
}
