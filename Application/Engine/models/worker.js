import {expose} from 'comlink';
import {TASKS} from '../detection/worker/tasks.js';
import {loadModel, startRuntime} from './runtime.js';

const MAX_WASM_PAGES = 8192; // 512 MB

// onnxruntime reserves 4 GB and has no setting for less. iOS refuses that much.
const {Memory} = WebAssembly;
WebAssembly.Memory = new Proxy(Memory, {
  construct: (_, [limits]) =>
    new Memory({...limits, maximum: Math.min(limits.maximum, MAX_WASM_PAGES)}),
});

let lastTask = Promise.resolve();

function run(task, image, options) {
  lastTask = lastTask.then(() => TASKS[task](image, options));
  return lastTask;
}

expose({startRuntime, loadModel, run});
