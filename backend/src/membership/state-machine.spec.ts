import { isMemberState, PAID_PLANS, type PaidPlan, PLAN_TERMS } from "@dogear/contract";
import { days } from "@nestjs/throttler";
import fc from "fast-check";
import { sumDurations } from "./credits";
import type { EventOfType, MembershipEvent } from "./membership-event";
import { getStateAt, replayEvents } from "./state-machine";

fc.configureGlobal({ seed: 4, numRuns: 200 });

const trial: MembershipEvent = { type: "trial", occurredAt: Date.parse("2027-01-01") };

function createPayment(plan: PaidPlan, date: string): EventOfType<"payment"> {
  const transactionId = `${plan}:${date}`;
  const originalTxId = plan === "monthly_auto" ? "subscription" : transactionId;
  const payment = { transactionId, originalTxId, plan, source: "appstore" } as const;
  return { type: "payment", occurredAt: Date.parse(date), payment };
}

function createFollowUp(
  type: "renewal_failure" | "refund" | "refund_reversal",
  { payment }: EventOfType<"payment">,
  date: string | number,
): MembershipEvent {
  return { type, payment, occurredAt: new Date(date).getTime() };
}

function summarizeEvents(...events: MembershipEvent[]) {
  const { state, plan, expiresAt } = replayEvents([trial, ...events]);
  return `${state} ${plan} ${new Date(expiresAt).toISOString().slice(0, 10)}`;
}

describe("payments", () => {
  test("the trial lasts seven days", () => {
    expect(summarizeEvents()).toBe("trial trial 2027-01-08");
  });

  test.each([
    ["month", "2027-01-02", "2027-02-08"],
    ["month", "2027-01-31", "2027-02-28"],
    ["month", "2028-01-31", "2028-02-29"],
    ["quarter", "2027-11-30", "2028-02-29"],
  ] as const)("a %s paid on %s ends on %s", (plan, date, expected) => {
    expect(summarizeEvents(createPayment(plan, date))).toBe(`active ${plan} ${expected}`);
  });

  test("a subscription lasts until the store's renewal date", () => {
    const storeExpiresAt = Date.parse("2027-03-31");
    const renewal = { ...createPayment("monthly_auto", "2027-02-28"), storeExpiresAt };
    expect(summarizeEvents(renewal)).toBe("active monthly_auto 2027-03-31");
  });
});

describe("a failed renewal", () => {
  const subscription = createPayment("monthly_auto", "2027-04-10");
  const failure = createFollowUp("renewal_failure", subscription, "2027-05-10");

  test("starts three days of grace", () => {
    expect(summarizeEvents(subscription, failure)).toBe("grace monthly_auto 2027-05-13");
  });

  test.each(["2027-05-10", "2027-05-12"])("is superseded by a renewal dated %s", (date) => {
    const summary = summarizeEvents(subscription, failure, createPayment("monthly_auto", date));
    expect(summary).toBe(`active monthly_auto ${date.replace("-05-", "-06-")}`);
  });

  test("leaves prepaid time in full", () => {
    const quarter = createPayment("quarter", "2027-02-01");
    expect(summarizeEvents(quarter, subscription, failure)).toBe("active quarter 2027-06-01");
  });

  test("does not revive a refunded subscription", () => {
    const refund = createFollowUp("refund", subscription, "2027-04-20");
    expect(summarizeEvents(subscription, refund, failure)).toBe("expired monthly_auto 2027-04-20");
  });
});

describe("a refund", () => {
  const quarter = createPayment("quarter", "2027-02-01");
  const month = createPayment("month", "2027-02-02");
  const refund = createFollowUp("refund", month, "2027-02-03");
  const restore: MembershipEvent = { type: "restore", occurredAt: Date.parse("2027-02-13") };

  test("expires the membership", () => {
    expect(summarizeEvents(quarter, month, refund)).toBe("expired month 2027-02-03");
  });

  test("suspends other paid time until it is restored", () => {
    expect(summarizeEvents(quarter, month, refund, restore)).toBe("active quarter 2027-05-11");
  });

  test("is not undone by a restore", () => {
    expect(summarizeEvents(month, refund, restore)).toBe("expired month 2027-02-03");
  });

  test("is undone by its reversal", () => {
    const reversal = createFollowUp("refund_reversal", month, "2027-02-05");
    expect(summarizeEvents(month, refund, reversal)).toBe("active month 2027-03-02");
  });
});

describe("for any history", () => {
  const dateArbitrary = fc
    .integer({ min: 0, max: 400 })
    .map((dayIndex) => new Date(trial.occurredAt + days(dayIndex)).toISOString());
  const paymentsArbitrary = fc.uniqueArray(
    fc
      .tuple(fc.constantFrom(...PAID_PLANS), dateArbitrary)
      .map((values) => createPayment(...values)),
    { minLength: 1, maxLength: 6, selector: ({ payment }) => payment.transactionId },
  );
  const historyArbitrary = paymentsArbitrary.chain((payments) => {
    const followUps = payments.flatMap((event): MembershipEvent[] => [
      createFollowUp("renewal_failure", event, event.occurredAt + days(30)),
      createFollowUp("refund", event, event.occurredAt + days(10)),
      createFollowUp("refund_reversal", event, event.occurredAt + days(15)),
      {
        type: "renewal_status",
        willRenew: event.payment.plan === "monthly_auto",
        occurredAt: event.occurredAt,
      },
      { type: "restore", occurredAt: event.occurredAt + days(20) },
    ]);
    return fc.subarray(followUps).map((events) => [trial, ...payments, ...events]);
  });

  test("reordered and repeated events give the same result", () => {
    const deliveriesArbitrary = historyArbitrary.chain((events) =>
      fc.tuple(
        fc.constant(events),
        fc.shuffledSubarray([...events, ...events], { minLength: events.length * 2 }),
      ),
    );
    fc.assert(
      fc.property(deliveriesArbitrary, ([events, deliveries]) => {
        expect(replayEvents(deliveries)).toEqual(replayEvents(events));
      }),
    );
  });

  test("every payment adds at least 28 days for each of its months", () => {
    fc.assert(
      fc.property(historyArbitrary, fc.constantFrom("month", "quarter"), (events, plan) => {
        const paidAt = Math.max(...events.map(({ occurredAt }) => occurredAt)) + 1;
        const payment = createPayment(plan, new Date(paidAt).toISOString());
        const startsAt = Math.max(paidAt, replayEvents(events).expiresAt);
        const addedMs = replayEvents([...events, payment]).expiresAt - startsAt;
        expect(addedMs).toBeGreaterThanOrEqual(days(28) * PLAN_TERMS[plan].monthCount);
      }),
    );
  });

  test("unused paid time never exceeds what was paid for", () => {
    fc.assert(
      fc.property(historyArbitrary, (events) => {
        const { credits, suspendedCredits } = replayEvents(events);
        for (const { payment } of events.filter((event) => event.type === "payment")) {
          const ownCredits = [...credits, ...suspendedCredits].filter(
            (credit) => credit.payment === payment,
          );
          expect(sumDurations(ownCredits)).toBeLessThanOrEqual(
            days(31) * PLAN_TERMS[payment.plan].monthCount,
          );
        }
      }),
    );
  });

  test("the membership ends at expiresAt without a further event", () => {
    fc.assert(
      fc.property(historyArbitrary, (events) => {
        const snapshot = replayEvents(events);
        expect(getStateAt(snapshot, snapshot.expiresAt - 1)).toBe(snapshot.state);
        expect(isMemberState(getStateAt(snapshot, snapshot.expiresAt))).toBe(false);
      }),
    );
  });
});
