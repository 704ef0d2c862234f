import { PAID_PLANS, type PaidPlan, PLAN_TERMS } from "@dogear/contract";
import { Inject, Injectable } from "@nestjs/common";
import { compactVerify, decodeJwt, decodeProtectedHeader } from "jose";
import type { z } from "zod";
import { ApiError } from "../../common/api-error";
import { BillingSettings } from "../billing.settings";
import { assertReceipt, parseReceipt } from "../receipt-checks";
import {
  type AppStoreTransaction,
  notificationSchema,
  renewalInfoSchema,
  transactionSchema,
} from "./app-store-payloads";
import {
  APP_STORE_TRUST,
  type AppStoreTrust,
  type SigningKey,
  verifyCertificateChain,
} from "./certificate-chain";

export interface VerifiedTransaction extends AppStoreTransaction {
  plan: PaidPlan;
}

export interface VerifiedNotification {
  notificationType: string;
  signedDate: number;
  transaction: VerifiedTransaction;
  renewalInfo: z.infer<typeof renewalInfoSchema> | null;
}

@Injectable()
export class AppStoreVerifier {
  private latestChain?: { encodedChain: string; signingKey: SigningKey };

  constructor(
    @Inject(APP_STORE_TRUST) private readonly trust: AppStoreTrust,
    private readonly settings: BillingSettings,
  ) {}

  async verifyTransaction(jws: string): Promise<VerifiedTransaction> {
    const transaction = await this.verifySignedData(jws, transactionSchema);
    this.assertOwnApp(transaction);
    const { productId } = transaction;
    const plan = PAID_PLANS.find(
      (paidPlan) => PLAN_TERMS[paidPlan].appStoreProductId === productId,
    );
    assertReceipt(plan, `productId ${productId} is not a plan.`);
    return { ...transaction, plan };
  }

  /** Returns null for a notification that concerns no transaction, such as TEST. */
  async verifyNotification(jws: string): Promise<VerifiedNotification | null> {
    const { notificationType, signedDate, data } = await this.verifySignedData(
      jws,
      notificationSchema,
    );
    if (!data?.signedTransactionInfo) return null;
    this.assertOwnApp(data);
    const transaction = await this.verifyTransaction(data.signedTransactionInfo);
    const renewalInfo = data.signedRenewalInfo
      ? await this.verifySignedData(data.signedRenewalInfo, renewalInfoSchema)
      : null;
    return { notificationType, signedDate, transaction, renewalInfo };
  }

  private assertOwnApp({ bundleId, environment }: { bundleId: string; environment: string }): void {
    const { APP_STORE_BUNDLE_ID, APP_STORE_ENVIRONMENT } = this.settings;
    assertReceipt(bundleId === APP_STORE_BUNDLE_ID, `bundleId is not ${APP_STORE_BUNDLE_ID}.`);
    assertReceipt(
      environment === APP_STORE_ENVIRONMENT,
      `environment is not ${APP_STORE_ENVIRONMENT}.`,
    );
  }

  /** Validating a chain is slow, and consecutive receipts almost always have the same one. */
  private async getSigningKey(x5c: string[]): Promise<SigningKey> {
    const encodedChain = JSON.stringify(x5c);
    if (this.latestChain?.encodedChain !== encodedChain)
      this.latestChain = {
        encodedChain,
        signingKey: await verifyCertificateChain(x5c, this.trust),
      };
    return this.latestChain.signingKey;
  }

  private async verifySignedData<T extends { signedDate: number }>(
    jws: string,
    schema: z.ZodType<T>,
  ): Promise<T> {
    try {
      const payload = parseReceipt(schema, decodeJwt(jws));
      const { x5c = [] } = decodeProtectedHeader(jws);
      const { publicKey, validFrom, validTo } = await this.getSigningKey(x5c);
      assertReceipt(
        validFrom <= payload.signedDate && payload.signedDate <= validTo,
        "x5c is not valid at signedDate.",
      );
      await compactVerify(jws, publicKey, { algorithms: ["ES256"] });
      return payload;
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError("INVALID_RECEIPT", `The JWS is invalid: ${String(error)}.`);
    }
  }
}
