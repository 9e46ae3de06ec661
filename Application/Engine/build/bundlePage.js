import {createHash} from 'node:crypto';
import {isAbsolute, join} from 'node:path';

const ROOT = join(import.meta.dirname, '..');

function pageAround(code) {
  const script = code.replace(/<(\/script|!--)/gi, '\\x3C$1');
  const hash = createHash('sha256').update(script).digest('base64');
  // Sibling scripts carry the models. 'self' does not cover them on file://, so that is named too.
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${hash}' 'wasm-unsafe-eval' 'self' file: blob:`,
    'worker-src blob:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<title>Kerbsight engine</title>
<body><script>${script}</script></body>
</html>
`;
}

/** Bundles the engine's code, workers included, into one HTML text. */
export async function bundlePage(entry = join(ROOT, 'page/main.js')) {
  const {build} = await import('vite');
  // The jobs folder is an input because a file added to it changes the page.
  const inputs = new Set([import.meta.filename, join(ROOT, 'jobs')]);
  const noteInputs = () => ({
    name: 'note-inputs',
    buildEnd() {
      for (const id of this.getModuleIds()) if (isAbsolute(id)) inputs.add(id.split('?')[0]);
    },
  });
  const {output} = await build({
    root: ROOT,
    configFile: false,
    publicDir: false,
    logLevel: 'error',
    plugins: [noteInputs()],
    worker: {format: 'iife', plugins: () => [noteInputs()]},
    build: {
      write: false,
      target: ['safari17', 'chrome111'],
      modulePreload: false,
      reportCompressedSize: false,
      rolldownOptions: {input: entry, output: {format: 'iife'}},
    },
  });
  return {content: pageAround(output.find(file => file.isEntry).code), inputs: [...inputs]};
}
