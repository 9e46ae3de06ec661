import {fromBase64} from './base64.js';

/**
 * Loads a bundled model or wasm file. A page on file:// may not fetch, but it may run a sibling
 * script, so each asset is one that leaves its base64 on its own element. Nothing is cached: the
 * caller owns the bytes and may transfer them to a worker.
 */
export async function loadAsset(name) {
  const script = document.createElement('script');
  try {
    await new Promise((resolve, reject) => {
      script.onload = resolve;
      script.onerror = () => reject(new Error(`The engine's ${name} file is missing.`));
      script.src = `${name}.js`;
      document.head.append(script);
    });
    return fromBase64(script.base64);
  } finally {
    script.base64 = null;
    script.remove();
  }
}
