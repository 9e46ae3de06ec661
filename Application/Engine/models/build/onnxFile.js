// Reads and writes ONNX files as plain graphs:
// {opset, input, outputs: {publicName: tensor}, nodes: [{op, inputs, output, attrs}], constants}.
// `constants` maps a tensor's name to {dims, data}. An attribute that ONNX types as a float is
// written {float: value}; numbers, lists of numbers and strings stand for themselves. A node with
// several results lists the others in `moreOutputs`.
import onnxProto from 'onnx-proto';

const {ModelProto, AttributeProto, TensorProto} = onnxProto.onnx;
const {FLOAT, INT, INTS, STRING} = AttributeProto.AttributeType;
const ARRAY_TYPES = [
  {dataType: TensorProto.DataType.FLOAT, Type: Float32Array, field: 'floatData'},
  {dataType: TensorProto.DataType.INT32, Type: Int32Array, field: 'int32Data'},
  {dataType: TensorProto.DataType.INT64, Type: BigInt64Array, field: 'int64Data'},
  {dataType: TensorProto.DataType.UINT8, Type: Uint8Array, field: 'int32Data'},
];

function readTensor(tensor) {
  const {Type, field} = ARRAY_TYPES.find(({dataType}) => dataType === tensor.dataType);
  const data = tensor.rawData.length
    ? new Type(new Uint8Array(tensor.rawData).buffer)
    : Type.from(Type === BigInt64Array ? tensor[field].map(String) : tensor[field]);
  return {dims: tensor.dims.map(Number), data};
}

const writeTensor = (name, {dims, data}) => ({
  name,
  dims,
  dataType: ARRAY_TYPES.find(({Type}) => data instanceof Type).dataType,
  rawData: new Uint8Array(data.buffer, data.byteOffset, data.byteLength),
});

function readAttribute({name, type, f, i, ints, s}) {
  const byType = {
    [FLOAT]: {float: f},
    [INT]: Number(i),
    [INTS]: ints.map(Number),
    [STRING]: `${s}`,
  };
  return [name, byType[type]];
}

function writeAttribute([name, value]) {
  if (Array.isArray(value)) return {name, type: INTS, ints: value};
  if (typeof value === 'string') return {name, type: STRING, s: Buffer.from(value)};
  if (typeof value === 'number') return {name, type: INT, i: value};
  return {name, type: FLOAT, f: value.float};
}

export function readOnnx(bytes) {
  const {graph, opsetImport} = ModelProto.decode(bytes);
  const constants = new Map(graph.initializer.map(tensor => [tensor.name, readTensor(tensor)]));
  const nodes = [];
  for (const {opType: op, input: inputs, output, attribute} of graph.node) {
    if (op === 'Constant') {
      constants.set(output[0], readTensor(attribute[0].t));
    } else {
      const attrs = Object.fromEntries(attribute.map(readAttribute));
      nodes.push({op, inputs, output: output[0], attrs});
    }
  }
  const outputs = Object.fromEntries(graph.output.map(({name}) => [name, name]));
  return {
    opset: Number(opsetImport[0].version),
    input: graph.input[0].name,
    outputs,
    nodes,
    constants,
  };
}

/** The file's one input is `pixels`, 1 × height × width × 4 bytes, of any size. */
export function writeOnnx({opset, input, outputs, nodes, constants}) {
  const publicNames = new Map(
    Object.entries({pixels: input, ...outputs}).map(([name, tensor]) => [tensor, name]),
  );
  const rename = tensor => publicNames.get(tensor) ?? tensor;
  const typed = (name, type, shape) => ({
    name,
    type: {tensorType: {elemType: TensorProto.DataType[type], shape}},
  });
  const dim = [{dimValue: 1}, {dimParam: 'height'}, {dimParam: 'width'}, {dimValue: 4}];
  const used = new Set(nodes.flatMap(node => node.inputs).filter(name => constants.has(name)));
  return ModelProto.encode({
    irVersion: 8,
    opsetImport: [{domain: '', version: opset}],
    graph: {
      name: 'kerbsight',
      input: [typed('pixels', 'UINT8', {dim})],
      output: Object.keys(outputs).map(name => typed(name, 'FLOAT')),
      initializer: [...used].map(name => writeTensor(name, constants.get(name))),
      node: nodes.map(({op, inputs, output, moreOutputs = [], attrs}) => ({
        opType: op,
        input: inputs.map(rename),
        output: [rename(output), ...moreOutputs],
        attribute: Object.entries(attrs).map(writeAttribute),
      })),
    },
  }).finish();
}
