// Rewrites that leave a graph's results alone and spare it whole passes over its feature maps.
import {
  addConstant,
  addNode,
  consumersOf,
  parametersOf,
  producerOf,
  prune,
  replaceTensor,
} from './graph.js';

const perChannel = (values, channel) => values[channel % values.length];

/** {from, scale, shift} when the node is `from × scale + shift` with constant factors. */
function affineOf(graph, {op, inputs, attrs}) {
  const from = inputs.find(name => !graph.constants.has(name));
  const values = inputs.flatMap(name => graph.constants.get(name) ?? []).map(({data}) => data);
  if (op === 'Mul' && values.length === 1) return {from, scale: values[0], shift: [0]};
  if (op === 'Add' && values.length === 1) return {from, scale: [1], shift: values[0]};
  if (op !== 'BatchNormalization') return null;
  const [gain, offset, mean, variance] = values;
  const scale = gain.map((value, c) => value / Math.sqrt(variance[c] + attrs.epsilon.float));
  return {from, scale, shift: offset.map((value, c) => value - mean[c] * scale[c])};
}

/** x × clip(x + 3, 0, 6) / 6 becomes x × HardSigmoid(x). */
function fuseHardSwish(graph) {
  for (const clip of graph.nodes.filter(node => node.op === 'Clip')) {
    const [x] = producerOf(graph, clip.inputs[0]).inputs;
    const [product] = consumersOf(graph, clip.output);
    const [quotient] = consumersOf(graph, product.output);
    const gate = addNode(graph, 'HardSigmoid', [x], {alpha: {float: 1 / 6}, beta: {float: 0.5}});
    replaceTensor(graph, quotient.output, addNode(graph, 'Mul', [x, gate]));
  }
}

/** Constant factors and batch normalisations move into the convolution before them. */
function foldAfterConvs(graph) {
  for (const node of [...graph.nodes]) {
    const affine = affineOf(graph, node);
    const conv = affine && producerOf(graph, affine.from);
    if (conv?.op !== 'Conv' || consumersOf(graph, conv.output).length > 1) continue;
    const {weights, bias} = parametersOf(graph, conv);
    const filterSize = weights.length / bias.length;
    weights.set(
      weights.map((value, i) => value * perChannel(affine.scale, Math.floor(i / filterSize))),
    );
    bias.set(
      bias.map((value, c) => value * perChannel(affine.scale, c) + perChannel(affine.shift, c)),
    );
    replaceTensor(graph, node.output, conv.output);
    prune(graph);
  }
}

/** Makes a convolution of x give what it gave for x × scale + shift, away from its padding. */
function foldIntoConv(graph, conv, {scale, shift}) {
  const {dims, weights, bias} = parametersOf(graph, conv);
  const [, inputs, rows, columns] = dims;
  weights.forEach((value, index) => {
    const kernel = Math.floor(index / (rows * columns));
    bias[Math.floor(kernel / inputs)] += value * perChannel(shift, kernel % inputs);
    weights[index] = value * perChannel(scale, kernel % inputs);
  });
}

/** A scalar Mul and Add move into the convolutions after them; zero padding keeps the Add outside. */
function foldBeforeConvs(graph) {
  for (const sum of graph.nodes.filter(node => node.op === 'Add')) {
    const {from, shift} = affineOf(graph, sum) ?? {};
    const product = producerOf(graph, from);
    const {from: x, scale} = (product?.op === 'Mul' && affineOf(graph, product)) || {};
    const convs = consumersOf(graph, sum.output);
    if (shift?.length !== 1 || scale?.length !== 1) continue;
    if (!convs.length || convs.some(node => node.op !== 'Conv')) continue;
    const padded = convs.some(conv => conv.attrs.pads?.some(Boolean));
    for (const conv of convs) foldIntoConv(graph, conv, {scale, shift: padded ? [0] : shift});
    const shifted = () =>
      addNode(graph, 'Add', [x, addConstant(graph, [1], [shift[0] / scale[0]])]);
    replaceTensor(graph, sum.output, padded ? shifted() : x);
  }
}

/** Maps that are joined and then pooled are pooled first, which leaves a quarter to join. */
function poolFirst(graph) {
  for (const pool of graph.nodes.filter(node => node.op === 'MaxPool')) {
    const concat = producerOf(graph, pool.inputs[0]);
    if (concat.op !== 'Concat' || consumersOf(graph, concat.output).length > 1) continue;
    const pooled = concat.inputs.map(part => addNode(graph, pool.op, [part], pool.attrs));
    replaceTensor(graph, pool.output, addNode(graph, concat.op, pooled, concat.attrs));
  }
}

/** Decayed weights make subnormal products, which many processors compute very slowly. */
function flushTinyWeights(graph) {
  for (const {data} of graph.constants.values()) {
    if (data instanceof Float32Array) {
      data.set(data.map(value => (Math.abs(value) < 1e-15 ? 0 : value)));
    }
  }
}

export function simplify(graph) {
  for (const rewrite of [
    fuseHardSwish,
    foldAfterConvs,
    foldBeforeConvs,
    poolFirst,
    flushTinyWeights,
  ]) {
    prune(graph);
    rewrite(graph);
  }
  prune(graph);
}

/**
 * Lets a network that was trained on (pixel − mean) / deviation, in its own channel order, take
 * RGB − 127.5.
 */
export function foldNormalisation(graph, {order, mean, deviation}) {
  const [conv] = consumersOf(graph, graph.input);
  foldIntoConv(graph, conv, {
    scale: deviation.map(value => 1 / value),
    shift: mean.map((value, c) => (127.5 - value) / deviation[c]),
  });
  const {dims, weights} = parametersOf(graph, conv);
  const kernelSize = dims[2] * dims[3];
  weights.set(
    weights.map((_, index) => {
      const channel = Math.floor(index / kernelSize) % 3;
      return weights[index + (order.indexOf('RGB'[channel]) - channel) * kernelSize];
    }),
  );
}
