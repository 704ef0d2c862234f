import type { PixelImage, RecognizedCharacter } from "@dogear/vision";
import type { LineReader, Region } from "@dogear/vision/ocr";
import Piscina from "piscina";
import { loadLineReader } from "../models/load-models";
import type { RecognitionSettings } from "../recognition.settings";

interface ReadingTask {
  image: PixelImage;
  region: Region;
}

const { MODELS_DIR }: RecognitionSettings = Piscina.workerData;
let readLines: LineReader | undefined;

export async function readLine({ image, region }: ReadingTask): Promise<RecognizedCharacter[]> {
  readLines ??= await loadLineReader(MODELS_DIR);
  const [characters] = await readLines(image, [region]);
  return characters;
}
