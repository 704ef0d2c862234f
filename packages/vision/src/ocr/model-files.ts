import type { DetectionThresholds } from "./paddle/line-detector";

/** File names in the models directory. They are the same for every set of weights. */
export const MODEL_FILE_NAMES = {
  detection: "detection.onnx",
  recognition: "recognition.onnx",
  /** A JSON array of the recognition model's characters. */
  dictionary: "dictionary.json",
  manifest: "manifest.json",
} as const;

export interface ModelManifest extends DetectionThresholds {
  name: string;
}
