import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { type JobState, listQueuedJobs, toJobState } from "../jobs/job-state";
import type { JobType } from "../jobs/job-type";
import { type QueuedJob, queuedJobs } from "../jobs/jobs.schema";
import type { Scope } from "../scope";
import { useLiveQuery } from "./useLiveQuery";
import { useIsOnline, useScope } from "./useSession";

const runningQueries = new Map<string, Promise<QueuedJob[]>>();

/** One commit refreshes every row of a list, so the rows share one query for each job name. */
async function listJobsWithSharedQuery(scope: Scope, name: string, key: string | undefined) {
  const queryKey = `${scope.id}:${name}`;
  const query =
    runningQueries.get(queryKey) ??
    listQueuedJobs(scope, name).finally(() => runningQueries.delete(queryKey));
  runningQueries.set(queryKey, query);
  return (await query).filter((job) => key === undefined || job.key === key);
}

function useJobStates(type: JobType, key: string | undefined): JobState[] {
  const { data, isLoading } = useLiveQuery([queuedJobs], listJobsWithSharedQuery, type.name, key);
  const jobs = isLoading ? [] : (data ?? []);
  const lacksNetwork = !useIsOnline() && type.needsNetwork;
  const progressValues = useStore(
    useScope().jobs.progressStore,
    useShallow((progressByJobId) => jobs.map((job) => progressByJobId[job.id])),
  );
  return jobs.map((job, index) => toJobState(job, progressValues[index], lacksNetwork));
}

/** Lists the unfinished jobs of `type`, oldest first. */
export function useJobs(type: JobType): JobState[] {
  return useJobStates(type, undefined);
}

/** Returns null when there is no such unfinished job, and while its state loads. */
export function useJob(type: JobType, key: string): JobState | null {
  return useJobStates(type, key)[0] ?? null;
}
