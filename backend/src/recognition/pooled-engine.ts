import type { PixelImage } from "@dogear/vision";
import type { LineDetector, LineReader, OcrEngine } from "@dogear/vision/ocr";
import { Injectable, type OnApplicationShutdown } from "@nestjs/common";
import { RecognitionSettings } from "./recognition.settings";
import type * as DetectorWorker from "./workers/detector.worker";
import type * as ReaderWorker from "./workers/reader.worker";
import { WorkerPool } from "./workers/worker-pool";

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
export class PooledEngine implements OcrEngine, OnApplicationShutdown {
  private readonly detectorPool: WorkerPool<typeof DetectorWorker>;
  private readonly readerPool: WorkerPool<typeof ReaderWorker>;

  constructor(settings: RecognitionSettings) {
    const threadCount = settings.RECOGNITION_THREADS;
    const options = { workerData: settings };
    this.detectorPool = new WorkerPool("detector", { ...options, minThreads: 1, maxThreads: 1 });
    this.readerPool = new WorkerPool("reader", {
      ...options,
      minThreads: threadCount,
      maxThreads: threadCount,
    });
  }

  readonly detectLines: LineDetector = (image, area, scale) =>
    this.detectorPool.run("detectLines", { image, area, scale });

  readonly readLines: LineReader = (image, regions) =>
    Promise.all(regions.map((region) => this.readerPool.run("readLine", { image, region })));

  readonly findMathLayout: OcrEngine["findMathLayout"] = (image, regions) =>
    this.detectorPool.run("detectMath", { image, regions });

  async onApplicationShutdown(): Promise<void> {
    await Promise.all([this.detectorPool.close(), this.readerPool.close()]);
  }
}
