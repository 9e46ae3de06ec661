import {createContext, freeCanvas} from '../media/canvas.js';

/** Maps `moments`, each with a `sec` and in order, by `visit(canvas, moment)` on the frame there. */
export async function withPictures(video, moments, visit) {
  const {canvas} = createContext(video, {alpha: false});
  const results = [];
  try {
    for await (const frame of video.framesAt(moments.map(({sec}) => sec))) {
      frame.draw(canvas);
      results.push(await visit(canvas, moments[results.length]));
    }
    return results;
  } finally {
    freeCanvas(canvas);
  }
}
