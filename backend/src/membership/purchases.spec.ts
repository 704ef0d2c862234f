import type { PaidPlan, PaymentSource } from "@dogear/contract";
import { TestAlipay } from "@dogear/dev-server/accounts/store/test-alipay";
import { days, hours } from "@nestjs/throttler";
import moment from "moment";
import supertest from "supertest";
import { type SignedInUser, signInUser } from "../../../test/support/test-accounts";
import { setUpTestServer } from "../../../test/support/test-server";
import { type AlipayParameters, parseTimestamp } from "./alipay/alipay-format";

const server = setUpTestServer();
let client: SignedInUser["client"];

beforeEach(async () => {
  ({ client } = await signInUser(server));
});

async function getAccount() {
  return (await client.get("/account").expect(200)).body;
}

function createOrder(plan: PaidPlan, source: PaymentSource) {
  return client.post("/membership/orders").send({ plan, source });
}

async function simulateEvent(event: string, plan?: PaidPlan) {
  return (await client.post("/dev/store").send({ event, plan }).expect(200)).body;
}

describe("in the test store", () => {
  test("a failed renewal gives grace for three days and then expires", async () => {
    await simulateEvent("purchase", "monthly_auto");
    await simulateEvent("failed_renewal");
    server.clock.advanceTime(days(3) - hours(1));
    expect((await getAccount()).membership.state).toBe("grace");
    server.clock.advanceTime(hours(1));
    expect((await getAccount()).membership.state).toBe("expired");
  });

  test("a renewal ends the grace period", async () => {
    await simulateEvent("purchase", "monthly_auto");
    await simulateEvent("failed_renewal");
    expect(await simulateEvent("renewal")).toMatchObject({ state: "active", willRenew: true });
  });

  test("canceling the renewal keeps the paid time", async () => {
    const membership = await simulateEvent("purchase", "monthly_auto");
    expect(await simulateEvent("canceled_renewal")).toEqual({ ...membership, willRenew: false });
  });

  test("racing purchases each add their period", async () => {
    const expected = moment.utc((await getAccount()).membership.expiresAt);
    await Promise.all([1, 2, 3].map(() => simulateEvent("purchase", "month")));
    expected.add(1, "month").add(1, "month").add(1, "month");
    expect((await getAccount()).membership.expiresAt).toBe(expected.toISOString());
  });

  test("a restore resumes the paid time that a refund suspended", async () => {
    await simulateEvent("purchase", "quarter");
    await simulateEvent("purchase", "month");
    expect(await simulateEvent("refund")).toMatchObject({
      state: "expired",
      hasRestorableTime: true,
    });
    const { body } = await client.post("/membership/restore").send({});
    expect(body).toMatchObject({ state: "active", plan: "quarter", hasRestorableTime: false });
  });
});

describe("a pending order", () => {
  test("blocks another order, even in racing requests", async () => {
    const responses = await Promise.all([1, 2, 3].map(() => createOrder("month", "appstore")));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  test.each(["appstore", "alipay"] as const)("of %s is settled by a restore", async (source) => {
    const { order, checkout } = (await createOrder("month", source)).body;
    await client
      .post("/dev/store/checkout")
      .send({ plan: "month", checkout, isConfirmationLost: true });
    expect(await getAccount()).toMatchObject({
      pendingOrder: order,
      membership: { state: "trial" },
    });
    await client.post("/membership/restore").send((await client.post("/dev/store/restore")).body);
    expect(await getAccount()).toMatchObject({
      pendingOrder: null,
      membership: { state: "active", source },
    });
  });

  test("cannot be canceled by another user", async () => {
    const { order } = (await createOrder("month", "appstore")).body;
    await (await signInUser(server)).client.delete(`/membership/orders/${order.id}`);
    expect((await getAccount()).pendingOrder).toEqual(order);
  });
});

describe("an Alipay notification", () => {
  let alipay: TestAlipay;
  let trade: AlipayParameters;

  beforeEach(async () => {
    alipay = server.app.get(TestAlipay);
    const { checkout } = (await createOrder("quarter", "alipay")).body;
    trade = alipay.payOrder(checkout.orderString, server.clock.now().getTime());
  });

  function postForm(form: AlipayParameters) {
    return supertest(server.url).post("/notifications/alipay").type("form").send(form);
  }

  test("is credited once, however often it arrives", async () => {
    await postForm(alipay.signNotification(trade)).expect(200, "success");
    const { membership } = await getAccount();
    await postForm(alipay.signNotification({ ...trade, trade_status: "TRADE_FINISHED" })).expect(
      200,
    );
    expect(membership).toMatchObject({ state: "active", plan: "quarter", source: "alipay" });
    expect((await getAccount()).membership).toEqual(membership);
  });

  test("is credited after its order was canceled", async () => {
    await client.delete(`/membership/orders/${trade.out_trade_no}`).expect(204);
    await postForm(alipay.signNotification(trade));
    expect((await getAccount()).membership.state).toBe("active");
  });

  test("of a refund prevails over a payment notification that arrives later", async () => {
    const refund = {
      ...trade,
      trade_status: "TRADE_CLOSED",
      gmt_refund: `${trade.gmt_payment}.102`,
    };
    await postForm(alipay.signNotification(refund)).expect(200);
    await postForm(alipay.signNotification(trade)).expect(200);
    expect((await getAccount()).membership.state).toBe("expired");
  });

  test("of an unpaid, closed trade cancels the order", async () => {
    const { gmt_payment, ...unpaidTrade } = trade;
    await postForm(alipay.signNotification({ ...unpaidTrade, trade_status: "TRADE_CLOSED" }));
    expect(await getAccount()).toMatchObject({
      pendingOrder: null,
      membership: { state: "trial" },
    });
  });

  test.each(["app_id", "seller_id", "out_trade_no", "total_amount"])(
    "is refused with another %s",
    async (field) => {
      const response = await postForm(alipay.signNotification({ ...trade, [field]: "1" }));
      expect(response.body).toMatchObject({
        code: "INVALID_RECEIPT",
        message: expect.stringContaining(field),
      });
    },
  );

  test("is refused when a field changed after signing", async () => {
    const form = alipay.signNotification({ ...trade, trade_status: "WAIT_BUYER_PAY" });
    expect((await postForm({ ...form, trade_status: "TRADE_SUCCESS" })).body.code).toBe(
      "INVALID_RECEIPT",
    );
  });

  test("has timestamps in Beijing time", () => {
    expect(parseTimestamp("2027-01-01 08:00:00")).toBe(Date.parse("2027-01-01T00:00:00Z"));
  });
});
