// Tells plates from the other text of a street: signs, badges, adverts and a dashcam's own stamp.
import {area, shareInside} from '../geometry.js';
import {fitsLayout} from './latinLayouts.js';
import {isChinesePlate, plateKey} from './plateGrammar.js';

const STAMP_OR_ADDRESS =
  /^\d\d?:\d\d$|\d[:/]\d\d[:/]|^20[0-4]\d[-./][01]\d\b|\d{4}[-./]\d\d[-./]|\d\.\d{4}|km\/h|\d ?mph|www\.|\.com|^tel/i;
const LEGIBLE_WIDTH = 48;

const countIn = (text, pattern) => text.match(pattern)?.length ?? 0;

/** The smallest of the vehicles that could carry a plate at this box. */
export const vehicleOf = (box, vehicles) =>
  vehicles
    .filter(vehicle => shareInside(box, vehicle.box) > 0.7 && box.w < 0.8 * vehicle.box.w)
    .sort((a, b) => area(a.box) - area(b.box))[0];

const hasLightGround = ({colour}) => ['white', 'yellow', 'green'].includes(colour);

/** Letters alone: a vanity plate, or a firm's name. Only the rest of the vehicle can tell which. */
export const mayBeVanity = plate =>
  /^[A-Z]{5,8}$/.test(plate.text) && plate.textScore > 0.4 && hasLightGround(plate);

/** Text that was not read as a plate number, but is not clearly anything else. */
function mayBePlate(plate) {
  const {raw, box, colour, score = 1} = plate;
  const isWords = countIn(raw, /[a-z]/g) >= 4 || countIn(raw, /\?/g) >= 3 || raw.length > 12;
  if (!colour || isWords) return false;
  if (countIn(raw, /\d/g) >= 2 || mayBeVanity(plate)) return true;
  const isLegible = box.w >= LEGIBLE_WIDTH && (plate.textScore > 0.4 || /^[A-Z]{2,3}$/.test(raw));
  return !isLegible && box.w > 1.7 * box.h && (plate.isText || score > 0.3);
}

/**
 * What a result of `readPlate` is: 'plate' (its text can be trusted), 'unreadable' (mask it, without
 * text) or 'other'.
 */
export function judgePlate(plate, {onVehicle}) {
  const {text = '', textScore, raw} = plate;
  if (STAMP_OR_ADDRESS.test(raw)) return 'other';
  // In `text`, the O and I of a word may have become digits.
  const hasDigit = /\d/.test(raw);
  if (isChinesePlate(text) && textScore > 0.1 && hasDigit) return 'plate';
  const isNumber =
    text.length >= 5 && hasDigit && !/^\d{8,}$/.test(text) && countIn(raw, /[a-z?]/g) <= 3;
  if (onVehicle) {
    if (isNumber) return 'plate';
    return mayBePlate(plate) ? 'unreadable' : 'other';
  }
  // A close-up shows too little of the vehicle to recognise it, so the plate has to speak for itself.
  if (plate.colour === 'blue' && countIn(raw, /\d/g) >= 3 && textScore < 0.4 && mayBePlate(plate)) {
    return 'unreadable';
  }
  if (!isNumber || !hasLightGround(plate) || !/[A-Z]/.test(text)) return 'other';
  if (fitsLayout(plateKey(text))) return textScore > 0.25 ? 'plate' : 'unreadable';
  return text.length <= 8 && textScore > 0.5 ? 'unreadable' : 'other';
}
