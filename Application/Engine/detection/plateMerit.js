import {fitsLayout} from './latinLayouts.js';
import {isChinesePlate, plateKey} from './plateGrammar.js';

const USUAL_LENGTH = 7;

/** Ranks rival readings of one plate, 0–1. A sure fragment loses to a less sure whole. */
export function plateMerit({text, textScore}) {
  if (isChinesePlate(text)) return Math.sqrt(textScore);
  const fits = fitsLayout(plateKey(text));
  const missing = Math.max(0, USUAL_LENGTH - text.length);
  const surplus = fits ? 0 : Math.max(0, text.length - USUAL_LENGTH - 1);
  return Math.sqrt(textScore) * 0.45 ** (missing + surplus) * (fits ? 0.45 : 0.25);
}
