// onnxruntime, as one worker uses it.
import * as ort from 'onnxruntime-web/wasm';

const sessions = new Map();

const SESSION_OPTIONS = {
  // The build has simplified the graphs. Going over them again would double the time to load them.
  graphOptimizationLevel: 'disabled',
  // Inputs change size with nearly every call, so a memory plan for one size would never be reused.
  enableMemPattern: false,
  enableCpuMemArena: false,
  logSeverityLevel: 3,
};

export function startRuntime(wasmBinary) {
  Object.assign(ort.env.wasm, {wasmBinary, numThreads: 1});
}

export async function loadModel(name, bytes) {
  sessions.set(name, await ort.InferenceSession.create(bytes, SESSION_OPTIONS));
  ort.env.wasm.wasmBinary = undefined;
}

/**
 * Runs a loaded model on RGBA pixels, {data, width, height}. Resolves to {name: {data, dims}}.
 * Calls must not overlap: they share the wasm stack.
 */
export const runModel = (name, {data, width, height}) =>
  sessions
    .get(name)
    .run({pixels: new ort.Tensor('uint8', new Uint8Array(data.buffer), [1, height, width, 4])});
