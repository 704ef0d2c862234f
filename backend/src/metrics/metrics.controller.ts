import { Controller, Get, Header, Req } from "@nestjs/common";
import type { Request } from "express";
import { prometheusContentType } from "prom-client";
import { ApiError } from "../common/api-error";
import { Access } from "../common/caller";
import { MetricsService } from "./metrics.service";

@Controller("metrics")
export class MetricsController {
  constructor(private readonly metrics: MetricsService) {}

  /** Prometheus scrapes each instance directly. A request through the public proxy is refused. */
  @Get()
  @Access("public")
  @Header("Content-Type", prometheusContentType)
  getMetrics(@Req() request: Request): Promise<string> {
    if (request.get("x-forwarded-for"))
      throw new ApiError("NOT_FOUND", "The route does not exist.");
    return this.metrics.formatMetrics();
  }
}
