import {canDecodeVideo, canEncodeVideo} from 'mediabunny';
import {findFaces} from '../detection/findFaces.js';
import {findObjects} from '../detection/findObjects.js';
import {findPlates} from '../detection/findPlates.js';
import {createContext} from '../media/canvas.js';
import {selfCheck} from '../media/selfCheck.js';
import {poolSize, warmModels} from '../models/pool.js';

const FRAME = {width: 640, height: 360};

async function millisecondsOf(step) {
  const {canvas} = createContext(FRAME);
  // The first run of a model also plans it.
  await Promise.all(Array.from({length: poolSize()}, () => step(canvas)));
  const startedAt = performance.now();
  await step(canvas);
  return Math.round(performance.now() - startedAt);
}

const PARTS = {
  codecs: async () => ({
    decodesH264: await canDecodeVideo('avc'),
    decodesHevc: await canDecodeVideo('hevc'),
    encodes1080p: await canEncodeVideo('avc', {width: 1920, height: 1080}),
    encodes4k: await canEncodeVideo('avc', {width: 3840, height: 2160}),
  }),

  async models() {
    await selfCheck();
    await warmModels(['plates', 'faces']);
    return {
      workers: poolSize(),
      vehiclesMs: await millisecondsOf(findObjects),
      platesMs: await millisecondsOf(findPlates),
      facesMs: await millisecondsOf(findFaces),
    };
  },
};

/** Tries one `part` of the engine on this device: its codecs or its models. */
export default async function deviceCheck({part}) {
  return PARTS[part]();
}
