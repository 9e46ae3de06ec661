// onnxruntime, as one worker uses it.
import * as ort from 'onnxruntime-web/wasm';

const sessions = new Map();
// Reused, since inputs of many megabytes pile up faster than a worker collects them.
let input = new Float32Array();

// Inputs change size with nearly every call, so a memory plan for one size would never be reused.
const SESSION_OPTIONS = {enableMemPattern: false, enableCpuMemArena: false, logSeverityLevel: 3};

export function startRuntime(wasmBinary) {
  Object.assign(ort.env.wasm, {wasmBinary, numThreads: 1});
}

export async function loadModel(name, bytes) {
  sessions.set(name, await ort.InferenceSession.create(bytes, SESSION_OPTIONS));
  ort.env.wasm.wasmBinary = undefined;
}

function toTensor({data, width, height}) {
  const count = width * height;
  if (input.length < 3 * count) input = new Float32Array(3 * count);
  const planes = input.subarray(0, 3 * count);
  for (let pixel = 0; pixel < count; pixel++) {
    planes[pixel] = data[4 * pixel] - 127.5;
    planes[count + pixel] = data[4 * pixel + 1] - 127.5;
    planes[2 * count + pixel] = data[4 * pixel + 2] - 127.5;
  }
  return new ort.Tensor('float32', planes, [1, 3, height, width]);
}

/**
 * Runs a loaded model on RGBA pixels, {data, width, height}. Resolves to {name: {data, dims}}.
 * Calls must not overlap: they share the input and the wasm stack.
 */
export const runModel = (name, image) => sessions.get(name).run({pixels: toTensor(image)});
