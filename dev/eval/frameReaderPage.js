// Reads a frame's clear text: all over it, closely on its largest vehicles, and in the `boxes` given.
// Unlike a photo scan it keeps every reading, so a part of a plate counts, and it is quick enough for
// every frame.
import {findObjects} from '@kerbsight/engine/detection/findObjects.js';
import {findPlates} from '@kerbsight/engine/detection/findPlates.js';
import {cluster} from '@kerbsight/engine/detection/merge.js';
import {readPlate} from '@kerbsight/engine/detection/readPlate.js';
import {area, overlap} from '@kerbsight/engine/geometry.js';
import {fromBase64} from '@kerbsight/engine/page/base64.js';

const VEHICLES = {count: 4, minHeight: 100, size: 256};
const TEXT = {minScore: 0.5, minWidth: 30};

window.readFrame = async (base64, boxes = []) => {
  const picture = await createImageBitmap(new Blob([fromBase64(base64)]));
  const [objects, overall] = await Promise.all([
    findObjects(picture),
    findPlates(picture, {size: 384}),
  ]);
  const closeLooks = objects
    .filter(({kind, box}) => kind === 'vehicle' && box.h >= VEHICLES.minHeight)
    .sort((a, b) => area(b.box) - area(a.box))
    .slice(0, VEHICLES.count)
    .map(({box}) => findPlates(picture, {region: box, size: VEHICLES.size}));
  const clear = [...(await Promise.all(closeLooks)).flat(), ...overall].filter(
    ({score, box}) => score >= TEXT.minScore && box.w >= TEXT.minWidth,
  );
  const texts = cluster(clear, (a, b) => overlap(a.box, b.box) > 0.3).map(([best]) => best);
  const readings = await Promise.all(
    [...texts, ...boxes.map(box => ({box}))].map(text =>
      readPlate(picture, text, {thorough: false}),
    ),
  );
  picture.close();
  return readings.flatMap(({text = '', raw}) => [text, raw]);
};
