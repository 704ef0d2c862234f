import { queuedJobs } from "../../offline/jobs/jobs.schema";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { useIsOnline } from "../../offline/react/useSession";
import {
  readRecognitionState,
  type RecognitionState,
} from "../../services/notes/recognition-status";

/** Returns undefined while the state loads. */
export function usePageRecognition(pageId: string): RecognitionState | undefined {
  return useLiveQuery([queuedJobs, "recognition"], readRecognitionState, pageId, useIsOnline())
    .data;
}
