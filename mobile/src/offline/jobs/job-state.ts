import { eq } from "drizzle-orm";
import type { ApiErrorCode } from "../../api/api-error";
import type { Scope } from "../scope";
import { matchJob } from "./job-rows";
import { type QueuedJob, queuedJobs } from "./jobs.schema";

export type JobStatus = "queued" | "running" | "waiting_for_network" | "retrying" | "failed";

export interface JobState {
  key: string;
  status: JobStatus;
  /** From 0 to 1. */
  progress: number;
  /** The code of the latest failure. */
  errorCode: ApiErrorCode | null;
}

/** Lists the unfinished jobs named `name`, oldest first; with `key`, only that job. */
export async function listQueuedJobs(scope: Scope, name: string, key?: string) {
  const condition = key === undefined ? eq(queuedJobs.name, name) : matchJob(name, key);
  return scope.db.select().from(queuedJobs).where(condition).orderBy(queuedJobs.id);
}

function getJobStatus(job: QueuedJob, isRunning: boolean, lacksNetwork: boolean): JobStatus {
  if (job.isFailed) return "failed";
  if (lacksNetwork) return "waiting_for_network";
  if (isRunning) return "running";
  if (job.errorCode === null) return "queued";
  return job.errorCode.startsWith("NETWORK_") ? "waiting_for_network" : "retrying";
}

/** `progress` is undefined unless the job is running. */
export function toJobState(
  job: QueuedJob,
  progress: number | undefined,
  lacksNetwork: boolean,
): JobState {
  const status = getJobStatus(job, progress !== undefined, lacksNetwork);
  return { key: job.key, status, progress: progress ?? 0, errorCode: job.errorCode };
}
