import type { PixelImage, RecognizedCharacter } from "@dogear/vision";
import {
  createPaddleLineReader,
  type LineReader,
  MODEL_FILE_NAMES,
  type Region,
} from "@dogear/vision/ocr";
import path from "node:path";
import Piscina from "piscina";
import { readDictionary } from "../models/models-directory";
import type { RecognitionSettings } from "../recognition.settings";
import { loadModel } from "./load-model";

interface ReadingTask {
  image: PixelImage;
  region: Region;
}

const { MODELS_DIR }: RecognitionSettings = Piscina.workerData;
let readLines: LineReader | undefined;

export async function readLine({ image, region }: ReadingTask): Promise<RecognizedCharacter[]> {
  readLines ??= createPaddleLineReader(
    await loadModel(path.join(MODELS_DIR, MODEL_FILE_NAMES.recognition), 1),
    await readDictionary(MODELS_DIR),
  );
  const [characters] = await readLines(image, [region]);
  return characters;
}
