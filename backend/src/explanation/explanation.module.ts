import { Module } from "@nestjs/common";
import { ModelServerModule } from "../model-server/model-server.module";
import { ExplanationController } from "./explanation.controller";
import { ExplanationService } from "./explanation.service";

@Module({
  imports: [ModelServerModule],
  controllers: [ExplanationController],
  providers: [ExplanationService],
})
export class ExplanationModule {}
