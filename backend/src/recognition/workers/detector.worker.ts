import type { Rectangle } from "@dogear/contract";
import type { PixelImage, RecognizedPage } from "@dogear/vision";
import {
  findMathLayout,
  type LineDetector,
  type MathLayout,
  type Region,
} from "@dogear/vision/ocr";
import { type QuestionRegion, readBoxes, splitPage } from "@dogear/vision/questions";
import Piscina from "piscina";
import { loadLineDetector } from "../models/load-models";
import type { RecognitionSettings } from "../recognition.settings";

interface DetectionTask {
  image: PixelImage;
  area: Region;
  scale: number;
}

const { MODELS_DIR, RECOGNITION_THREADS }: RecognitionSettings = Piscina.workerData;
let detector: LineDetector | undefined;

export async function detectLines({ image, area, scale }: DetectionTask): Promise<Region[]> {
  detector ??= await loadLineDetector(MODELS_DIR, RECOGNITION_THREADS);
  return detector(image, area, scale);
}

export async function detectMath(task: {
  image: PixelImage;
  regions: Region[];
}): Promise<MathLayout> {
  return findMathLayout(task.image, task.regions);
}

export async function detectQuestions(task: {
  image: PixelImage;
  page: RecognizedPage;
  boxes?: Rectangle[];
}): Promise<QuestionRegion[]> {
  const { image, page, boxes } = task;
  return boxes ? readBoxes(image, page, boxes) : splitPage(image, page);
}
