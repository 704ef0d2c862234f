import { Controller, Get } from "@nestjs/common";
import { ApiError } from "../common/api-error";
import { Access } from "../common/caller";
import { DatabaseService } from "../database/database.service";

@Controller("health")
export class HealthController {
  constructor(private readonly database: DatabaseService) {}

  @Get()
  @Access("public")
  async checkHealth(): Promise<{ status: "ok" }> {
    await this.database.pool.query("select 1").catch((cause: unknown) => {
      throw new ApiError("SERVICE_UNAVAILABLE", "The database is unreachable.", {}, { cause });
    });
    return { status: "ok" };
  }
}
