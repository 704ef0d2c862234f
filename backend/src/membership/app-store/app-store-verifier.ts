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
import { APP_STORE_TRUST, type AppStoreTrust, verifyCertificateChain } from "./certificate-chain";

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

  private async verifySignedData<T extends { signedDate: number }>(
    jws: string,
    schema: z.ZodType<T>,
  ): Promise<T> {
    try {
      const payload = parseReceipt(schema, decodeJwt(jws));
      const { x5c = [] } = decodeProtectedHeader(jws);
      const key = await verifyCertificateChain(x5c, this.trust, payload.signedDate);
      await compactVerify(jws, key, { algorithms: ["ES256"] });
      return payload;
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError("INVALID_RECEIPT", `The JWS is invalid: ${String(error)}.`);
    }
  }
}
