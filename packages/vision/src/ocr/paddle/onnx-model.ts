import type { PlanarImage } from "../sample-region";

export interface ModelOutput {
  data: Float32Array;
  dims: readonly number[];
}

/** The 8-bit levels that a network was trained to receive as 0 and as a difference of 1. */
export interface Normalization {
  mean: number;
  deviation: number;
}

export type ModelRunner = (
  input: PlanarImage,
  normalization: Normalization,
) => Promise<ModelOutput>;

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
  return async ({ data, width, height }, { mean, deviation }) => {
    const values = new Float32Array(data.length);
    for (let index = 0; index < data.length; index++)
      values[index] = (data[index] - mean) / deviation;
    const input = createTensor(values, [1, 3, height, width]);
    const outputs = await session.run({ [session.inputNames[0]]: input });
    const output = outputs[session.outputNames[0]];
    return { data: output.data as Float32Array, dims: output.dims };
  };
}
