import type { PixelImage } from "@dogear/vision";
import {
  createPaddleLineDetector,
  type LineDetector,
  MODEL_FILE_NAMES,
  type Region,
} from "@dogear/vision/ocr";
import path from "node:path";
import Piscina from "piscina";
import { readManifest } from "../models/models-directory";
import type { RecognitionSettings } from "../recognition.settings";
import { loadModel } from "./load-model";

export interface DetectorTask {
  image: PixelImage;
  area: Region;
  scale: number;
}

const { MODELS_DIR, RECOGNITION_THREADS }: RecognitionSettings = Piscina.workerData;
let detectLines: LineDetector | undefined;

export async function runTask({ image, area, scale }: DetectorTask): Promise<Region[]> {
  detectLines ??= createPaddleLineDetector(
    await loadModel(path.join(MODELS_DIR, MODEL_FILE_NAMES.detection), RECOGNITION_THREADS),
    await readManifest(MODELS_DIR),
  );
  return detectLines(image, area, scale);
}
