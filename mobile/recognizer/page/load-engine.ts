import type { Language } from "@dogear/contract";
import type { RecognizedCharacter } from "@dogear/vision";
import {
  listPaddleLanguages,
  type MultilingualEngine,
  type TesseractLanguage,
} from "@dogear/vision/multilingual";
import {
  createPaddleLineDetector,
  createPaddleLineReader,
  findMathLayout,
  type LineReader,
  type ModelManifest,
} from "@dogear/vision/ocr";
import { wrap } from "comlink";
import { loadTesseractReaders } from "./load-tesseract";
import type { ModelWorker } from "./model.worker";
import { takeFile, takeScriptUrl } from "./received-files";

/** Each worker holds its own copy of a model, so memory limits their number. */
const MAX_WORKER_COUNT = 3;

/** Returns a reader that gives each region to whichever of `readers` is free. */
function combineReaders(readers: LineReader[]): LineReader {
  return async (image, regions) => {
    const readings: RecognizedCharacter[][] = [];
    const sharedIterator = regions.entries();
    const readRemainingRegions = async (readLines: LineReader) => {
      for (const [index, region] of sharedIterator)
        [readings[index]] = await readLines(image, [region]);
    };
    await Promise.all(readers.map(readRemainingRegions));
    return readings;
  };
}

async function loadPaddleModels(workerCount: number) {
  const workerUrl = takeScriptUrl("model_worker");
  const runtime = takeFile("onnx_runtime", "application/wasm");
  const recognitionModel = takeFile("recognition_model");
  const workers = Array.from({ length: workerCount }, () =>
    wrap<ModelWorker>(new Worker(workerUrl)),
  );
  // The first worker loads alone, so that the others reuse its compiled runtime.
  const runDetection = await workers[0].loadModel(runtime, takeFile("detection_model"));
  const recognitionRunners = await Promise.all(
    workers.map((worker) => worker.loadModel(runtime, recognitionModel)),
  );
  return { runDetection, recognitionRunners };
}

/** Loads PP-OCR, and also Tesseract if PP-OCR's dictionary cannot spell `language`. */
export async function loadEngine(language: Language): Promise<MultilingualEngine> {
  const manifest: ModelManifest = JSON.parse(await takeFile("manifest").text());
  const dictionary: string[] = JSON.parse(await takeFile("dictionary").text());
  const paddleLanguages = listPaddleLanguages(dictionary);
  const usesTesseract = !paddleLanguages.includes(language);
  const workerCount = Math.min(navigator.hardwareConcurrency, MAX_WORKER_COUNT);

  const { runDetection, recognitionRunners } = await loadPaddleModels(
    usesTesseract ? 1 : workerCount,
  );
  const paddleReaders = recognitionRunners.map((runModel) =>
    createPaddleLineReader(runModel, dictionary),
  );
  const engine: MultilingualEngine = {
    detectLines: createPaddleLineDetector(runDetection, manifest),
    readLines: combineReaders(paddleReaders),
    findMathLayout,
    paddleLanguages,
    tesseractReaders: {},
  };
  if (usesTesseract) {
    const readers = await loadTesseractReaders(language as TesseractLanguage, workerCount);
    engine.tesseractReaders[language] = combineReaders(readers);
  }
  return engine;
}
