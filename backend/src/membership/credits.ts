import type { Payment } from "./membership-event";

/** The unused membership time of one payment. A list of credits is consumed from its start. */
export interface Credit {
  payment: Payment;
  durationMs: number;
}

export function sumDurations(credits: Credit[]): number {
  return credits.reduce((totalMs, credit) => totalMs + credit.durationMs, 0);
}

/** Returns what is left of `credits` when the membership has `remainingMs` to run. */
export function trimCredits(credits: Credit[], remainingMs: number): Credit[] {
  return credits
    .map((credit, index) => {
      const availableMs = remainingMs - sumDurations(credits.slice(index + 1));
      return { ...credit, durationMs: Math.min(credit.durationMs, availableMs) };
    })
    .filter((credit) => credit.durationMs > 0);
}

/** Subscription time is consumed first, so that prepaid time outlasts a failed renewal. */
export function sortCredits(credits: Credit[]): Credit[] {
  return [
    ...credits.filter((credit) => credit.payment.plan === "monthly_auto"),
    ...credits.filter((credit) => credit.payment.plan !== "monthly_auto"),
  ];
}
