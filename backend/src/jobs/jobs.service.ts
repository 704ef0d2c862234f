import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from "@nestjs/common";
import { setTimeout as sleep } from "node:timers/promises";
import PgBoss from "pg-boss";
import { serializeError } from "../common/logging/serialize-error";
import { DatabaseService, type Queryable } from "../database/database.service";
import { createTransactionAdapter } from "./transaction-adapter";

const POLL_INTERVAL_MS = 1_000;

/** The delay doubles from one second to about 14 hours, so the retries span about two weeks. */
const RETRY_OPTIONS = { retryLimit: 40, retryDelay: 1, retryBackoff: true, retentionDays: 30 };

export interface EnqueueOptions {
  /** The job exists only if this transaction commits. */
  transaction?: Queryable;
}

/** Durable background jobs. A job runs at least once, so its handler must be idempotent. */
@Injectable()
export class JobsService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(JobsService.name);
  private readonly boss: PgBoss;
  private readonly runnersByQueue = new Map<string, () => Promise<boolean>>();
  private readonly shutdown = new AbortController();
  private pollingLoops: Promise<void>[] = [];

  constructor(database: DatabaseService) {
    this.boss = new PgBoss({
      db: { executeSql: (text, values) => database.pool.query(text, values) },
      schedule: false,
    });
    this.boss.on("error", (error) => this.logger.error(error));
  }

  /** Call from `onModuleInit`. A handler that throws is retried with exponential backoff. */
  registerHandler<T extends object>(queueName: string, handler: (data: T) => Promise<void>): void {
    this.runnersByQueue.set(queueName, () => this.runNextJob(queueName, handler));
  }

  async enqueueJob(queueName: string, data: object, options: EnqueueOptions = {}): Promise<void> {
    const jobId = await this.boss.send(queueName, data, {
      ...RETRY_OPTIONS,
      db: options.transaction && createTransactionAdapter(options.transaction),
    });
    if (!jobId) throw new Error(`Queue "${queueName}" has no registered handler.`);
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.boss.start();
    for (const queueName of this.runnersByQueue.keys()) await this.boss.createQueue(queueName);
    this.pollingLoops = [...this.runnersByQueue.values()].map((runner) => this.pollQueue(runner));
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdown.abort();
    await Promise.all(this.pollingLoops);
    await this.boss.stop();
  }

  // pg-boss's own `work` loop does not await the query that records a job's result, so a database
  // outage during a job would end the process with an unhandled rejection.
  private async pollQueue(runNextJob: () => Promise<boolean>): Promise<void> {
    const { signal } = this.shutdown;
    while (!signal.aborted) {
      const hasRunJob = await runNextJob().catch((error: unknown) => this.logger.error(error));
      if (!hasRunJob) await sleep(POLL_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  private async runNextJob<T>(
    queueName: string,
    handler: (data: T) => Promise<void>,
  ): Promise<boolean> {
    const [job] = await this.boss.fetch<T>(queueName);
    if (!job) return false;
    try {
      await handler(job.data);
      // Deleted instead of archived, because `data` can identify a deleted user.
      await this.boss.deleteJob(queueName, job.id);
    } catch (error) {
      this.logger.warn({ err: error, queueName, jobId: job.id }, "A job failed and is retried.");
      await this.boss.fail(queueName, job.id, serializeError(error));
    }
    return true;
  }
}
