import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import * as ort from 'onnxruntime-web';
import {buildModels} from '../models/build/buildModels.js';
import {readOnnx, writeOnnx} from '../models/build/onnxFile.js';
import {quantise} from '../models/build/quantise.js';
import {paddlePath} from '../models/build/recipes.js';
import {foldNormalisation, simplify} from '../models/build/simplify.js';
import {shortenTextHead} from '../models/build/textHead.js';
import {READER_CHARACTERS} from '../models/classes.js';

ort.env.wasm.numThreads = 1;

const stripes = (channel, y, x) => 100 * Math.sin(x / (2 + channel)) * Math.cos(y / 9);

async function run(bytes, {width = 96, height = 64, valueAt = stripes} = {}) {
  const data = new Float32Array(3 * width * height).map((_, index) =>
    valueAt(Math.floor(index / width / height), Math.floor(index / width) % height, index % width),
  );
  const session = await ort.InferenceSession.create(bytes);
  return session.run({pixels: new ort.Tensor('float32', data, [1, 3, height, width])});
}

const logitsOf = async (graph, input) => (await run(writeOnnx(graph), input)).text.data;

const relativeError = (values, expected) =>
  Math.hypot(...values.map((value, index) => value - expected[index])) / Math.hypot(...expected);

test("rewriting the text finder keeps the published model's results", async () => {
  const bytes = await readFile(paddlePath('ch_PP-OCRv4_det_infer.onnx'));
  const published = readOnnx(bytes);
  published.outputs = {text: published.nodes.pop().inputs[0]};
  const full = await logitsOf(published, {
    valueAt: (channel, y, x) => stripes(2 - channel, y, x) / 58,
  });
  const halved = new Float32Array(full.length / 4).map((_, index) => {
    const at = 2 * (96 * Math.floor(index / 48) + (index % 48));
    return (full[at] + full[at + 1] + full[at + 96] + full[at + 97]) / 4;
  });

  const graph = readOnnx(bytes);
  simplify(graph);
  foldNormalisation(graph, {order: 'BGR', mean: [127.5], deviation: [58]});
  shortenTextHead(graph);
  assert.ok(graph.nodes.length < 0.6 * published.nodes.length);
  assert.ok(relativeError(await logitsOf(graph), halved) < 1e-3);
  assert.ok(relativeError(await logitsOf(quantise(graph)), halved) < 0.1);
});

test('the built models take any size', async () => {
  const paths = await buildModels();
  const shapeOf = async (model, output, size) =>
    (await run(await readFile(paths[model]), size))[output].dims;
  for (const [width, height] of [
    [64, 96],
    [160, 32],
  ]) {
    const size = {width, height};
    assert.deepEqual(await shapeOf('objects', 'stride8', size), [1, 51, height / 8, width / 8]);
    assert.deepEqual(await shapeOf('faceBoxes', 'scores0', size), [1, 42, height / 32, width / 32]);
    assert.deepEqual(await shapeOf('blazeFace', 'scores', size), [1, 1, height / 4, width / 4]);
    assert.deepEqual(await shapeOf('textFinder', 'text', size), [1, 1, height / 2, width / 2]);
    assert.deepEqual(await shapeOf('textReader', 'characters', {width, height: 48}), [
      1,
      width / 8,
      READER_CHARACTERS.length + 2,
    ]);
  }
});
