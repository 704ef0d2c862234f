import { deriveRecordId } from "@dogear/contract";
import { and, asc, desc, eq, type SQL, sql } from "drizzle-orm";
import moment from "moment";
import { listIds } from "../../offline/records/record-rows";
import { mistakeRecords } from "../../offline/records/tables/mistake.schema";
import { reviewRecords } from "../../offline/records/tables/review.schema";
import type { Scope } from "../../offline/scope";
import { type ReviewOutcome, type ReviewRating, scheduleReview } from "./schedule";

const REVIEW_SESSION_SIZE = 20;

/** The time that a mistake's latest review set. It is null before the first review. */
function selectDueTime({ db }: Scope) {
  return db
    .select({ dueAt: reviewRecords.dueAt })
    .from(reviewRecords)
    .where(eq(reviewRecords.parentId, mistakeRecords.id))
    .orderBy(desc(reviewRecords.createdAt))
    .limit(1);
}

function matchDueMistakes(scope: Scope, endOfDay: number): SQL | undefined {
  const isDue = sql`coalesce(${selectDueTime(scope)}, 0) <= ${endOfDay}`;
  return and(eq(mistakeRecords.mastered, false), isDue);
}

export function countDueMistakes(scope: Scope, endOfDay: number): Promise<number> {
  return scope.records.countRecords("mistake", matchDueMistakes(scope, endOfDay));
}

/** Lists one session: the most overdue reviews first, then the oldest new entries. */
export async function listDueMistakeIds(scope: Scope, endOfDay: number): Promise<string[]> {
  const rows = await scope.db
    .select({ id: mistakeRecords.id })
    .from(mistakeRecords)
    .where(matchDueMistakes(scope, endOfDay))
    .orderBy(sql`${selectDueTime(scope)} nulls last`, mistakeRecords.createdAt)
    .limit(REVIEW_SESSION_SIZE);
  return listIds(rows);
}

/** Lists a mistake's reviews, oldest first. */
export function listReviews(scope: Scope, mistakeId: string) {
  const where = eq(reviewRecords.parentId, mistakeId);
  return scope.records.listRecords("review", { where, orderBy: [asc(reviewRecords.createdAt)] });
}

/** A mistake has one review a day, so a repeated tap or a second phone does not count twice. */
export async function gradeMistake(
  scope: Scope,
  mistakeId: string,
  rating: ReviewRating,
): Promise<ReviewOutcome> {
  const reviewedAt = scope.clock.getTime();
  const outcome = scheduleReview(await listReviews(scope, mistakeId), rating, reviewedAt);
  const id = deriveRecordId("review", mistakeId, moment(reviewedAt).format("YYYY-MM-DD"));
  await scope.records.createRecord("review", { mistakeId, rating, dueAt: outcome.dueAt }, id);
  return outcome;
}
