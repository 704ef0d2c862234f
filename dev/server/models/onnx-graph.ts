import { onnx } from "onnx-proto";

export type GraphNode = onnx.NodeProto;

/** An ONNX graph whose weights are float Constant nodes, as Paddle2ONNX wrote PP-OCRv4. */
export class OnnxGraph {
  private readonly model: onnx.ModelProto;
  nodes: GraphNode[];

  constructor(modelFile: Uint8Array) {
    this.model = onnx.ModelProto.decode(modelFile);
    this.nodes = (this.model.graph?.node ?? []).map((node) => new onnx.NodeProto(node));
  }

  /** Returns the operators that read the output of `node`. */
  listConsumers(node: GraphNode): GraphNode[] {
    return this.nodes.filter(({ input }) => input.includes(node.output[0]));
  }

  /** Returns the operators after `node` if they have `opTypes` and each is the only consumer. */
  matchChain(node: GraphNode, [opType, ...remainingOpTypes]: string[]): GraphNode[] | null {
    if (!opType) return [];
    const consumers = this.listConsumers(node);
    if (consumers.length !== 1 || consumers[0].opType !== opType) return null;
    const remainingChain = this.matchChain(consumers[0], remainingOpTypes);
    return remainingChain && [consumers[0], ...remainingChain];
  }

  /** Returns no values if `name` is not a constant. */
  readConstant(name: string): Float32Array {
    const tensor = this.findConstant(name);
    if (tensor?.rawData?.length) return new Float32Array(Uint8Array.from(tensor.rawData).buffer);
    return Float32Array.from(tensor?.floatData ?? []);
  }

  writeConstant(name: string, values: Float32Array): void {
    const tensor = this.findConstant(name);
    if (!tensor) throw new Error(`The graph has no constant named ${name}.`);
    Object.assign(tensor, { floatData: [], rawData: new Uint8Array(values.buffer) });
  }

  replaceNodes(oldNodes: GraphNode[], newNodes: onnx.INodeProto[]): void {
    const lastNode = oldNodes.at(-1);
    this.nodes = this.nodes.flatMap((node) => {
      if (node === lastNode) return newNodes.map((newNode) => new onnx.NodeProto(newNode));
      return oldNodes.includes(node) ? [] : [node];
    });
  }

  encodeModel(): Buffer {
    const node = this.nodes.filter(
      (candidate) => candidate.opType !== "Constant" || this.listConsumers(candidate).length > 0,
    );
    const graph = { ...this.model.graph, node, valueInfo: [] };
    return Buffer.from(onnx.ModelProto.encode({ ...this.model, graph }).finish());
  }

  private findConstant(name: string): onnx.ITensorProto | null | undefined {
    return this.nodes.find(({ opType, output }) => opType === "Constant" && output[0] === name)
      ?.attribute[0].t;
  }
}
