import { onnx } from "onnx-proto";
import { type GraphNode, OnnxGraph } from "./onnx-graph";

/** Matches `scale × output + shift` after `node`, with scalar constants. */
function matchAffine(graph: OnnxGraph, node: GraphNode) {
  const nodes = graph.matchChain(node, ["Mul", "Add"]);
  if (!nodes) return null;
  const [scales, shifts] = nodes.map(({ input }) =>
    input.flatMap((name) => [...graph.readConstant(name)]),
  );
  if (scales.length !== 1 || shifts.length !== 1) return null;
  return { nodes, scale: scales[0], shift: shifts[0] };
}

function foldAffineAfterConvolution(graph: OnnxGraph, convolution: GraphNode): void {
  const affine = convolution.opType === "Conv" && matchAffine(graph, convolution);
  if (!affine) return;
  const [, weightsName, biasesName] = convolution.input;
  const { nodes, scale, shift } = affine;
  graph.writeConstant(
    weightsName,
    graph.readConstant(weightsName).map((weight) => weight * scale),
  );
  graph.writeConstant(
    biasesName,
    graph.readConstant(biasesName).map((bias) => bias * scale + shift),
  );
  convolution.output = nodes[1].output;
  graph.replaceNodes(nodes, []);
}

function foldAffineBeforeConvolution(graph: OnnxGraph, producer: GraphNode): void {
  const affine = matchAffine(graph, producer);
  const convolution = affine && graph.matchChain(affine.nodes[1], ["Conv"])?.[0];
  if (!affine || !convolution) return;
  // Zero padding is not shifted, so the shift of a padded convolution is no constant bias.
  if (
    convolution.attribute.some(
      ({ name, ints }) => name === "pads" && ints?.some((pad) => Number(pad) > 0),
    )
  )
    return;

  const [, weightsName, biasesName] = convolution.input;
  const weights = graph.readConstant(weightsName);
  const biases = graph.readConstant(biasesName);
  const filterSize = weights.length / biases.length;
  weights.forEach((weight, index) => {
    biases[Math.floor(index / filterSize)] += weight * affine.shift;
  });
  graph.writeConstant(
    weightsName,
    weights.map((weight) => weight * affine.scale),
  );
  graph.writeConstant(biasesName, biases);
  convolution.input[0] = producer.output[0];
  graph.replaceNodes(affine.nodes, []);
}

/** Replaces `x × clip(x + 3, 0, 6) / 6` with `x × HardSigmoid(x)`. */
function fuseHardSwish(graph: OnnxGraph, addition: GraphNode): void {
  const chain = addition.opType === "Add" && graph.matchChain(addition, ["Clip", "Mul", "Div"]);
  if (!chain) return;
  const [clip, multiplication, division] = chain;
  const type = onnx.AttributeProto.AttributeType.FLOAT;
  const hardSigmoid = {
    opType: "HardSigmoid",
    input: multiplication.input.filter((name) => name !== clip.output[0]),
    output: clip.output,
    attribute: [
      { name: "alpha", type, f: 1 / 6 },
      { name: "beta", type, f: 0.5 },
    ],
  };
  graph.replaceNodes(
    [addition, ...chain],
    [hardSigmoid, { ...multiplication, output: division.output }],
  );
}

/**
 * Returns an equivalent of a PP-OCRv4 model with fewer operators. As exported, it has eight
 * element-wise operators after each convolution, which ONNX Runtime does not fuse.
 */
export function fuseOperators(modelFile: Uint8Array): Buffer {
  const graph = new OnnxGraph(modelFile);
  for (const rewrite of [foldAffineAfterConvolution, fuseHardSwish, foldAffineBeforeConvolution]) {
    for (const node of graph.nodes.filter(({ opType }) => opType !== "Constant")) {
      if (graph.nodes.includes(node)) rewrite(graph, node);
    }
  }
  return graph.encodeModel();
}
