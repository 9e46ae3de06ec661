import {EngineError} from '../errors.js';
import {createContext, fitWithin} from '../media/canvas.js';

/** What the camera is asked for. A phone with no such size gives a larger one, which is shrunk. */
export const LIVE_SIDE = 640;

let context;

/** Decodes a polled picture onto the one live canvas, and resolves to that canvas's context. */
export async function openLivePicture(uri, {files}) {
  const bytes = await files.readBytes(uri, 0, (await files.size(uri)) ?? 0);
  const bitmap = await createImageBitmap(new Blob([bytes])).catch(() => {
    throw new EngineError('unreadableFile');
  });
  const {width, height} = fitWithin(bitmap, LIVE_SIDE);
  if (context?.canvas.width !== width || context.canvas.height !== height) {
    context = createContext({width, height}, {alpha: false});
  }
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context;
}
