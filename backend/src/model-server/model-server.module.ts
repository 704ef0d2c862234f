import { Module } from "@nestjs/common";
import { provideSettings } from "../common/settings";
import { AiLimitService } from "./ai-limit.service";
import { ModelServerService } from "./model-server.service";
import { ModelServerSettings } from "./model-server.settings";

@Module({
  providers: [provideSettings(ModelServerSettings), AiLimitService, ModelServerService],
  exports: [ModelServerService],
})
export class ModelServerModule {}
