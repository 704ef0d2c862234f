import { Module } from "@nestjs/common";
import { provideSettings } from "../common/settings";
import { OcrController } from "./ocr.controller";
import { PooledEngine } from "./pooled-engine";
import { RecognitionService } from "./recognition.service";
import { RecognitionSettings } from "./recognition.settings";

@Module({
  controllers: [OcrController],
  providers: [provideSettings(RecognitionSettings), PooledEngine, RecognitionService],
  exports: [RecognitionService],
})
export class RecognitionModule {}
