import {dirname, isAbsolute} from 'node:path';

/** Bundles `entry` and its workers into one classic script, and lists the files that went in. */
export async function bundleScript(entry) {
  const {build} = await import('vite');
  const inputs = new Set([import.meta.filename]);
  const noteInputs = () => ({
    name: 'note-inputs',
    buildEnd() {
      for (const id of this.getModuleIds()) if (isAbsolute(id)) inputs.add(id.split('?')[0]);
    },
  });
  const {output} = await build({
    root: dirname(entry),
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
  return {code: output.find(file => file.isEntry).code, inputs: [...inputs]};
}
