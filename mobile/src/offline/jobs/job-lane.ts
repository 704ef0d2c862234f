const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 60_000;

export type JobOutcome =
  { status: "none" } | { status: "finished" } | { status: "retry"; retryAfterSeconds?: number };

/** The back-off doubles with each failure. Jitter keeps a classroom of phones from retrying together. */
function getRetryDelayMs(failureCount: number, retryAfterSeconds?: number): number {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  const delayMs = retryAfterSeconds ? retryAfterSeconds * 1_000 : backoffMs;
  return delayMs * (1 + Math.random() / 4);
}

/**
 * Runs jobs one at a time. The whole lane backs off after a failure, so an unreachable server
 * gets one request per interval and not one per job.
 */
export class JobLane {
  private activeDrain: Promise<void> | null = null;
  private isWakeRequested = false;
  private isRetryAfterPending = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private startTimer?: ReturnType<typeof setTimeout>;

  /** `runNextJob` must not reject. */
  constructor(private readonly runNextJob: () => Promise<JobOutcome>) {}

  /** Null while the lane is empty or backing off. */
  getActiveDrain(): Promise<void> | null {
    return this.activeDrain;
  }

  /** Runs the queued jobs now. It ends a back-off, but not a wait that the server asked for. */
  wakeLane(): void {
    if (this.isRetryAfterPending) return;
    this.clearTimers();
    this.isWakeRequested = true;
    this.activeDrain ??= this.drainJobs();
  }

  scheduleWake(delayMs: number): void {
    this.startTimer ??= setTimeout(() => this.wakeLane(), delayMs);
  }

  clearTimers(): void {
    clearTimeout(this.retryTimer);
    clearTimeout(this.startTimer);
    this.startTimer = undefined;
    this.isRetryAfterPending = false;
  }

  private async drainJobs(): Promise<void> {
    while (this.isWakeRequested && !this.isRetryAfterPending) {
      this.isWakeRequested = false;
      const outcome = await this.runNextJob();
      if (outcome.status === "retry") this.scheduleRetry(outcome.retryAfterSeconds);
      if (outcome.status === "finished") {
        this.failureCount = 0;
        this.isWakeRequested = true;
      }
    }
    this.activeDrain = null;
  }

  private scheduleRetry(retryAfterSeconds: number | undefined): void {
    this.clearTimers();
    this.failureCount += 1;
    this.isRetryAfterPending = Boolean(retryAfterSeconds);
    const delayMs = getRetryDelayMs(this.failureCount, retryAfterSeconds);
    this.retryTimer = setTimeout(() => {
      this.isRetryAfterPending = false;
      this.wakeLane();
    }, delayMs);
  }
}
