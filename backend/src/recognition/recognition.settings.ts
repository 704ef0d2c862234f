import { IsInt, IsString, Min } from "class-validator";
import { availableParallelism } from "node:os";

const MAX_DEFAULT_THREAD_COUNT = 4;

export class RecognitionSettings {
  /** The directory that `npm run models` fills. */
  @IsString()
  MODELS_DIR: string = "models";

  /** The CPU cores that recognition may use. */
  @IsInt()
  @Min(1)
  RECOGNITION_THREADS: number = Math.min(availableParallelism(), MAX_DEFAULT_THREAD_COUNT);

  /** The photos that may wait for recognition. Further ones are refused with BUSY. */
  @IsInt()
  @Min(0)
  RECOGNITION_QUEUE_SIZE: number = 50;
}
