import { createModelRunner, type ModelRunner } from "@dogear/vision/ocr";
import { InferenceSession, Tensor } from "onnxruntime-node";

export async function loadModel(modelPath: string, threadCount: number): Promise<ModelRunner> {
  const session = await InferenceSession.create(modelPath, {
    intraOpNumThreads: threadCount,
    // Memory patterns are cached for each input shape, and nearly every input has a new shape.
    enableMemPattern: false,
    // Spinning threads would take the cores from the other workers.
    extra: { session: { intra_op: { allow_spinning: "0" } } },
  });
  return createModelRunner(session, (data, dims) => new Tensor("float32", data, dims));
}
