import { Module } from "@nestjs/common";
import { ModelServerModule } from "../model-server/model-server.module";
import { TranslationController } from "./translation.controller";
import { TranslationService } from "./translation.service";

@Module({
  imports: [ModelServerModule],
  controllers: [TranslationController],
  providers: [TranslationService],
})
export class TranslationModule {}
