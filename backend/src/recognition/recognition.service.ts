import type { OcrResponse, Rectangle, SourceLanguage } from "@dogear/contract";
import type { PixelImage, RecognizedPage } from "@dogear/vision";
import { LanguageUnavailableError, recognizeText } from "@dogear/vision/multilingual";
import { recognizePage, THOROUGH_PROFILE } from "@dogear/vision/ocr";
import { Injectable } from "@nestjs/common";
import pLimit from "p-limit";
import { ApiError, createBusyError } from "../common/api-error";
import { decodeImage } from "../images/decode-image";
import { inspectImage } from "../images/inspect-image";
import { PooledEngine, shareImage } from "./pooled-engine";
import { RecognitionSettings } from "./recognition.settings";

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
    this.readiness ??= this.engine.loadModels().catch((error: unknown) => {
      this.readiness = undefined;
      throw error;
    });
    return this.readiness;
  }

  isQueueFull(): boolean {
    const { RECOGNITION_THREADS, RECOGNITION_QUEUE_SIZE } = this.settings;
    return this.admittedPhotoCount >= RECOGNITION_THREADS + RECOGNITION_QUEUE_SIZE;
  }

  /** Reads a Chinese or English question. A photo without text gives a page without lines. */
  recognizeQuestionPhoto(photo: Buffer): Promise<RecognizedPage> {
    return this.processPhoto(photo, (image) => recognizePage(image, this.engine));
  }

  /** Reads a paper, and splits it into its numbered questions, or into `boxes` if given. */
  recognizePaperPhoto(photo: Buffer, boxes?: Rectangle[]) {
    return this.processPhoto(photo, async (image) => {
      const page = await recognizePage(image, this.engine);
      return { page, regions: await this.engine.detectQuestions(image, page, boxes) };
    });
  }

  /** Reads running text in one of the eight languages, or in the one that it detects. */
  async recognizeTextPhoto(photo: Buffer, language: SourceLanguage): Promise<OcrResponse> {
    try {
      return await this.processPhoto(photo, (image) =>
        recognizeText(image, language, this.engine, THOROUGH_PROFILE),
      );
    } catch (error) {
      if (error instanceof LanguageUnavailableError)
        throw new ApiError("LANGUAGE_UNAVAILABLE", error.message);
      throw error;
    }
  }

  private async processPhoto<T>(
    photo: Buffer,
    recognize: (image: PixelImage) => Promise<T>,
  ): Promise<T> {
    // An invalid file is refused without waiting in the queue.
    await inspectImage(photo);
    if (this.isQueueFull()) throw createBusyError("The recognition queue is full.");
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
}
