import {area, shareInside} from '../geometry.js';
import {isChinesePlate} from './plateGrammar.js';

const TIMESTAMP = /\d[:/]\d\d[:/]|\d{4}[-./]\d\d[-./]|km\/?h|mph/i;

/** The smallest of the vehicles that could carry a plate at this box. */
export const vehicleOf = (box, vehicles) =>
  vehicles
    .filter(vehicle => shareInside(box, vehicle.box) > 0.7 && box.w < 0.8 * vehicle.box.w)
    .sort((a, b) => area(a.box) - area(b.box))[0];

/** 'plate' (its text can be trusted), 'unreadable' (mask it, without text) or 'other'. */
export function judgePlate({text, textScore, raw}, {onVehicle}) {
  if (TIMESTAMP.test(raw)) return 'other';
  if (text && isChinesePlate(text)) return 'plate';
  if (!onVehicle)
    {return text?.length > 5 && textScore > 0.7 && /\d/.test(text) && /[A-Z]/.test(text)
      ? 'plate'
      : 'other';}
  return text && /\d/.test(text) ? 'plate' : 'unreadable';
}
