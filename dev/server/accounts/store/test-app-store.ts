import type { AppStoreTransaction } from "@dogear/backend/membership/app-store/app-store-payloads";
import { type PaidPlan, PLAN_TERMS } from "@dogear/contract";
import { type JWTPayload, SignJWT } from "jose";
import moment from "moment";
import { randomInt, randomUUID } from "node:crypto";
import { type CertificateChain, createCertificateChain } from "./test-certificates";

export const TEST_APP = { bundleId: "app.dogear.mobile", environment: "Sandbox" };

export function createTransaction(
  userId: string,
  plan: PaidPlan,
  purchaseDate: number,
): AppStoreTransaction {
  const transactionId = String(2e15 + randomInt(1e14));
  const expiresDate = moment.utc(purchaseDate).add(1, "month").valueOf();
  return {
    ...TEST_APP,
    transactionId,
    originalTransactionId: transactionId,
    productId: PLAN_TERMS[plan].appStoreProductId,
    appAccountToken: userId,
    transactionReason: "PURCHASE",
    purchaseDate,
    expiresDate: plan === "monthly_auto" ? expiresDate : undefined,
    signedDate: purchaseDate,
  };
}

/** Signs transactions and version 2 notifications as the App Store does, with dev keys. */
export class TestAppStore {
  constructor(private chain?: Promise<CertificateChain>) {}

  /** Generated at first use, since most test servers never need it. */
  getChain(): Promise<CertificateChain> {
    return (this.chain ??= createCertificateChain());
  }

  async isTrustedRoot(fingerprint: string): Promise<boolean> {
    const [, , root] = await this.getChain();
    return fingerprint === root.certificate.fingerprint256;
  }

  async signPayload(payload: JWTPayload): Promise<string> {
    const chain = await this.getChain();
    const x5c = chain.map(({ certificate }) => certificate.raw.toString("base64"));
    return new SignJWT(payload).setProtectedHeader({ alg: "ES256", x5c }).sign(chain[0].privateKey);
  }

  async signNotification(
    notificationType: string,
    transaction: AppStoreTransaction,
    { willRenew } = { willRenew: true },
  ): Promise<string> {
    const { originalTransactionId, productId, environment, signedDate, expiresDate } = transaction;
    const autoRenewStatus = Number(willRenew);
    const renewalInfo = {
      originalTransactionId,
      productId,
      environment,
      signedDate,
      autoRenewStatus,
    };
    const data = {
      ...TEST_APP,
      signedTransactionInfo: await this.signPayload(transaction),
      signedRenewalInfo: expiresDate ? await this.signPayload(renewalInfo) : undefined,
    };
    const notificationUUID = randomUUID();
    return this.signPayload({
      notificationType,
      notificationUUID,
      version: "2.0",
      signedDate,
      data,
    });
  }
}
