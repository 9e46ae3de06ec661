import {wrap} from 'comlink';
import PhotoWorker from './photoWorker.js?worker&inline';

/** Runs `work(codecs)` with a worker that ends with it, since wasm memory never shrinks. */
export async function withPhotoWorker({signal}, work) {
  signal.throwIfAborted();
  const worker = new PhotoWorker();
  try {
    return await new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      worker.onerror = event => reject(new Error(event.message));
      work(wrap(worker)).then(resolve, reject);
    });
  } finally {
    worker.terminate();
  }
}
