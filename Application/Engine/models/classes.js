// What the channels of the converted models' outputs stand for.
import {PLATE_CHARACTERS} from '../detection/plateGrammar.js';

/** The COCO classes that the object model keeps. */
export const OBJECT_CLASSES = [
  {coco: 0, kind: 'person'},
  {coco: 1, kind: 'vehicle', label: 'bicycle'},
  {coco: 2, kind: 'vehicle', label: 'car'},
  {coco: 3, kind: 'vehicle', label: 'motorcycle'},
  {coco: 5, kind: 'vehicle', label: 'bus'},
  {coco: 7, kind: 'vehicle', label: 'truck'},
  {coco: 9, kind: 'trafficLight'},
];

/** After the classes come the four sides of a box, each as logits over this many distances. */
export const DISTANCE_BINS = 11;

/** The reader's columns are the CTC blank, these characters, and one for any other character. */
export const READER_CHARACTERS = `${PLATE_CHARACTERS}abcdefghijklmnopqrstuvwxyz ·-.:/`;
