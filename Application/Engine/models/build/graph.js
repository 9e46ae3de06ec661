// Look-ups and small edits on the plain graphs of onnxFile.js.

export const producerOf = (graph, tensor) => graph.nodes.find(node => node.output === tensor);

export const consumersOf = (graph, tensor) =>
  graph.nodes.filter(node => node.inputs.includes(tensor));

function freshName(graph) {
  graph.added = (graph.added ?? 0) + 1;
  return `added${graph.added}`;
}

/** Adds a tensor and returns its name. */
export function addConstant(graph, dims, values, Type = Float32Array) {
  const name = freshName(graph);
  graph.constants.set(name, {dims, data: Type.from(values)});
  return name;
}

/** Adds a node and returns the name of its output. */
export function addNode(graph, op, inputs, attrs = {}) {
  const output = freshName(graph);
  graph.nodes.push({op, inputs, output, attrs});
  return output;
}

const FLOAT = 1;

export const asFloats = (graph, tensor) => addNode(graph, 'Cast', [tensor], {to: FLOAT});

/** Adds a Slice, in the form that it has from opset 10 on. */
export function addSlice(graph, tensor, {starts, ends, axes}) {
  const bounds = [starts, ends, axes].map(list =>
    addConstant(graph, [list.length], list, Int32Array),
  );
  return addNode(graph, 'Slice', [tensor, ...bounds]);
}

/** The weights `weightAt(output, input, row, column)` of a convolution, in ONNX's order. */
export const tabulate = ([outputs, inputs, rows, columns], weightAt) =>
  new Float32Array(outputs * inputs * rows * columns).map((_, index) =>
    weightAt(
      Math.floor(index / (inputs * rows * columns)),
      Math.floor(index / (rows * columns)) % inputs,
      Math.floor(index / columns) % rows,
      index % columns,
    ),
  );

export function addConv(graph, input, {dims, weightAt, bias, attrs}) {
  const parameters = [
    addConstant(graph, dims, tabulate(dims, weightAt)),
    addConstant(graph, [dims[0]], bias ?? new Float32Array(dims[0])),
  ];
  return addNode(graph, 'Conv', [input, ...parameters], attrs);
}

export function weightsOf(graph, conv) {
  const {dims, data: weights} = graph.constants.get(conv.inputs[1]);
  return {
    dims,
    weights,
    weightAt: (o, i, y, x) => weights[((o * dims[1] + i) * dims[2] + y) * dims[3] + x],
  };
}

/** A convolution's weights and bias, to read or edit in place. It gains a zero bias if it has none. */
export function parametersOf(graph, conv) {
  const kernel = weightsOf(graph, conv);
  const [outputs] = kernel.dims;
  conv.inputs[2] ??= addConstant(graph, [outputs], new Float32Array(outputs));
  return {...kernel, bias: graph.constants.get(conv.inputs[2]).data};
}

/** Makes everything that read `tensor` read `replacement`. */
export function replaceTensor(graph, tensor, replacement) {
  const swap = name => (name === tensor ? replacement : name);
  for (const node of graph.nodes) node.inputs = node.inputs.map(swap);
  for (const [name, output] of Object.entries(graph.outputs)) graph.outputs[name] = swap(output);
}

/** Drops the nodes that no output needs, and puts the rest in running order. */
export function prune(graph) {
  const producers = new Map(graph.nodes.map(node => [node.output, node]));
  const ordered = new Set();
  const visit = tensor => {
    const node = producers.get(tensor);
    if (!node || ordered.has(node)) return;
    node.inputs.forEach(visit);
    ordered.add(node);
  };
  Object.values(graph.outputs).forEach(visit);
  graph.nodes = [...ordered];
}
