import type { PaidPlan } from "@dogear/contract";
import { createTransaction, TestAppStore } from "@dogear/dev-server/accounts/store/test-app-store";
import {
  type CertificateChain,
  createCertificateChain,
  createCertifiedKey,
} from "@dogear/dev-server/accounts/store/test-certificates";
import { randomUUID } from "node:crypto";
import supertest from "supertest";
import { type SignedInUser, signInUser } from "../../../../test/support/test-accounts";
import { setUpTestServer } from "../../../../test/support/test-server";
import { BillingSettings } from "../billing.settings";
import { AppStoreVerifier } from "./app-store-verifier";
import { appleRootTrust, RECEIPT_SIGNER_OID } from "./certificate-chain";

const server = setUpTestServer();
let store: TestAppStore;
let buyer: SignedInUser;

beforeEach(async () => {
  store = server.app.get(TestAppStore);
  buyer = await signInUser(server);
});

function createPurchase(plan: PaidPlan = "month") {
  return createTransaction(buyer.user.id, plan, server.clock.now().getTime());
}

function submitReceipt(signedTransaction: string, client = buyer.client) {
  return client.post("/membership/receipts").send({ signedTransactions: [signedTransaction] });
}

function postNotification(signedPayload: string) {
  return supertest(server.url).post("/notifications/appstore").send({ signedPayload });
}

async function getMembership() {
  return (await buyer.client.get("/account")).body.membership;
}

describe("a signed transaction", () => {
  test("activates its plan once, however often it is submitted", async () => {
    const receipt = await store.signPayload(createPurchase("quarter"));
    const responses = await Promise.all([1, 2, 3].map(() => submitReceipt(receipt)));
    expect(responses[0].body).toMatchObject({
      state: "active",
      plan: "quarter",
      source: "appstore",
    });
    expect(new Set(responses.map(({ body }) => body.expiresAt)).size).toBe(1);
  });

  test("serves only the account that bought it", async () => {
    const { client } = await signInUser(server);
    const response = await submitReceipt(await store.signPayload(createPurchase()), client);
    expect(response.body.code).toBe("RECEIPT_ALREADY_USED");
    expect((await client.get("/account")).body.membership.state).toBe("trial");
  });

  test("of a sibling does not block a restore", async () => {
    const transactions = [
      { ...createPurchase("quarter"), appAccountToken: randomUUID() },
      createPurchase("month"),
    ];
    const signedTransactions = await Promise.all(
      transactions.map((payload) => store.signPayload(payload)),
    );
    const response = await buyer.client.post("/membership/restore").send({ signedTransactions });
    expect(response.body).toMatchObject({ state: "active", plan: "month" });
  });

  test.each([
    ["bundleId", "app.other"],
    ["environment", "Production"],
    ["productId", "app.dogear.lifetime"],
    ["signedDate", Date.parse("2019-01-01")],
    ["purchaseDate", "yesterday"],
  ])("is refused when %s is %s", async (field, value) => {
    const response = await submitReceipt(
      await store.signPayload({ ...createPurchase(), [field]: value }),
    );
    expect(response.body).toMatchObject({
      code: "INVALID_RECEIPT",
      message: expect.stringContaining(field),
    });
  });

  test("is refused when its payload is replaced", async () => {
    const [header, , signature] = (await store.signPayload(createPurchase("month"))).split(".");
    const [, payload] = (await store.signPayload(createPurchase("quarter"))).split(".");
    expect((await submitReceipt(`${header}.${payload}.${signature}`)).body.code).toBe(
      "INVALID_RECEIPT",
    );
  });

  test("of the test store is refused under Apple's root", async () => {
    const verifier = new AppStoreVerifier(appleRootTrust, server.app.get(BillingSettings));
    const receipt = await store.signPayload(createPurchase());
    await expect(verifier.verifyTransaction(receipt)).rejects.toThrow("untrusted root");
  });
});

describe("a certificate chain is refused", () => {
  async function getRefusalMessage(chain: CertificateChain) {
    const receipt = await new TestAppStore(Promise.resolve(chain)).signPayload(createPurchase());
    return (await submitReceipt(receipt).expect(400)).body.message;
  }

  test("with another root", async () => {
    expect(await getRefusalMessage(await createCertificateChain())).toContain("untrusted root");
  });

  test("when the trusted root did not issue it", async () => {
    const [signer, intermediate] = await createCertificateChain();
    const [, , root] = await store.getChain();
    expect(await getRefusalMessage([signer, intermediate, root])).toContain("not issued");
  });

  test("when the signer lacks the App Store extension", async () => {
    const [, issuer, root] = await store.getChain();
    const signer = await createCertifiedKey({ name: "CN=Developer", isAuthority: false, issuer });
    expect(await getRefusalMessage([signer, issuer, root])).toContain("extensions");
  });

  test("when the intermediate lacks the App Store extension", async () => {
    const [, , root] = await store.getChain();
    const issuer = await createCertifiedKey({ name: "CN=Other", isAuthority: true, issuer: root });
    const signer = await createCertifiedKey({
      name: "CN=Signer",
      isAuthority: false,
      issuer,
      markerOid: RECEIPT_SIGNER_OID,
    });
    expect(await getRefusalMessage([signer, issuer, root])).toContain("extensions");
  });
});

describe("a notification", () => {
  test("of a refund prevails over a purchase notification that arrives later", async () => {
    const purchase = createPurchase();
    const refund = { ...purchase, revocationDate: purchase.purchaseDate + 1 };
    await postNotification(await store.signNotification("REFUND", refund)).expect(200);
    await postNotification(await store.signNotification("ONE_TIME_CHARGE", purchase)).expect(200);
    expect((await getMembership()).state).toBe("expired");
  });

  test("adds nothing to the receipt that the app already submitted", async () => {
    const purchase = createPurchase("monthly_auto");
    const { body: expected } = await submitReceipt(await store.signPayload(purchase));
    await postNotification(await store.signNotification("SUBSCRIBED", purchase)).expect(200);
    expect(await getMembership()).toEqual(expected);
  });

  test("from another signer is refused", async () => {
    await postNotification(
      await new TestAppStore().signNotification("ONE_TIME_CHARGE", createPurchase()),
    ).expect(400);
    expect((await getMembership()).state).toBe("trial");
  });

  test("for a deleted account is acknowledged", async () => {
    const purchase = { ...createPurchase("monthly_auto"), appAccountToken: randomUUID() };
    const response = await postNotification(await store.signNotification("DID_RENEW", purchase));
    expect(response.status).toBe(200);
  });
});
