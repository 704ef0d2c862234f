import { listQueuedJobs } from "../../offline/jobs/job-state";
import { queuedJobs } from "../../offline/jobs/jobs.schema";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import type { Scope } from "../../offline/scope";
import { searchJob } from "../../services/search/search-job";

async function isSearchUnsent(scope: Scope, searchId: string): Promise<boolean> {
  // The job is read first, because it is removed only after its result is stored.
  const jobs = await listQueuedJobs(scope, searchJob.name, searchId);
  return jobs.length === 0 && !(await scope.records.getRecord("search", searchId))?.result;
}

/** True for a search with neither a result nor a job: one that was restored, or made on another phone. */
export function useIsUnsent(searchId: string): boolean {
  return useLiveQuery(["search", queuedJobs], isSearchUnsent, searchId).data ?? false;
}
