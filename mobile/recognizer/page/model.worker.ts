import { createModelRunner, type ModelRunner } from "@dogear/vision/ocr";
import { expose, proxy, transfer } from "comlink";
import { env, InferenceSession, Tensor } from "onnxruntime-web/wasm-core";

const LOG_SEVERITY_ERROR = 3;

async function loadModel(runtime: Blob, model: Blob) {
  // Threads need shared memory, which an inline page does not have.
  env.wasm.numThreads = 1;
  env.wasm.wasmPaths ??= { "ort-wasm-simd.wasm": URL.createObjectURL(runtime) };
  const session = await InferenceSession.create(await model.arrayBuffer(), {
    logSeverityLevel: LOG_SEVERITY_ERROR,
  });
  const runModel = createModelRunner(session, (data, dims) => new Tensor("float32", data, dims));
  return proxy<ModelRunner>(async (input, normalization) => {
    const output = await runModel(input, normalization);
    return transfer(output, [output.data.buffer]);
  });
}

const modelWorker = { loadModel };
export type ModelWorker = typeof modelWorker;

expose(modelWorker);
