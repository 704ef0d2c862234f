import type { PixelImage } from "@dogear/vision";
import {
  createPaddleLineDetector,
  findMathLayout,
  type LineDetector,
  type MathLayout,
  MODEL_FILE_NAMES,
  type Region,
} from "@dogear/vision/ocr";
import path from "node:path";
import Piscina from "piscina";
import { readManifest } from "../models/models-directory";
import type { RecognitionSettings } from "../recognition.settings";
import { loadModel } from "./load-model";

interface DetectionTask {
  image: PixelImage;
  area: Region;
  scale: number;
}

const { MODELS_DIR, RECOGNITION_THREADS }: RecognitionSettings = Piscina.workerData;
let detector: LineDetector | undefined;

export async function detectLines({ image, area, scale }: DetectionTask): Promise<Region[]> {
  detector ??= createPaddleLineDetector(
    await loadModel(path.join(MODELS_DIR, MODEL_FILE_NAMES.detection), RECOGNITION_THREADS),
    await readManifest(MODELS_DIR),
  );
  return detector(image, area, scale);
}

export async function detectMath(task: {
  image: PixelImage;
  regions: Region[];
}): Promise<MathLayout> {
  return findMathLayout(task.image, task.regions);
}
