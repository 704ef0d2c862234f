import { MAX_PAGE_QUESTION_COUNT } from "@dogear/contract";
import { z } from "zod";
import { hasErrorCode } from "../../api/api-error";
import { fetchSearchAllowance } from "../../api/search";
import { createJobHandler, defineJob, type JobContext } from "../../offline/jobs/job-type";
import type { Scope } from "../../offline/scope";
import { recordAllowance } from "../../stores/daily-counter";
import { attachMatch } from "../mistakes/create-mistake";
import { isRepeatFree, searchPage } from "./page-search";
import { findEntryArea, listUnsearchedEntries } from "./unsearched-entries";

export const EMPTY_RESULT = { recognizedText: "", answer: null };

/** Searches every waiting entry of one image in one request. The job's key is the image's. */
export const findSolutionsJob = defineJob({
  name: "pick.find-solutions",
  lane: "page-search",
  needsNetwork: true,
  /** Without approval, the job runs only if that takes nothing from the daily limit. */
  payloadSchema: z.object({ isApproved: z.boolean() }),
});

async function isSearchFree(scope: Scope, imageKey: string): Promise<boolean> {
  if (await isRepeatFree(scope, imageKey)) return true;
  // The cached membership may have expired while the job waited, so the server decides.
  const allowance = await fetchSearchAllowance(scope.api);
  recordAllowance(scope.id, allowance);
  return allowance.remainingToday === null;
}

async function attachSolutions({ scope, key: imageKey, signal }: JobContext): Promise<void> {
  const entries = (await listUnsearchedEntries(scope))
    .flatMap((entry) => {
      const area = findEntryArea(entry, imageKey);
      return area ? { mistakeId: entry.mistakeId, box: area.box } : [];
    })
    .slice(0, MAX_PAGE_QUESTION_COUNT);
  if (entries.length === 0) return;

  const boxes = entries.map(({ box }) => box);
  const { questions } = await searchPage(scope, imageKey, { boxes, signal });
  await scope.runTransaction(async ({ records }) => {
    for (const [index, { mistakeId }] of entries.entries())
      await attachMatch(records, mistakeId, questions.at(index) ?? EMPTY_RESULT);
  });
}

/** An entry that this leaves unsearched is in the backlog, which asks the user. */
export const findSolutionsHandler = createJobHandler(
  findSolutionsJob,
  async ({ isApproved }, context) => {
    try {
      if (isApproved || (await isSearchFree(context.scope, context.key)))
        await attachSolutions(context);
    } catch (error) {
      if (!hasErrorCode(error, "DAILY_LIMIT_REACHED")) throw error;
    }
  },
);
