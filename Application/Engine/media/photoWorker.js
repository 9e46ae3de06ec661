// Photo codecs that a WebView may lack, kept off the page's main thread.
import {expose, transfer} from 'comlink';
import {encode} from 'jpeg-js';
import startLibheif from 'libheif-js/libheif-wasm/libheif.js';

// jpeg-js hands its result to `Buffer.from`.
self.Buffer = Uint8Array;

expose({
  async decodeHeic(bytes, wasmBinary) {
    const libheif = await startLibheif({wasmBinary});
    const image = new libheif.HeifDecoder().decode(bytes).find(each => each.is_primary());
    const [width, height] = [image.get_width(), image.get_height()];
    const target = {data: new Uint8ClampedArray(4 * width * height), width, height};
    const pixels = await new Promise(resolve => image.display(target, resolve));
    return transfer(pixels, [pixels.data.buffer]);
  },

  encodeJpeg: (pixels, quality) => encode(pixels, Math.round(100 * quality)).data,
});
