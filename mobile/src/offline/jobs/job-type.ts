import type { z } from "zod";
import type { Scope } from "../scope";

/** The key for a type that has at most one unfinished job. */
export const SINGLETON_JOB_KEY = "singleton";

export interface JobType<Payload = unknown> {
  /** Stored with each job, so it must not change between releases. */
  name: string;
  /** The jobs of one lane run one at a time, oldest first. Lanes run concurrently. */
  lane: string;
  /** Runs after the other jobs of its lane, even newer ones. */
  isLowPriority?: boolean;
  needsNetwork: boolean;
  /** Payloads are stored as JSON. */
  payloadSchema: z.ZodType<Payload>;
}

export interface JobContext {
  /** The scope that enqueued the job, which may no longer be the current one. */
  scope: Scope;
  key: string;
  /** Aborted when the job is canceled. */
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  reportProgress: (progress: number) => void;
}

export interface JobHandler {
  type: JobType;
  runJob: (payload: unknown, context: JobContext) => Promise<void>;
}

export function defineJob<Payload>(type: JobType<Payload>): JobType<Payload> {
  return type;
}

/** `runJob` must be idempotent: a job that a restart interrupts runs again. */
export function createJobHandler<Payload>(
  type: JobType<Payload>,
  runJob: (payload: Payload, context: JobContext) => Promise<void>,
): JobHandler {
  return { type, runJob: (payload, context) => runJob(type.payloadSchema.parse(payload), context) };
}
