import type { PageSearchResponse, Rectangle } from "@dogear/contract";
import { desc, eq, notInArray, sql } from "drizzle-orm";
import { hasErrorCode } from "../../api/api-error";
import { postPageSearch } from "../../api/page-search";
import type { Scope } from "../../offline/scope";
import { recordAllowance } from "../../stores/daily-counter";
import { convertToFoundQuestion, type SearchedPage } from "./found-question";
import { pageSearches } from "./page-searches.schema";

const MAX_STORED_SEARCH_COUNT = 100;
/** The server remembers two days' worth of counted searches, which always covers this period. */
const FREE_REPEAT_PERIOD_MS = 24 * 60 * 60_000;

interface SearchOptions {
  /** Searches the text inside each, in place of finding the numbered questions. */
  boxes?: Rectangle[];
  signal?: AbortSignal;
}

function findRow({ db }: Scope, imageKey: string) {
  return db.select().from(pageSearches).where(eq(pageSearches.imageKey, imageKey)).get();
}

/** Returns null when the image's questions have not been found yet. */
export async function readSearchedPage(
  scope: Scope,
  imageKey: string,
): Promise<SearchedPage | null> {
  return (await findRow(scope, imageKey))?.result ?? null;
}

/** Whether the image has been counted so recently that searching it again costs nothing. */
export async function isRepeatFree(scope: Scope, imageKey: string): Promise<boolean> {
  const countedAt = (await findRow(scope, imageKey))?.countedAt ?? -Infinity;
  return scope.clock.getTime() - countedAt < FREE_REPEAT_PERIOD_MS;
}

/** Returns null when the server found no question, which is not counted. */
async function sendSearch(
  scope: Scope,
  imageKey: string,
  { boxes, signal }: SearchOptions,
): Promise<PageSearchResponse | null> {
  const form = await scope.media.createFormData("photo", imageKey);
  if (boxes) form.append("boxes", JSON.stringify(boxes));
  try {
    const response = await postPageSearch(scope.api, form, imageKey, signal);
    recordAllowance(scope.id, response);
    return response;
  } catch (error) {
    if (hasErrorCode(error, "NO_QUESTION_FOUND")) return null;
    if (hasErrorCode(error, "DAILY_LIMIT_REACHED"))
      recordAllowance(scope.id, { remainingToday: 0 });
    throw error;
  }
}

async function storeSearch(
  { db, clock }: Scope,
  imageKey: string,
  isCounted: boolean,
  result?: SearchedPage,
) {
  const searchedAt = clock.getTime();
  const countedAt = isCounted ? searchedAt : null;
  await db
    .insert(pageSearches)
    .values({ imageKey, result, searchedAt, countedAt })
    .onConflictDoUpdate({
      target: pageSearches.imageKey,
      set: {
        result,
        searchedAt,
        countedAt: sql`coalesce(${pageSearches.countedAt}, ${countedAt})`,
      },
    });
  const recentKeys = db
    .select({ imageKey: pageSearches.imageKey })
    .from(pageSearches)
    .orderBy(desc(pageSearches.searchedAt))
    .limit(MAX_STORED_SEARCH_COUNT);
  await db.delete(pageSearches).where(notInArray(pageSearches.imageKey, recentKeys));
}

/** Searches a page's image. Without `boxes`, the result is kept for `readSearchedPage`. */
export async function searchPage(
  scope: Scope,
  imageKey: string,
  options: SearchOptions = {},
): Promise<SearchedPage> {
  const response = await sendSearch(scope, imageKey, options);
  const result = {
    photoRotation: response?.photoRotation ?? 0,
    questions: response?.questions.map(convertToFoundQuestion) ?? [],
  };
  const isCounted = response !== null && response.remainingToday !== null;
  await storeSearch(scope, imageKey, isCounted, options.boxes ? undefined : result);
  return result;
}
