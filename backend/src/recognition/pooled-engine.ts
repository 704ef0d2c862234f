import type { Rectangle } from "@dogear/contract";
import type { PixelImage, RecognizedPage } from "@dogear/vision";
import {
  listPaddleLanguages,
  type MultilingualEngine,
  TESSERACT_LANGUAGES,
  type TesseractLanguage,
} from "@dogear/vision/multilingual";
import type { LineDetector, LineReader, OcrEngine, Region } from "@dogear/vision/ocr";
import { Injectable, type OnApplicationShutdown } from "@nestjs/common";
import { ApiError } from "../common/api-error";
import { hasPaddleModels, hasTesseractData, readDictionary } from "./models/models-directory";
import { RecognitionSettings } from "./recognition.settings";
import type * as DetectorWorker from "./workers/detector.worker";
import type * as ReaderWorker from "./workers/reader.worker";
import type * as TesseractWorker from "./workers/tesseract.worker";
import { WorkerPool } from "./workers/worker-pool";

const MAX_TESSERACT_THREAD_COUNT = 2;
const TESSERACT_IDLE_TIMEOUT_MS = 300_000;
/** A worker takes about as long to switch its language as to read this many lines. */
const LINES_PER_TESSERACT_TASK = 3;
const WARM_UP_IMAGE: PixelImage = { width: 1, height: 1, channels: 3, data: new Uint8Array(3) };
const WARM_UP_REGION: Region = { center: { x: 0, y: 0 }, angle: 0, width: 64, height: 32, bend: 0 };

/** Returns `image` in shared memory, so that a task passes its pixels without copying them. */
export function shareImage(image: PixelImage): PixelImage {
  const data = new Uint8Array(new SharedArrayBuffer(image.data.length));
  data.set(image.data);
  return { ...image, data };
}

/**
 * Runs the OCR steps on worker threads. Detection scales over ONNX Runtime's own threads, so it
 * has one worker. Reading a line does not, so a photo's lines are spread over single-thread workers.
 */
@Injectable()
export class PooledEngine implements MultilingualEngine, OnApplicationShutdown {
  paddleLanguages: MultilingualEngine["paddleLanguages"] = [];
  readonly tesseractReaders: MultilingualEngine["tesseractReaders"] = {};
  private readonly detectorPool: WorkerPool<typeof DetectorWorker>;
  private readonly readerPool: WorkerPool<typeof ReaderWorker>;
  private readonly tesseractPool: WorkerPool<typeof TesseractWorker>;

  constructor(private readonly settings: RecognitionSettings) {
    const threadCount = settings.RECOGNITION_THREADS;
    const options = { workerData: settings };
    this.detectorPool = new WorkerPool("detector", { ...options, minThreads: 1, maxThreads: 1 });
    this.readerPool = new WorkerPool("reader", {
      ...options,
      minThreads: threadCount,
      maxThreads: threadCount,
    });
    this.tesseractPool = new WorkerPool("tesseract", {
      ...options,
      minThreads: 0,
      maxThreads: Math.min(threadCount, MAX_TESSERACT_THREAD_COUNT),
      idleTimeout: TESSERACT_IDLE_TIMEOUT_MS,
    });
  }

  /** Finds out which languages are installed, and has every PP-OCR worker load its model. */
  async loadModels(): Promise<void> {
    const { MODELS_DIR, RECOGNITION_THREADS } = this.settings;
    if (!hasPaddleModels(MODELS_DIR)) {
      throw new ApiError(
        "SERVICE_UNAVAILABLE",
        "MODELS_DIR holds no recognition models. Run `npm run models`.",
      );
    }
    this.paddleLanguages = listPaddleLanguages(await readDictionary(MODELS_DIR));
    for (const language of TESSERACT_LANGUAGES) {
      if (hasTesseractData(MODELS_DIR, language))
        this.tesseractReaders[language] = this.createTesseractReader(language);
    }
    const regionPerWorker = Array.from({ length: RECOGNITION_THREADS }, () => WARM_UP_REGION);
    await Promise.all([
      this.detectLines(WARM_UP_IMAGE, WARM_UP_REGION, 1),
      this.readLines(WARM_UP_IMAGE, regionPerWorker),
    ]);
  }

  readonly detectLines: LineDetector = (image, area, scale) =>
    this.detectorPool.runTask("detectLines", { image, area, scale });

  readonly readLines: LineReader = (image, regions) =>
    Promise.all(regions.map((region) => this.readerPool.runTask("readLine", { image, region })));

  readonly findMathLayout: OcrEngine["findMathLayout"] = (image, regions) =>
    this.detectorPool.runTask("detectMath", { image, regions });

  detectQuestions(image: PixelImage, page: RecognizedPage, boxes?: Rectangle[]) {
    return this.detectorPool.runTask("detectQuestions", { image, page, boxes });
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.all([
      this.detectorPool.close(),
      this.readerPool.close(),
      this.tesseractPool.close(),
    ]);
  }

  private createTesseractReader(language: TesseractLanguage): LineReader {
    return async (image, allRegions) => {
      const tasks = [];
      for (let start = 0; start < allRegions.length; start += LINES_PER_TESSERACT_TASK) {
        const regions = allRegions.slice(start, start + LINES_PER_TESSERACT_TASK);
        tasks.push(this.tesseractPool.runTask("readLines", { image, regions, language }));
      }
      return (await Promise.all(tasks)).flat();
    };
  }
}
