import type { PixelImage, RecognizedCharacter } from "@dogear/vision";
import {
  createTesseractLineReader,
  TESSERACT_CODES,
  TESSERACT_PARAMETERS,
  type TesseractLanguage,
} from "@dogear/vision/multilingual";
import type { Region } from "@dogear/vision/ocr";
import path from "node:path";
import Piscina from "piscina";
import { createWorker, OEM, type Worker } from "tesseract.js";
import type { RecognitionSettings } from "../recognition.settings";

interface ReadingTask {
  image: PixelImage;
  regions: Region[];
  language: TesseractLanguage;
}

const { MODELS_DIR }: RecognitionSettings = Piscina.workerData;
let tesseract: Worker | undefined;
let loadedLanguage: TesseractLanguage | undefined;

async function loadLanguage(language: TesseractLanguage): Promise<Worker> {
  if (tesseract && loadedLanguage === language) return tesseract;
  await tesseract?.reinitialize(TESSERACT_CODES[language]);
  // Without langPath, tesseract.js would download its data from a CDN.
  tesseract ??= await createWorker(TESSERACT_CODES[language], OEM.LSTM_ONLY, {
    langPath: path.resolve(MODELS_DIR),
    gzip: false,
    cacheMethod: "none",
  });
  await tesseract.setParameters(TESSERACT_PARAMETERS);
  loadedLanguage = language;
  return tesseract;
}

export async function readLines({
  image,
  regions,
  language,
}: ReadingTask): Promise<RecognizedCharacter[][]> {
  const worker = await loadLanguage(language);
  const reader = createTesseractLineReader(
    async (imageFile) => (await worker.recognize(Buffer.from(imageFile))).data,
  );
  return reader(image, regions);
}
