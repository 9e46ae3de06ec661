import {fitsLayout} from './latinLayouts.js';
import {isChinesePlate, plateKey} from './plateGrammar.js';

const USUAL_LENGTH = 7;

/** Ranks rival readings of one plate, 0–1. A sure fragment loses to a less sure whole. */
export function plateMerit({text, textScore}) {
  if (isChinesePlate(text)) return Math.sqrt(textScore);
  const wholeness = 0.45 ** Math.max(0, USUAL_LENGTH - text.length);
  return Math.sqrt(textScore) * wholeness * (fitsLayout(plateKey(text)) ? 0.45 : 0.25);
}
