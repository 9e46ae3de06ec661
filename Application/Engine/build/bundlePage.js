import {join} from 'node:path';
import {bundleScript} from './bundleScript.js';
import {pageAround} from './pageText.js';

const ROOT = join(import.meta.dirname, '..');

/** Bundles the engine's code, workers included, into one HTML text. */
export async function bundlePage(entry = join(ROOT, 'page/main.js')) {
  const {code, inputs} = await bundleScript(entry);
  return {
    content: pageAround(code, {
      title: 'Kerbsight engine',
      scripts: "'wasm-unsafe-eval'",
      rules: ['connect-src file:'],
    }),
    // The jobs folder is an input because a file added to it changes the page.
    inputs: [...inputs, import.meta.filename, join(ROOT, 'jobs')],
  };
}
