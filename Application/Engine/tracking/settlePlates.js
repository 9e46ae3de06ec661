// Turns the finished, read text tracks of a whole video into its plate tracks.
import {roundSec} from './samples.js';
import {voteText, winner} from './vote.js';

function wording(readings) {
  const {text, confidence} = voteText(readings);
  return {
    text,
    confidence: Math.round(confidence * 100) / 100,
    colour: winner(readings.map(({colour, textScore}) => [colour, textScore])),
    bestSec: roundSec((readings.find(reading => reading.text === text) ?? readings[0]).sec),
  };
}

export const settlePlates = candidates =>
  candidates
    .filter(({verdict}) => verdict !== 'other')
    .map(({samples, vehicleId, readings, ...debug}, index) => ({
      id: `plate-${index + 1}`,
      kind: 'plate',
      samples,
      vehicleId,
      debug,
      ...(readings.length > 0 && wording(readings)),
    }));
