import {runModel} from '../../models/runtime.js';
import {isChinesePlate} from '../plateGrammar.js';
import {pointOn} from '../textLine.js';
import {plateColour} from './plateColour.js';
import {spellFreely, spellPlates, stepsOf} from './spell.js';
import {straighten} from './straighten.js';

const READER_HEIGHT = 48;
const VIEWS = [
  {left: 0.25, right: 0.1, height: 1, width: 160},
  {left: 0.8, right: 0.3, height: 1.1, width: 192},
];

export async function readLine(image, {line, thorough}) {
  const readings = [];
  for (const view of VIEWS.slice(0, thorough ? undefined : 1)) {
    const framed = {
      ...line,
      ...pointOn(line, ((view.right - view.left) * line.height) / 2, 0),
      length: line.length + (view.left + view.right) * line.height,
      height: line.height * view.height,
    };
    const {characters} = await runModel(
      'textReader',
      straighten(image, framed, view.width, READER_HEIGHT),
    );
    const steps = stepsOf(characters.data);
    readings.push({text: '', probability: 0, ...spellPlates(steps)[0], raw: spellFreely(steps)});
  }
  const worth = ({text, probability}) => probability * (isChinesePlate(text) ? 5 : 1);
  const [best] = readings.sort((a, b) => worth(b) - worth(a));
  return {
    ...best,
    colour: plateColour(straighten(image, {...line, height: 0.8 * line.height}, 48, 12)),
  };
}
