import {
  GRACE_DAYS,
  type Membership,
  type MembershipState,
  PLAN_TERMS,
  TRIAL_DAYS,
} from "@dogear/contract";
import moment from "moment";
import { type Credit, sortCredits, sumDurations, trimCredits } from "./credits";
import {
  compareEvents,
  type EventOfType,
  getEventKey,
  type MembershipEvent,
} from "./membership-event";

/** A membership as of its latest event. `getStateAt` applies the passage of time. */
export interface MembershipSnapshot extends Pick<
  Membership,
  "state" | "plan" | "source" | "willRenew"
> {
  expiresAt: number;
  originalTxId: string | null;
  /** The latest `monthly_auto` payment: the only one whose renewal can still fail. */
  renewableTransactionId: string | null;
  /** The paid time that ends at `expiresAt`. */
  credits: Credit[];
  /** The paid time that a refund of another payment interrupted. */
  suspendedCredits: Credit[];
}

const INITIAL_SNAPSHOT: MembershipSnapshot = {
  state: "none",
  plan: null,
  source: null,
  willRenew: false,
  expiresAt: 0,
  originalTxId: null,
  renewableTransactionId: null,
  credits: [],
  suspendedCredits: [],
};

function addTime(time: number, amount: number, unit: "days" | "months"): number {
  return moment.utc(time).add(amount, unit).valueOf();
}

function activateCredits(
  snapshot: MembershipSnapshot,
  addedCredits: Credit[],
  startsAt: number,
): MembershipSnapshot {
  const { plan, source, originalTxId } = addedCredits[addedCredits.length - 1].payment;
  const credits = sortCredits([...snapshot.credits, ...addedCredits]);
  const expiresAt = startsAt + sumDurations(addedCredits);
  return { ...snapshot, state: "active", plan, source, originalTxId, credits, expiresAt };
}

function applyPayment(
  snapshot: MembershipSnapshot,
  { payment, occurredAt, storeExpiresAt = 0 }: EventOfType<"payment">,
): MembershipSnapshot {
  const isSubscription = payment.plan === "monthly_auto";
  const replacesGrace = isSubscription && snapshot.state === "grace";
  const startsAt = replacesGrace
    ? occurredAt + sumDurations(snapshot.credits)
    : Math.max(occurredAt, snapshot.expiresAt);
  // The store's month can be longer than ours, and a subscriber must not lapse before it renews.
  const endsAt = Math.max(
    addTime(startsAt, PLAN_TERMS[payment.plan].monthCount, "months"),
    storeExpiresAt,
  );
  const activated = activateCredits(
    snapshot,
    [{ payment, durationMs: endsAt - startsAt }],
    startsAt,
  );
  return isSubscription
    ? { ...activated, renewableTransactionId: payment.transactionId }
    : activated;
}

function applyRenewalFailure(
  snapshot: MembershipSnapshot,
  { payment, occurredAt }: EventOfType<"renewal_failure">,
): MembershipSnapshot {
  if (payment.transactionId !== snapshot.renewableTransactionId) return snapshot;
  const graceEndsAt = addTime(occurredAt, GRACE_DAYS, "days");
  const otherCredits = snapshot.credits.filter(
    (credit) => credit.payment.originalTxId !== payment.originalTxId,
  );
  const lastCredit = otherCredits.at(-1);
  if (lastCredit && snapshot.expiresAt > graceEndsAt) {
    const { plan, source, originalTxId } = lastCredit.payment;
    return { ...snapshot, plan, source, originalTxId };
  }
  return { ...snapshot, state: "grace", expiresAt: graceEndsAt, credits: otherCredits };
}

function applyRefund(
  snapshot: MembershipSnapshot,
  { payment: { transactionId }, occurredAt }: EventOfType<"refund">,
): MembershipSnapshot {
  const { renewableTransactionId } = snapshot;
  return {
    ...snapshot,
    state: "expired",
    expiresAt: Math.min(snapshot.expiresAt, occurredAt),
    renewableTransactionId:
      renewableTransactionId === transactionId ? null : renewableTransactionId,
    credits: [],
    suspendedCredits: [...snapshot.suspendedCredits, ...snapshot.credits].filter(
      (credit) => credit.payment.transactionId !== transactionId,
    ),
  };
}

function applyRestore(snapshot: MembershipSnapshot, occurredAt: number): MembershipSnapshot {
  const { suspendedCredits, expiresAt } = snapshot;
  if (suspendedCredits.length === 0) return snapshot;
  const activated = activateCredits(snapshot, suspendedCredits, Math.max(occurredAt, expiresAt));
  return { ...activated, suspendedCredits: [] };
}

function applyEvent(previous: MembershipSnapshot, event: MembershipEvent): MembershipSnapshot {
  const credits = trimCredits(previous.credits, previous.expiresAt - event.occurredAt);
  const snapshot = { ...previous, credits };
  switch (event.type) {
    case "trial": {
      const expiresAt = addTime(event.occurredAt, TRIAL_DAYS, "days");
      return { ...snapshot, state: "trial", plan: "trial", source: "trial", expiresAt };
    }
    case "payment":
      return applyPayment(snapshot, event);
    case "renewal_failure":
      return applyRenewalFailure(snapshot, event);
    case "renewal_status":
      return { ...snapshot, willRenew: event.willRenew };
    case "refund":
      return applyRefund(snapshot, event);
    case "refund_reversal":
      return snapshot;
    case "restore":
      return applyRestore(snapshot, event.occurredAt);
  }
}

/** The result depends on the set of `events`, not on their order or on repeats. */
export function replayEvents(events: MembershipEvent[]): MembershipSnapshot {
  const eventsByKey = new Map(events.map((event) => [getEventKey(event), event]));
  for (const event of events) {
    if (event.type === "refund_reversal")
      eventsByKey.delete(getEventKey({ ...event, type: "refund" }));
  }
  return [...eventsByKey.values()].sort(compareEvents).reduce(applyEvent, INITIAL_SNAPSHOT);
}

export function getStateAt(
  { state, expiresAt }: Pick<MembershipSnapshot, "state" | "expiresAt">,
  time: number,
): MembershipState {
  return state !== "none" && time >= expiresAt ? "expired" : state;
}
