import {cruise} from './cruise.js';
import {liveScenarios} from './liveScenarios.js';
import {violationScenarios} from './violationScenarios.js';

/**
 * A scenario is {label, durationSec, markings?, stopLineZ?, at(sec)}, in the metres of world.js.
 * - A marking is {x, style: 'solid'|'dashed', colour?: 'yellow', fromZ?, toZ?}.
 * - `stopLineZ` places a junction: stop line, crossing, side street and traffic lights.
 * - `at` gives {own: {x, z, heading?}, vehicles?, people?, light?: 'red'|'amber'|'green'}.
 * - A vehicle is {x, z, colour, plate?, braking?, indicator?: 'left'|'right'} and any of CAR_SIZE.
 * - A person is {x, z, colour?, walking?}.
 */
export const SCENARIOS = {cruise, ...violationScenarios, ...liveScenarios};
