// What a worker does with each model: RGBA pixels in, a few plain records out.
import {findBlazeFaces, findFaceBoxes} from './faceHeads.js';
import {findObjectBoxes} from './objectHeads.js';
import {readLine} from './readLine.js';
import {findTextLines} from './textLines.js';

export const TASKS = {
  objects: findObjectBoxes,
  faceBoxes: findFaceBoxes,
  blazeFace: findBlazeFaces,
  textFinder: findTextLines,
  textReader: readLine,
};
