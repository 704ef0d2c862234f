import { storedValues } from "../database/stored-values.schema";
import { SINGLETON_JOB_KEY } from "../jobs/job-type";
import { uploadJob } from "../media/upload-queue";
import { outbox } from "../sync/outbox.schema";
import { syncJob } from "../sync/sync-job";
import { getSyncStatus, readRecordBacklog, type SyncStatus } from "../sync/sync-status";
import { useJob, useJobs } from "./useJobs";
import { useLiveQuery } from "./useLiveQuery";
import { useIsOnline, useScope } from "./useSession";

/** Returns null for a guest, and while the status loads. */
export function useSyncStatus(): SyncStatus | null {
  const { userId } = useScope();
  const { data: backlog } = useLiveQuery([outbox, storedValues], readRecordBacklog);
  const isOnline = useIsOnline();
  const sync = useJob(syncJob, SINGLETON_JOB_KEY);
  const uploads = useJobs(uploadJob);
  return userId && backlog ? getSyncStatus(backlog, { isOnline, sync, uploads }) : null;
}
