import type { HealthResponse } from "@dogear/contract";
import { Controller, Get } from "@nestjs/common";
import { Access } from "../common/caller";
import { DatabaseService } from "../database/database.service";
import { RecognitionService } from "../recognition/recognition.service";

@Controller("health")
export class HealthController {
  constructor(
    private readonly database: DatabaseService,
    private readonly recognition: RecognitionService,
  ) {}

  @Get()
  @Access("public")
  async checkHealth(): Promise<HealthResponse> {
    await this.database.pool.query("select 1");
    await this.recognition.warmUp();
    return { status: "ok" };
  }
}
