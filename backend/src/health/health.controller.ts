import { Controller, Get } from "@nestjs/common";
import { ApiError } from "../common/api-error";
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
  async checkHealth(): Promise<{ status: "ok" }> {
    await this.database.pool.query("select 1").catch((cause: unknown) => {
      throw new ApiError("SERVICE_UNAVAILABLE", "The database is unreachable.", {}, { cause });
    });
    await this.recognition.warmUp();
    return { status: "ok" };
  }
}
