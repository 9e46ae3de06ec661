import {writeWhole} from '../services/opfs';
import {useCamera} from './cameraControls';
import {CAMERA_FOLDER} from './recordCanvas';

const SMALL_SIDE = 640;

/** Saves what the canvas shows now, and takes as long over it as a phone would. */
export async function photograph(canvas, {small}) {
  const {pictureMs, fault} = useCamera.getState();
  if (fault === 'error') throw new Error('The camera failed.');
  const at = Date.now();
  const delay = new Promise(resolve => fault !== 'stall' && setTimeout(resolve, pictureMs));
  const scale = small ? Math.min(1, SMALL_SIDE / Math.max(canvas.width, canvas.height)) : 1;
  const [width, height] = [canvas.width, canvas.height].map(side => Math.round(side * scale));
  const picture = Object.assign(document.createElement('canvas'), {width, height});
  picture.getContext('2d', {willReadFrequently: true}).drawImage(canvas, 0, 0, width, height);
  const uri = `${CAMERA_FOLDER}/${crypto.randomUUID()}.jpg`;
  // toBlob waits for an idle page, which a running preview may not be for seconds.
  await writeWhole(uri, Uint8Array.fromBase64(picture.toDataURL('image/jpeg', 0.85).split(',')[1]));
  await delay;
  return {uri, width, height, at};
}
