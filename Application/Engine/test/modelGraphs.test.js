import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import * as ort from 'onnxruntime-web';
import {buildModels} from '../models/build/buildModels.js';
import {addConstant, addConv, addNode} from '../models/build/graph.js';
import {readOnnx, writeOnnx} from '../models/build/onnxFile.js';
import {quantise} from '../models/build/quantise.js';
import {paddlePath} from '../models/build/recipes.js';
import {foldNormalisation, simplify} from '../models/build/simplify.js';
import {takeRgba} from '../models/build/takeRgba.js';
import {shortenTextHead} from '../models/build/textHead.js';
import {lightenTextNeck} from '../models/build/textNeck.js';
import {READER_CHARACTERS} from '../models/classes.js';

ort.env.wasm.numThreads = 1;

const stripes = (channel, y, x) => 128 + 100 * Math.sin(x / (2 + channel)) * Math.cos(y / 9);

async function run(bytes, {width = 96, height = 64, valueAt = stripes} = {}) {
  const data = new Uint8Array(4 * width * height).map((_, index) =>
    valueAt(index % 4, Math.floor(index / 4 / width), (index >> 2) % width),
  );
  const session = await ort.InferenceSession.create(bytes);
  return session.run({pixels: new ort.Tensor('uint8', data, [1, height, width, 4])});
}

const logitsOf = async (graph, input) =>
  Object.values(await run(writeOnnx(takeRgba(structuredClone(graph))), input))[0].data;

const relativeError = (values, expected) =>
  Math.hypot(...values.map((value, index) => value - expected[index])) / Math.hypot(...expected);

test("rewriting the text finder keeps the published model's results", async () => {
  const bytes = await readFile(paddlePath('ch_PP-OCRv4_det_infer.onnx'));
  const published = readOnnx(bytes);
  published.outputs = {text: published.nodes.pop().inputs[0]};
  const deviation = addConstant(published, [], [58]);
  published.nodes[0].inputs[0] = addNode(published, 'Div', [published.input, deviation]);
  const full = await logitsOf(published, {valueAt: (channel, y, x) => stripes(2 - channel, y, x)});
  const halved = new Float32Array(full.length / 4).map((_, index) => {
    const at = 2 * (96 * Math.floor(index / 48) + (index % 48));
    return (full[at] + full[at + 1] + full[at + 96] + full[at + 97]) / 4;
  });

  const graph = readOnnx(bytes);
  simplify(graph);
  foldNormalisation(graph, {order: 'BGR', mean: [127.5], deviation: [58]});
  shortenTextHead(graph);
  lightenTextNeck(graph);
  assert.ok(graph.nodes.length < 0.6 * published.nodes.length);
  assert.ok(relativeError(await logitsOf(graph), halved) < 1e-3);
  assert.ok(relativeError(await logitsOf(quantise(graph)), halved) < 0.1);
});

test("FaceBoxes' first layers give the same from a canvas's bytes as from floats", async () => {
  const graph = {opset: 13, input: 'planes', nodes: [], constants: new Map()};
  const window = step => ({strides: [step, step], auto_pad: 'SAME_UPPER'});
  const edges = addConv(graph, graph.input, {
    dims: [24, 3, 7, 7],
    weightAt: (o, i, y, x) => Math.sin(o + i + (x * o + y * y) / 9),
    attrs: window(4),
  });
  const both = addNode(graph, 'Concat', [edges, addNode(graph, 'Neg', [edges])], {axis: 1});
  graph.outputs = {map: addNode(graph, 'MaxPool', [both], {...window(2), kernel_shape: [3, 3]})};
  const expected = await logitsOf(graph);
  simplify(graph);
  assert.ok(relativeError(await logitsOf(quantise(graph)), expected) < 0.02);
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
