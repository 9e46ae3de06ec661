// Lets a graph that reads planes of RGB − 127.5 take a canvas's bytes as they are.
import {
  addConstant,
  addNode,
  addSlice,
  asFloats,
  consumersOf,
  prune,
  replaceTensor,
  tabulate,
  weightsOf,
} from './graph.js';
import {ZERO} from './quantise.js';

const RGBA = 'rgba';
const TO_PLANES = {perm: [0, 3, 1, 2]};

function feedFloats(graph) {
  const planes = addNode(graph, 'Transpose', [RGBA], TO_PLANES);
  const levels = asFloats(graph, addSlice(graph, planes, {axes: [1], starts: [0], ends: [3]}));
  const centred = addNode(graph, 'Sub', [levels, addConstant(graph, [], [127.5])]);
  replaceTensor(graph, graph.input, centred);
}

/**
 * An 8-bit convolution reads the bytes themselves. Gathering its windows byte by byte takes as long
 * as multiplying them, so the pixels within a stride become channels, which are copied in rows.
 */
function feedBytes(graph, {output, moreOutputs: [scale, zero]}) {
  const [conv] = consumersOf(graph, output);
  const {dims, weightAt} = weightsOf(graph, conv);
  const [filters, , side] = dims;
  const [stride] = conv.attrs.strides;
  const cells = Math.ceil(side / stride);
  const before = (side - stride) >> 1;
  const [below, right] = [side, cells * stride].map(reach => reach - stride - before);
  const colours = [...Array(4 * stride).keys()].filter(byte => byte % 4 < 3);

  const list = values => addConstant(graph, [values.length], values.map(BigInt), BigInt64Array);
  const grey = addConstant(graph, [], [ZERO], Uint8Array);
  const margins = list([0, before, before, 0, 0, below, right, 0]);
  const padded = addNode(graph, 'Pad', [RGBA, margins, grey]);
  const grouped = addNode(graph, 'Reshape', [padded, list([0, 0, -1, 4 * stride])]);
  const planes = addNode(graph, 'Transpose', [grouped], TO_PLANES);

  const shape = [filters, colours.length, side, cells];
  const weights = tabulate(shape, (o, i, y, cell) => {
    const x = cell * stride + (colours[i] >> 2);
    return x < side ? weightAt(o, colours[i] % 4, y, x) : ZERO;
  });
  conv.inputs[0] = addNode(graph, 'Gather', [planes, list(colours)], {axis: 1});
  conv.inputs[1] = addConstant(graph, shape, weights, Uint8Array);
  conv.attrs = {strides: [stride, 1]};
  replaceTensor(graph, scale, addConstant(graph, [], [1]));
  replaceTensor(graph, zero, grey);
}

export function takeRgba(graph) {
  prune(graph);
  const [first] = consumersOf(graph, graph.input);
  if (first.op === 'DynamicQuantizeLinear') feedBytes(graph, first);
  else feedFloats(graph);
  graph.input = RGBA;
  prune(graph);
  return graph;
}
