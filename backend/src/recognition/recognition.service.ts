import type { PixelImage, RecognizedPage } from "@dogear/vision";
import { recognizePage, type Region } from "@dogear/vision/ocr";
import { Injectable } from "@nestjs/common";
import pLimit from "p-limit";
import { ApiError } from "../common/api-error";
import { decodeImage } from "../images/decode-image";
import { inspectImage } from "../images/inspect-image";
import { hasPaddleModels } from "./models/models-directory";
import { PooledEngine, shareImage } from "./pooled-engine";
import { RecognitionSettings } from "./recognition.settings";

const BUSY_RETRY_AFTER_SECONDS = 5;
const WARM_UP_IMAGE: PixelImage = { width: 1, height: 1, channels: 3, data: new Uint8Array(3) };
const WARM_UP_REGION: Region = { center: { x: 0, y: 0 }, angle: 0, width: 64, height: 32, bend: 0 };

@Injectable()
export class RecognitionService {
  private readonly limitConcurrency: pLimit.Limit;
  private admittedPhotoCount = 0;
  private readiness?: Promise<void>;

  constructor(
    private readonly settings: RecognitionSettings,
    private readonly engine: PooledEngine,
  ) {
    // One photo more than there are threads keeps the readers busy while it is decoded.
    this.limitConcurrency = pLimit(settings.RECOGNITION_THREADS + 1);
  }

  /** Starts the workers and loads the models, once. After a failure, the next call tries again. */
  warmUp(): Promise<void> {
    this.readiness ??= this.loadModels().catch((error: unknown) => {
      this.readiness = undefined;
      throw error;
    });
    return this.readiness;
  }

  /** Reads a Chinese or English question. A photo without text gives a page without lines. */
  recognizeQuestionPhoto(photo: Buffer): Promise<RecognizedPage> {
    return this.processPhoto(photo, (image) => recognizePage(image, this.engine));
  }

  private async processPhoto<T>(
    photo: Buffer,
    recognize: (image: PixelImage) => Promise<T>,
  ): Promise<T> {
    // An invalid file is refused without waiting in the queue.
    await inspectImage(photo);
    const capacity = this.settings.RECOGNITION_THREADS + this.settings.RECOGNITION_QUEUE_SIZE;
    if (this.admittedPhotoCount >= capacity) {
      throw new ApiError("BUSY", `Recognition is at its capacity of ${capacity} photos.`, {
        retryAfterSeconds: BUSY_RETRY_AFTER_SECONDS,
      });
    }
    this.admittedPhotoCount++;
    try {
      await this.warmUp();
      return await this.limitConcurrency(async () =>
        recognize(shareImage(await decodeImage(photo))),
      );
    } finally {
      this.admittedPhotoCount--;
    }
  }

  private async loadModels(): Promise<void> {
    const { MODELS_DIR, RECOGNITION_THREADS } = this.settings;
    if (!hasPaddleModels(MODELS_DIR)) {
      throw new ApiError(
        "SERVICE_UNAVAILABLE",
        "MODELS_DIR holds no recognition models. Run `npm run models`.",
      );
    }
    const regionPerWorker = Array.from({ length: RECOGNITION_THREADS }, () => WARM_UP_REGION);
    await Promise.all([
      this.engine.detectLines(WARM_UP_IMAGE, WARM_UP_REGION, 1),
      this.engine.readLines(WARM_UP_IMAGE, regionPerWorker),
    ]);
  }
}
