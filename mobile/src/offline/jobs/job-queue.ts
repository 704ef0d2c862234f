import { createStore } from "zustand/vanilla";
import { ApiError } from "../../api/api-error";
import type { Database } from "../database/local-database";
import type { Scope } from "../scope";
import { JobLane, type JobOutcome } from "./job-lane";
import {
  findNextJob,
  matchJob,
  recordJobFailure,
  recordJobSuccess,
  requeueJob,
  upsertJob,
} from "./job-rows";
import type { JobHandler, JobType } from "./job-type";
import { type QueuedJob, queuedJobs } from "./jobs.schema";

export interface JobQueueOptions {
  jobHandlers: JobHandler[];
  isOnline: () => boolean;
  reportError: (error: unknown) => void;
}

interface EnqueueOptions {
  /** An open transaction that the job commits with. */
  db?: Database;
  /** Delays the start of an idle lane, so that a burst of enqueues causes one run. */
  startDelayMs?: number;
}

/** The durable job queue of one scope. */
export class JobQueue {
  /** The progress of each running job, by job id. */
  readonly progressStore = createStore<Partial<Record<number, number>>>(() => ({}));
  private readonly lanes = new Map<string, JobLane>();
  private readonly abortControllers = new Map<number, AbortController>();
  private isStarted = false;

  constructor(
    private readonly scope: Scope,
    private readonly options: JobQueueOptions,
  ) {}

  /**
   * Adds a job, or replaces the payload of the unfinished job with the same `type` and `key` and
   * clears its failure. If that job is running, it runs once more.
   */
  async enqueueJob<Payload>(
    type: JobType<Payload>,
    key: string,
    payload: NoInfer<Payload>,
    { db = this.scope.db, startDelayMs }: EnqueueOptions = {},
  ): Promise<void> {
    const { name, lane } = this.getHandler(type.name).type;
    await upsertJob(db, name, key, payload);
    if (!this.isStarted) return;
    // Inside a transaction, the lane's first query waits for the commit.
    if (startDelayMs) this.getLane(lane).scheduleWake(startDelayMs);
    else this.getLane(lane).wakeLane();
  }

  /** Runs a failed or backing-off job again now. */
  async retryJob(type: JobType, key: string): Promise<void> {
    await requeueJob(this.scope.db, type.name, key);
    this.getLane(type.lane).wakeLane();
  }

  /** Removes a job, and aborts its signal if it is running. */
  async cancelJob(type: JobType, key: string): Promise<void> {
    const jobs = await this.scope.db.delete(queuedJobs).where(matchJob(type.name, key)).returning();
    for (const job of jobs) this.abortControllers.get(job.id)?.abort();
  }

  getHandler(name: string): JobHandler {
    const handler = this.options.jobHandlers.find(({ type }) => type.name === name);
    if (!handler) throw new Error(`jobHandlers has no handler named "${name}".`);
    return handler;
  }

  /** Starts every lane, and ends their back-offs. */
  startJobs(): void {
    this.isStarted = true;
    const laneNames = new Set(this.options.jobHandlers.map(({ type }) => type.lane));
    for (const laneName of laneNames) this.getLane(laneName).wakeLane();
  }

  /** Starts no more jobs. Running jobs finish and store their results in this scope. */
  stopJobs(): void {
    this.isStarted = false;
    for (const lane of this.lanes.values()) lane.clearTimers();
  }

  /** Aborts the signals of the running jobs, which stay queued. */
  abortRunningJobs(): void {
    for (const controller of this.abortControllers.values()) controller.abort();
  }

  /** Resolves when every lane is empty, backing off or waiting for the network. */
  async waitUntilIdle(): Promise<void> {
    const drains = [...this.lanes.values()].flatMap((lane) => lane.getActiveDrain() ?? []);
    if (drains.length === 0) return;
    await Promise.all(drains);
    await this.waitUntilIdle();
  }

  private getLane(laneName: string): JobLane {
    const lane = this.lanes.get(laneName) ?? new JobLane(() => this.runNextJob(laneName));
    this.lanes.set(laneName, lane);
    return lane;
  }

  private async runNextJob(laneName: string): Promise<JobOutcome> {
    const { jobHandlers, isOnline, reportError } = this.options;
    const runnableTypes = jobHandlers
      .map(({ type }) => type)
      .filter((type) => type.lane === laneName && (!type.needsNetwork || isOnline()));
    if (!this.isStarted || runnableTypes.length === 0) return { status: "none" };

    let outcome: JobOutcome = { status: "none" };
    try {
      const job = await findNextJob(this.scope.db, runnableTypes);
      if (job && this.isStarted) outcome = await this.runJob(job);
    } catch (databaseError) {
      if (this.isStarted) reportError(databaseError);
      outcome = { status: "retry" };
    }
    return this.isStarted ? outcome : { status: "none" };
  }

  private async runJob(job: QueuedJob): Promise<JobOutcome> {
    const { scope } = this;
    const controller = new AbortController();
    const reportProgress = (progress: number) => {
      // A throttled progress event can arrive after the job has ended.
      if (this.abortControllers.has(job.id)) this.progressStore.setState({ [job.id]: progress });
    };
    this.abortControllers.set(job.id, controller);
    reportProgress(0);
    try {
      const context = { scope, key: job.key, signal: controller.signal, reportProgress };
      await this.getHandler(job.name).runJob(job.payload, context);
      return await recordJobSuccess(scope.db, job);
    } catch (error) {
      if (controller.signal.aborted) return { status: "finished" };
      if (!(error instanceof ApiError)) this.options.reportError(error);
      return await recordJobFailure(scope.db, job, error);
    } finally {
      this.abortControllers.delete(job.id);
      this.progressStore.setState(({ [job.id]: _progress, ...others }) => others, true);
    }
  }
}
