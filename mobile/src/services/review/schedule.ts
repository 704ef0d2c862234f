import type { RecordData } from "@dogear/contract";
import moment, { type MomentInput } from "moment";
import { type Card, createEmptyCard, fsrs, Rating } from "ts-fsrs";

export type ReviewRating = RecordData<"review">["rating"];

export const RATINGS = {
  again: Rating.Again,
  hard: Rating.Hard,
  good: Rating.Good,
  easy: Rating.Easy,
} as const satisfies Record<string, ReviewRating>;

/** "Mastered" is suggested once recall is predicted to stay at 90% for this long. */
const MASTERY_STABILITY_DAYS = 21;

// Repeating a solved problem within minutes tests only recall of its answer, so steps are days.
const scheduler = fsrs({ enable_short_term: false, enable_fuzz: false, maximum_interval: 180 });

export interface PastReview {
  createdAt: string;
  rating: ReviewRating;
}

export interface ReviewOutcome {
  intervalDays: number;
  dueAt: string;
  suggestsMastery: boolean;
}

/** ts-fsrs counts elapsed days between UTC dates, so it is given the local time as UTC. */
function convertToSchedulerTime(time: MomentInput): Date {
  return moment(time).utc(true).toDate();
}

function applyReview(card: Card, time: MomentInput, rating: ReviewRating): Card {
  return scheduler.next(card, convertToSchedulerTime(time), rating).card;
}

/** Replays `pastReviews` (oldest first), then `rating`. It replaces any grade of the same day. */
export function scheduleReview(
  pastReviews: PastReview[],
  rating: ReviewRating,
  reviewedAt: number,
): ReviewOutcome {
  const previousCard = pastReviews
    .filter(({ createdAt }) => moment(createdAt).isBefore(reviewedAt, "day"))
    .reduce<Card>(
      (card, past) => applyReview(card, past.createdAt, past.rating),
      createEmptyCard(),
    );
  const { scheduled_days: intervalDays, stability } = applyReview(previousCard, reviewedAt, rating);
  return {
    intervalDays,
    dueAt: moment(reviewedAt).add(intervalDays, "days").toISOString(),
    suggestsMastery: rating >= RATINGS.good && stability >= MASTERY_STABILITY_DAYS,
  };
}

export function getEndOfDay(time: number): number {
  return moment(time).endOf("day").valueOf();
}
