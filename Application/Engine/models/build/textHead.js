import {addConstant, addConv, addNode} from './graph.js';
import {simplify} from './simplify.js';

const PHASES = 4;

/**
 * The text finder ends in two transposed convolutions that each double the map. The first becomes
 * a 1 × 1 convolution with a set of channels for each of its four phases. The second is averaged
 * away, which leaves logits at half the input's size.
 */
export function shortenTextHead(graph) {
  const [first, firstBias, norm, , second, secondBias] = graph.nodes.slice(-7);
  const valuesOf = name => graph.constants.get(name).data;
  const channels = valuesOf(firstBias.inputs[1]).length;
  const forEachPhase = name =>
    Array(PHASES)
      .fill([...valuesOf(name)])
      .flat();

  const spread = addConv(graph, first.inputs[0], {
    dims: [PHASES * channels, channels, 1, 1],
    weightAt: (o, i) =>
      valuesOf(first.inputs[1])[
        (i * channels + (o % channels)) * PHASES + Math.floor(o / channels)
      ],
    bias: forEachPhase(firstBias.inputs[1]),
  });
  const statistics = norm.inputs
    .slice(1)
    .map(name => addConstant(graph, [PHASES * channels], forEachPhase(name)));
  const normalised = addNode(graph, norm.op, [spread, ...statistics], norm.attrs);
  const logits = addConv(graph, addNode(graph, 'Relu', [normalised]), {
    dims: [PHASES, channels, 1, 1],
    weightAt: (_, i) =>
      valuesOf(second.inputs[1])
        .subarray(i * PHASES, (i + 1) * PHASES)
        .reduce((a, b) => a + b) / PHASES,
    bias: forEachPhase(secondBias.inputs[1]),
    attrs: {group: PHASES},
  });
  graph.outputs = {text: addNode(graph, 'DepthToSpace', [logits], {blocksize: 2})};
  simplify(graph);
}
