// Which lamps are signals for our direction.
import {centre} from '../../geometry.js';
import {linkChains} from '../numbers.js';
import {focalLength} from '../view.js';

// Sideways over upwards, which does not change with distance. A signal for traffic hangs high and
// near the road; one for pedestrians is low and at the kerb. Any doubt about green acquits.
const MAX_SPREAD = {red: 1.6, green: 3};
const MAX_ASIDE = 0.5;
// Tail lights and reflections are level with the camera; this is 2.5° above it.
const MIN_ELEVATION = 0.044;
const MIN_HEIGHT_IN_LAMPS = 3;
// Lamps that flicker against the shutter go dark for a few frames.
const LOST_SEC = 0.55;
const MIN_SIGHTINGS = 3;

/** One frame's lamps that hang where our signals would. `elevation` is in radians. */
export function findSignals({sec, lamps, horizon}, view) {
  const focal = focalLength(view);
  return lamps.flatMap(lamp => {
    const {x, y} = centre(lamp.box);
    const [aside, up] = [Math.abs(x - horizon.x), horizon.y - y];
    const isOurs =
      up > MIN_ELEVATION * focal &&
      up > MIN_HEIGHT_IN_LAMPS * lamp.box.h &&
      aside < Math.min(MAX_SPREAD[lamp.colour] * up, MAX_ASIDE * focal);
    return isOurs ? {...lamp, sec, x, y, up, elevation: up / focal} : [];
  });
}

function drift(chain, lamp) {
  const last = chain.at(-1);
  if (last.colour !== lamp.colour) return 1;
  const reach = 4 + lamp.box.w + 0.6 * lamp.up * (lamp.sec - last.sec);
  return Math.hypot(lamp.x - last.x, lamp.y - last.y) / reach;
}

/** Each lamp that stays lit, as the list of its sightings. */
export const followSignals = (frames, view) =>
  linkChains(
    frames.map(frame => findSignals(frame, view)),
    {
      distance: drift,
      isOpen: (chain, step) => frames[step].sec - chain.at(-1).sec < LOST_SEC,
    },
  ).filter(chain => chain.length >= MIN_SIGHTINGS);
