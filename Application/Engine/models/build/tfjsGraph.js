// Converts the convolutional part of a TFJS graph model. Every tensor comes out as NCHW, so the
// source's layout transposes vanish, and each Pad moves into the window operator that follows it.
import {readFile} from 'node:fs/promises';
import {addConstant, addConv, addNode} from './graph.js';

const LAYOUT_ONLY = new Set(['Transpose', 'Pad', 'PadV2']);

function halfToFloat(bits) {
  const exponent = (bits >> 10) & 31;
  const fraction = (bits & 1023) / 1024;
  const size = exponent ? 2 ** (exponent - 15) * (1 + fraction) : 2 ** -14 * fraction;
  return bits >> 15 ? -size : size;
}

/** The weights are stored back to back, as half floats or 32-bit integers. */
function readWeights(entries, bytes) {
  const halves = new Float32Array(2 ** 16).map((_, bits) => halfToFloat(bits));
  const weights = new Map();
  let offset = 0;
  for (const {name, shape, dtype} of entries) {
    const start = offset;
    const data = new Float32Array(shape.reduce((count, side) => count * side, 1)).map((_, i) =>
      dtype === 'int32'
        ? bytes.readInt32LE(start + 4 * i)
        : halves[bytes.readUInt16LE(start + 2 * i)],
    );
    offset += data.length * (dtype === 'int32' ? 4 : 2);
    weights.set(name, {shape, data});
  }
  return weights;
}

const spatial = attribute => attribute.list.i.slice(1, 3).map(Number);

/**
 * @param path the model's files, less `.json` and `.bin`
 * @param input the node that holds the normalised picture
 * @param outputs {publicName: node}, where the graph is cut
 * @param side the input size that the source's fixed resizes were written for
 */
export async function readTfjs(path, {input, outputs, side}) {
  const model = JSON.parse(await readFile(`${path}.json`, 'utf8'));
  const weights = readWeights(model.weightsManifest[0].weights, await readFile(`${path}.bin`));
  const sources = new Map(model.modelTopology.node.map(node => [node.name, node]));
  const graph = {opset: 13, input, outputs: {}, nodes: [], constants: new Map()};
  const converted = new Map([[input, {tensor: input, stride: 1}]]);

  function padBefore(name) {
    const node = sources.get(name);
    if (name === input || !LAYOUT_ONLY.has(node.op)) return [0, 0, 0, 0];
    if (node.op === 'Transpose') return padBefore(node.input[0]);
    const amounts = [...weights.get(node.input[1]).data];
    const [top, bottom, left, right] = amounts.slice(amounts[2] || amounts[3] ? 2 : 4);
    return [top, left, bottom, right];
  }

  const windowOf = ({attr, input: [from]}) => ({
    strides: spatial(attr.strides),
    ...(atob(attr.padding.s) === 'SAME' ? {auto_pad: 'SAME_UPPER'} : {pads: padBefore(from)}),
  });

  function convolve(node, [tensor]) {
    const {shape, data} = weights.get(node.input[1]);
    const [rows, columns, inputs, filters] = shape;
    const depthwise = node.op.includes('Depthwise');
    const conv = addConv(graph, tensor, {
      dims: depthwise ? [inputs, 1, rows, columns] : [filters, inputs, rows, columns],
      weightAt: (o, i, y, x) => data[((y * columns + x) * inputs + i) * filters + o],
      bias: weights.get(node.input[2])?.data,
      attrs: {...windowOf(node), group: depthwise ? inputs : 1},
    });
    const rectified = node.attr.fused_ops?.list.s.includes(btoa('Relu'));
    return rectified ? addNode(graph, 'Relu', [conv]) : conv;
  }

  function add(node, tensors) {
    const bias = weights.get(node.input[1])?.data;
    const second = bias ? addConstant(graph, [1, bias.length, 1, 1], bias) : tensors[1];
    return addNode(graph, 'Add', [tensors[0], second]);
  }

  const operators = {
    Conv2D: convolve,
    _FusedConv2D: convolve,
    FusedDepthwiseConv2dNative: convolve,
    Add: add,
    AddV2: add,
    Neg: (_, tensors) => addNode(graph, 'Neg', tensors),
    Relu: (_, tensors) => addNode(graph, 'Relu', tensors),
    LeakyRelu: ({attr}, tensors) =>
      addNode(graph, 'LeakyRelu', tensors, {alpha: {float: attr.alpha.f}}),
    ConcatV2: (_, tensors) => addNode(graph, 'Concat', tensors, {axis: 1}),
    MaxPool: (node, tensors) =>
      addNode(graph, 'MaxPool', tensors, {
        ...windowOf(node),
        kernel_shape: spatial(node.attr.ksize),
      }),
    DepthToSpace: ({attr}, tensors) =>
      addNode(graph, 'DepthToSpace', tensors, {blocksize: Number(attr.block_size.i)}),
    ResizeBilinear: (_, [tensor], zoom) =>
      addNode(graph, 'Resize', [tensor, '', addConstant(graph, [4], [1, 1, zoom, zoom])], {
        mode: 'linear',
      }),
  };

  function convert(name) {
    if (converted.has(name)) return converted.get(name);
    const node = sources.get(name);
    const inputs = node.input.filter(from => !weights.has(from)).map(convert);
    if (LAYOUT_ONLY.has(node.op)) return inputs[0];
    if (!operators[node.op]) throw new Error(`${path}: cannot convert ${node.op} (${name})`);
    const stride =
      node.op === 'ResizeBilinear'
        ? side / weights.get(node.input[1]).data[0]
        : inputs[0].stride * (node.attr.strides ? spatial(node.attr.strides)[0] : 1);
    const tensors = inputs.map(({tensor}) => tensor);
    converted.set(name, {
      tensor: operators[node.op](node, tensors, inputs[0].stride / stride),
      stride,
    });
    return converted.get(name);
  }

  for (const [name, node] of Object.entries(outputs)) graph.outputs[name] = convert(node).tensor;
  return graph;
}
