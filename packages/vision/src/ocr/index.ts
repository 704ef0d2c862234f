export type { LineDetector, LineReader, OcrEngine } from "./engine";
export { formatPageText } from "./layout/page-text";
export * from "./model-files";
export { createPaddleLineDetector } from "./paddle/line-detector";
export { createPaddleLineReader } from "./paddle/line-reader";
export { createModelRunner, type ModelRunner } from "./paddle/onnx-model";
export { recognizePage } from "./recognize-page";
export type { Region } from "./region";
