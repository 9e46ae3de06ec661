import {fromBase64} from './base64.js';
import {readFileText} from './directRead.js';

let mayReadFiles = false;

export function configureAssets({readsFiles}) {
  mayReadFiles = readsFiles;
}

async function byReading(file) {
  const text = await readFileText(file);
  return text?.slice(text.indexOf('"') + 1, text.lastIndexOf('"'));
}

async function byRunning(file) {
  const script = document.createElement('script');
  try {
    await new Promise((resolve, reject) => {
      script.onload = resolve;
      script.onerror = () => reject(new Error(`The bundled file ${file} is missing.`));
      script.src = file;
      document.head.append(script);
    });
    return script.base64;
  } finally {
    script.base64 = null;
    script.remove();
  }
}

/**
 * Loads a bundled model or wasm file. A page on file:// may always run a sibling script, so each
 * asset is one that leaves its base64 on its own element. Nothing is cached: the caller owns the
 * bytes and may transfer them to a worker.
 */
export async function loadAsset(name) {
  const file = `${name}.js`;
  return fromBase64((mayReadFiles && (await byReading(file))) || (await byRunning(file)));
}
