import { onnx } from 'onnx-proto';
import { getSum } from '../../src/core/math';

interface Graph {
  /** In execution order, without the constants. */
  operations: onnx.NodeProto[];
  constants: Map<string, onnx.ITensorProto | null | undefined>;
}

type ChainRewriter = (chain: onnx.NodeProto[], graph: Graph) => onnx.NodeProto[];

function getTensor({ constants }: Graph, name: string): onnx.TensorProto {
  const tensor = constants.get(name);
  if (!(tensor instanceof onnx.TensorProto)) throw new Error(`Input "${name}" is not a constant`);
  return tensor;
}

function readValues(graph: Graph, name: string): Float32Array {
  return new Float32Array(new Uint8Array(getTensor(graph, name).rawData).buffer);
}

function mapValues(
  graph: Graph,
  name: string,
  transform: (value: number, index: number) => number,
) {
  getTensor(graph, name).rawData = new Uint8Array(readValues(graph, name).map(transform).buffer);
}

/** The factor and the offset of a scalar Mul and Add, or null if an operand is anything else. */
function readAffineTerms(graph: Graph, multiply: onnx.NodeProto, add: onnx.NodeProto) {
  const names = [multiply.input[0], add.input[1]];
  if (!names.every((name) => graph.constants.has(name))) return null;
  const [factors, offsets] = names.map((name) => readValues(graph, name));
  return factors.length === 1 && offsets.length === 1
    ? { factor: factors[0], offset: offsets[0] }
    : null;
}

const foldIntoPreviousConv: ChainRewriter = (chain, graph) => {
  const [conv, multiply, add] = chain;
  const terms = readAffineTerms(graph, multiply, add);
  if (!terms) return chain;
  const [, weightName, biasName] = conv.input;
  mapValues(graph, weightName, (weight) => weight * terms.factor);
  mapValues(graph, biasName, (bias) => bias * terms.factor + terms.offset);
  return [onnx.NodeProto.create({ ...conv, output: add.output })];
};

/** Only for a 1 x 1 kernel: a larger one would also apply the offset to its zero padding. */
const foldIntoNextConv: ChainRewriter = (chain, graph) => {
  const [multiply, add, conv] = chain;
  const [, weightName, biasName] = conv.input;
  const [, channelCount, ...kernelShape] = getTensor(graph, weightName).dims.map(Number);
  const terms = readAffineTerms(graph, multiply, add);
  if (!terms || kernelShape.some((side) => side > 1)) return chain;
  const weights = readValues(graph, weightName);
  mapValues(
    graph,
    biasName,
    (bias, row) =>
      bias +
      terms.offset * getSum([...weights.subarray(row * channelCount, (row + 1) * channelCount)]),
  );
  mapValues(graph, weightName, (weight) => weight * terms.factor);
  return [onnx.NodeProto.create({ ...conv, input: [multiply.input[1], weightName, biasName] })];
};

/** `x * clip(x + 3, 0, 6) / 6` becomes `x * hardSigmoid(x)`. */
const shortenHardSwish: ChainRewriter = ([add, clip, , divide]) => {
  const [input] = add.input;
  const slope = { name: 'alpha', type: onnx.AttributeProto.AttributeType.FLOAT, f: 1 / 6 };
  return [
    onnx.NodeProto.create({
      opType: 'HardSigmoid',
      input: [input],
      output: clip.output,
      attribute: [slope],
    }),
    onnx.NodeProto.create({ opType: 'Mul', input: [input, ...clip.output], output: divide.output }),
  ];
};

/** Whether each node's result is used by the next node of `nodes`, and by no other. */
function isChain(graph: Graph, nodes: onnx.NodeProto[]): boolean {
  return nodes.slice(0, -1).every((node, index) => {
    const consumers = graph.operations.filter(({ input }) => input.includes(node.output[0]));
    return consumers.length === 1 && consumers[0] === nodes[index + 1];
  });
}

function rewriteChains(graph: Graph, opTypes: string[], rewrite: ChainRewriter): void {
  for (let start = 0; start + opTypes.length <= graph.operations.length; start++) {
    const nodes = graph.operations.slice(start, start + opTypes.length);
    if (nodes.every((node, index) => node.opType === opTypes[index]) && isChain(graph, nodes)) {
      graph.operations.splice(start, nodes.length, ...rewrite(nodes, graph));
    }
  }
}

/**
 * PP-OCRv4 follows most convolutions with eight element-wise operations that onnxruntime does not
 * fuse. This rewrites them to two or four, which give the same result up to rounding.
 */
export function simplifyModel(modelBytes: Uint8Array): Uint8Array {
  const model = onnx.ModelProto.decode(modelBytes);
  const nodes = (model.graph?.node ?? []).map((node) => onnx.NodeProto.create(node));
  const constantNodes = nodes.filter((node) => node.opType === 'Constant');
  const graph: Graph = {
    operations: nodes.filter((node) => node.opType !== 'Constant'),
    constants: new Map(constantNodes.map((node) => [node.output[0], node.attribute[0].t])),
  };
  rewriteChains(graph, ['Conv', 'Mul', 'Add'], foldIntoPreviousConv);
  rewriteChains(graph, ['Add', 'Clip', 'Mul', 'Div'], shortenHardSwish);
  rewriteChains(graph, ['Mul', 'Add', 'Conv'], foldIntoNextConv);
  const inputNames = new Set(graph.operations.flatMap((node) => node.input));
  const usedConstants = constantNodes.filter((node) => inputNames.has(node.output[0]));
  model.graph = { ...model.graph, node: [...usedConstants, ...graph.operations] };
  return onnx.ModelProto.encode(model).finish();
}
