import { Module } from "@nestjs/common";
import { provideSettings } from "../common/settings";
import { PooledEngine } from "./pooled-engine";
import { RecognitionService } from "./recognition.service";
import { RecognitionSettings } from "./recognition.settings";

@Module({
  providers: [provideSettings(RecognitionSettings), PooledEngine, RecognitionService],
  exports: [RecognitionService],
})
export class RecognitionModule {}
