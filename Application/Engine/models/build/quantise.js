// onnxruntime's wasm multiplies 8-bit matrices over twice as fast as floats. Weights are rounded
// here, with a scale for each filter. Activations are scaled at run time, so nothing is calibrated.
import {
  addConstant,
  addNode,
  asFloats,
  consumersOf,
  parametersOf,
  producerOf,
  prune,
  replaceTensor,
} from './graph.js';

export const ZERO = 128;
// Below these sizes, converting the activations costs as much as the faster product saves.
const MIN_FILTER_SIZE = 128;
const MIN_FILTERS = 16;

/** The names of a tensor's bytes, scale and zero, which all its 8-bit convolutions share. */
function bytesOf(graph, tensor) {
  const op = 'DynamicQuantizeLinear';
  const node =
    consumersOf(graph, tensor).find(consumer => consumer.op === op) ??
    producerOf(graph, addNode(graph, op, [tensor]));
  node.moreOutputs = [`${node.output}Scale`, `${node.output}Zero`];
  return [node.output, ...node.moreOutputs];
}

export function quantiseConv(graph, conv) {
  const {dims, weights, bias} = parametersOf(graph, conv);
  const filterSize = weights.length / dims[0];
  const steps = bias.map((_, filter) => {
    const values = weights.subarray(filter * filterSize, (filter + 1) * filterSize);
    return values.reduce((most, value) => Math.max(most, Math.abs(value)), 1e-12) / 127;
  });
  const rounded = weights.map(
    (value, i) => ZERO + Math.round(value / steps[Math.floor(i / filterSize)]),
  );

  const [bytes, scale, zero] = bytesOf(graph, conv.inputs[0]);
  const sums = addNode(
    graph,
    'ConvInteger',
    [
      bytes,
      addConstant(graph, dims, rounded, Uint8Array),
      zero,
      addConstant(graph, [], [ZERO], Uint8Array),
    ],
    conv.attrs,
  );
  const perFilter = values => addConstant(graph, [1, dims[0], 1, 1], values);
  const scaled = addNode(graph, 'Mul', [
    asFloats(graph, sums),
    addNode(graph, 'Mul', [scale, perFilter(steps)]),
  ]);
  replaceTensor(graph, conv.output, addNode(graph, 'Add', [scaled, perFilter(bias)]));
}

export function quantise(graph) {
  prune(graph);
  const hasFixedWeights = ({op, inputs}) => op === 'Conv' && graph.constants.has(inputs[1]);
  for (const conv of graph.nodes.filter(hasFixedWeights)) {
    const [filters, inputs, rows, columns] = graph.constants.get(conv.inputs[1]).dims;
    const isLarge = filters >= MIN_FILTERS && inputs * rows * columns >= MIN_FILTER_SIZE;
    const seesOnePixel = producerOf(graph, conv.inputs[0])?.op === 'GlobalAveragePool';
    if (isLarge && !seesOnePixel) quantiseConv(graph, conv);
  }
  return graph;
}
