import type { PlanarImage } from "../sample-region";

export interface ModelOutput {
  data: Float32Array;
  dims: readonly number[];
}

/** Runs a PP-OCR network on `input`, whose data it normalizes in place. */
export type ModelRunner = (input: PlanarImage) => Promise<ModelOutput>;

/** The part of `InferenceSession` that onnxruntime-node and onnxruntime-web share. */
export interface OnnxSession<Tensor> {
  readonly inputNames: readonly string[];
  readonly outputNames: readonly string[];
  run(
    feeds: Record<string, Tensor>,
  ): Promise<Record<string, { data: unknown; dims: readonly number[] }>>;
}

export function createModelRunner<Tensor>(
  session: OnnxSession<NoInfer<Tensor>>,
  createTensor: (data: Float32Array, dims: number[]) => Tensor,
): ModelRunner {
  return async ({ data, width, height }) => {
    for (let index = 0; index < data.length; index++) data[index] = data[index] / 127.5 - 1;
    const input = createTensor(data, [1, 3, height, width]);
    const outputs = await session.run({ [session.inputNames[0]]: input });
    const output = outputs[session.outputNames[0]];
    return { data: output.data as Float32Array, dims: output.dims };
  };
}
