import {
  createModelRunner,
  createPaddleLineDetector,
  createPaddleLineReader,
  type LineDetector,
  type LineReader,
  MODEL_FILE_NAMES,
  type ModelRunner,
} from "@dogear/vision/ocr";
import { InferenceSession, Tensor } from "onnxruntime-node";
import path from "node:path";
import { readDictionary, readManifest } from "./models-directory";

async function loadModel(modelPath: string, threadCount: number): Promise<ModelRunner> {
  const session = await InferenceSession.create(modelPath, {
    intraOpNumThreads: threadCount,
    // Memory patterns are cached for each input shape, and nearly every input has a new shape.
    enableMemPattern: false,
    // Spinning threads would take the cores from the other workers.
    extra: { session: { intra_op: { allow_spinning: "0" } } },
  });
  return createModelRunner(session, (data, dims) => new Tensor("float32", data, dims));
}

export async function loadLineDetector(
  modelsDirectory: string,
  threadCount: number,
): Promise<LineDetector> {
  return createPaddleLineDetector(
    await loadModel(path.join(modelsDirectory, MODEL_FILE_NAMES.detection), threadCount),
    await readManifest(modelsDirectory),
  );
}

export async function loadLineReader(modelsDirectory: string): Promise<LineReader> {
  return createPaddleLineReader(
    await loadModel(path.join(modelsDirectory, MODEL_FILE_NAMES.recognition), 1),
    await readDictionary(modelsDirectory),
  );
}
