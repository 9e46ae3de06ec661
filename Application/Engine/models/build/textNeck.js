// A third of the text finder's time goes into two 3 × 3 convolutions of its finest map. Most of what
// they read is a coarser map, doubled, so that part is convolved before the doubling.
import {
  addConstant,
  addConv,
  addNode,
  addSlice,
  consumersOf,
  parametersOf,
  producerOf,
  prune,
  replaceTensor,
} from './graph.js';

/** The rows, or columns, of a 3 × 3 kernel that fall on one of the two coarse cells under it. */
const tapsOn = (cell, phase) => [0, 1, 2].filter(tap => (tap + phase) >> 1 === cell);

/** What a padded 3 × 3 convolution gives for the doubled map: a 2 × 2 one for each of four phases. */
function convolveAsDoubled(graph, coarse, [filters, channels], weightAt) {
  const phases = addConv(graph, coarse, {
    dims: [4 * filters, channels, 2, 2],
    weightAt(o, i, row, column) {
      const phase = Math.floor(o / filters);
      return tapsOn(row, phase >> 1)
        .flatMap(y => tapsOn(column, phase & 1).map(x => weightAt(o % filters, i, y, x)))
        .reduce((a, b) => a + b);
    },
    attrs: {pads: [1, 1, 1, 1]},
  });
  const padded = addNode(graph, 'DepthToSpace', [phases], {blocksize: 2});
  return addSlice(graph, padded, {axes: [2, 3], starts: [1, 1], ends: [-1, -1]});
}

/**
 * The convolution reads wide × (1 + gate) + doubled, where `wide` only spreads a few channels over
 * many. The gate and the spreading move into its weights, so it reads those few.
 */
function splitSum(graph, conv) {
  const sourcesOf = node => node.inputs.map(tensor => producerOf(graph, tensor));
  const [gated, doubling] = sourcesOf(sourcesOf(conv)[0]);
  const [wide, product] = sourcesOf(gated);
  const [narrow, ...spreading] = wide.inputs;
  const mean = consumersOf(graph, wide.output).find(({op}) => op === 'GlobalAveragePool');
  const narrowMean = addNode(graph, mean.op, [narrow]);
  replaceTensor(graph, mean.output, addNode(graph, 'Conv', [narrowMean, ...spreading]));

  const gain = addNode(graph, 'Add', [product.inputs[1], addConstant(graph, [1], [1])]);
  const spread = parametersOf(graph, wide);
  const weights = addConv(graph, addNode(graph, 'Mul', [conv.inputs[1], gain]), {
    dims: [spread.dims[1], spread.dims[0], 1, 1],
    weightAt: (o, i) => spread.weightAt(i, o, 0, 0),
  });
  const {dims, weightAt} = parametersOf(graph, conv);
  return [
    addNode(graph, 'Conv', [narrow, weights, conv.inputs[2]], conv.attrs),
    convolveAsDoubled(graph, doubling.inputs[0], dims, weightAt),
  ];
}

/** The convolution reads three enlarged maps and then a fine one, each with as many channels. */
function splitConcat(graph, conv) {
  const concat = producerOf(graph, conv.inputs[0]);
  const halfway = concat.inputs.slice(0, -1).map(tensor => {
    const {op, inputs, attrs} = producerOf(graph, tensor);
    const zoom = graph.constants.get(inputs[2]).data[3] / 2;
    const zooms = addConstant(graph, [4], [1, 1, zoom, zoom]);
    return addNode(graph, op, inputs.with(2, zooms), attrs);
  });
  const {dims, weightAt, bias} = parametersOf(graph, conv);
  const fine = dims[1] / concat.inputs.length;
  const coarse = dims[1] - fine;
  return [
    addConv(graph, concat.inputs.at(-1), {
      dims: dims.with(1, fine),
      weightAt: (o, i, y, x) => weightAt(o, coarse + i, y, x),
      bias,
      attrs: conv.attrs,
    }),
    convolveAsDoubled(
      graph,
      addNode(graph, concat.op, halfway, concat.attrs),
      dims.with(1, coarse),
      weightAt,
    ),
  ];
}

export function lightenTextNeck(graph) {
  const reading = op => node => node.op === 'Conv' && producerOf(graph, node.inputs[0])?.op === op;
  for (const [op, split] of Object.entries({Add: splitSum, Concat: splitConcat})) {
    const conv = graph.nodes.findLast(reading(op));
    replaceTensor(graph, conv.output, addNode(graph, 'Add', split(graph, conv)));
    prune(graph);
  }
}
