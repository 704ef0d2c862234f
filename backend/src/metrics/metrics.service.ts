import { Injectable } from "@nestjs/common";
import type { RequestHandler } from "express";
import { Counter, Gauge, Histogram, Registry } from "prom-client";
import { getRequestOutcome } from "../common/request-outcome";
import { DatabaseService } from "../database/database.service";

const DURATION_BUCKETS_SECONDS = [0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 30];

@Injectable()
export class MetricsService {
  readonly registry = new Registry();
  private readonly requestDuration = new Histogram({
    name: "dogear_http_request_duration_seconds",
    help: "Time from the start of a request to the end of its response.",
    labelNames: ["method", "route", "status"],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [this.registry],
  });
  private readonly activeRequestCount = new Gauge({
    name: "dogear_http_active_requests",
    help: "Requests in progress, including photos that wait for recognition.",
    registers: [this.registry],
  });
  private readonly errorCount = new Counter({
    name: "dogear_http_errors_total",
    help: "Failed requests, by error code.",
    labelNames: ["code"],
    registers: [this.registry],
  });
  private readonly connectionCount = new Gauge({
    name: "dogear_database_connections",
    help: "Active and idle database connections, and the queries that are waiting for one.",
    labelNames: ["state"],
    registers: [this.registry],
  });

  constructor(private readonly database: DatabaseService) {}

  readonly measureRequest: RequestHandler = (request, response, next) => {
    const stopTimer = this.requestDuration.startTimer();
    this.activeRequestCount.inc();
    response.once("close", () => {
      const { code, ...labels } = getRequestOutcome(request, response);
      stopTimer(labels);
      this.activeRequestCount.dec();
      if (code) this.errorCount.inc({ code });
    });
    next();
  };

  /** Returns the metrics in Prometheus's text format. */
  formatMetrics(): Promise<string> {
    const { totalCount, idleCount, waitingCount } = this.database.pool;
    this.connectionCount.set({ state: "active" }, totalCount - idleCount);
    this.connectionCount.set({ state: "idle" }, idleCount);
    this.connectionCount.set({ state: "waiting" }, waitingCount);
    return this.registry.metrics();
  }
}
