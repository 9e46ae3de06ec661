// Points the engine's reader at a known box. A scan would not even try, having found no text there.
import {readPlate} from '@kerbsight/engine/detection/readPlate.js';
import {fromBase64} from '@kerbsight/engine/page/base64.js';

window.readAt = async ({base64, box}) => {
  const picture = await createImageBitmap(new Blob([fromBase64(base64)]));
  return (await readPlate(picture, {box})).text;
};
