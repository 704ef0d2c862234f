import type { Language } from "@dogear/contract";
import type { ApiErrorCode } from "../../api/api-error";
import { toJobState } from "../../offline/jobs/job-state";
import type { Scope } from "../../offline/scope";
import { readPageLanguage, readQueuedJob, readRecognition } from "./recognition-job";

export interface RecognitionState {
  status:
    "unread" | "reading" | "waiting_for_network" | "retrying" | "failed" | "no_text" | "finished";
  language: Language;
  errorCode?: ApiErrorCode | null;
}

export async function readRecognitionState(
  scope: Scope,
  pageId: string,
  isOnline: boolean,
): Promise<RecognitionState> {
  // A job stores its result before it ends, so reading in this order always finds one of the two.
  const job = await readQueuedJob(scope, pageId);
  const recognition = await readRecognition(scope, pageId);
  const language = await readPageLanguage(scope, pageId);
  if (job) {
    const lacksNetwork = !isOnline && scope.jobs.getHandler(job.name).type.needsNetwork;
    const { status, errorCode } = toJobState(job, undefined, lacksNetwork);
    const isReading = status === "queued" || status === "running";
    return { status: isReading ? "reading" : status, language, errorCode };
  }
  if (!recognition) return { status: "unread", language };
  return { status: recognition.text ? "finished" : "no_text", language };
}
