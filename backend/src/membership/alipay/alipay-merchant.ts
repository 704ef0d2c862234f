import { Injectable } from "@nestjs/common";
import { createPrivateKey, createPublicKey, type KeyObject } from "node:crypto";
import { z } from "zod";
import { ApiError } from "../../common/api-error";
import { BillingSettings } from "../billing.settings";
import type { OrderRow } from "../membership.schema";
import { assertReceipt, parseReceipt } from "../receipt-checks";
import {
  formatAmount,
  formatTimestamp,
  hasValidSignature,
  parseTimestamp,
  signParameters,
} from "./alipay-format";

const ORDER_SUBJECT = "折角会员";

const signedFormSchema = z
  .object({ sign: z.string(), sign_type: z.literal("RSA2") })
  .catchall(z.string());
const timestampSchema = z.string().transform(parseTimestamp).pipe(z.number());
const tradeSchema = z.object({
  app_id: z.string(),
  seller_id: z.string(),
  out_trade_no: z.string(),
  trade_no: z.string(),
  trade_status: z.enum(["WAIT_BUYER_PAY", "TRADE_SUCCESS", "TRADE_FINISHED", "TRADE_CLOSED"]),
  total_amount: z.string(),
  gmt_payment: timestampSchema.optional(),
  gmt_refund: timestampSchema.optional(),
});
export type AlipayTrade = z.infer<typeof tradeSchema>;

interface Credentials {
  appId: string;
  appPrivateKey: KeyObject;
  alipayPublicKey: KeyObject;
}

function parseCredentials(settings: BillingSettings): Credentials | null {
  if (!settings.ALIPAY_APP_ID) return null;
  const der = { format: "der", encoding: "base64" } as const;
  try {
    return {
      appId: settings.ALIPAY_APP_ID,
      appPrivateKey: createPrivateKey({
        ...der,
        type: "pkcs8",
        key: settings.ALIPAY_APP_PRIVATE_KEY,
      }),
      alipayPublicKey: createPublicKey({ ...der, type: "spki", key: settings.ALIPAY_PUBLIC_KEY }),
    };
  } catch (cause) {
    throw new Error("ALIPAY_APP_PRIVATE_KEY must be PKCS #8, and ALIPAY_PUBLIC_KEY SPKI.", {
      cause,
    });
  }
}

/** Signs orders for Alipay and verifies its notifications. */
@Injectable()
export class AlipayMerchant {
  private readonly credentials: Credentials | null;

  constructor(private readonly settings: BillingSettings) {
    this.credentials = parseCredentials(settings);
  }

  isAvailable(): boolean {
    return this.credentials !== null;
  }

  /** Returns the `alipay.trade.app.pay` request that the phone passes to the Alipay app. */
  createOrderString(order: OrderRow): string {
    const { appId, appPrivateKey } = this.getCredentials();
    const parameters = {
      app_id: appId,
      method: "alipay.trade.app.pay",
      format: "json",
      charset: "utf-8",
      sign_type: "RSA2",
      timestamp: formatTimestamp(order.createdAt.getTime()),
      version: "1.0",
      notify_url: this.settings.ALIPAY_NOTIFY_URL,
      biz_content: JSON.stringify({
        out_trade_no: order.id,
        total_amount: formatAmount(order.priceFen),
        subject: ORDER_SUBJECT,
        product_code: "QUICK_MSECURITY_PAY",
        timeout_express: "30m",
      }),
    };
    const sign = signParameters(parameters, appPrivateKey);
    return new URLSearchParams({ ...parameters, sign }).toString();
  }

  verifyNotification(form: unknown): AlipayTrade {
    const { appId, alipayPublicKey } = this.getCredentials();
    const { sign, sign_type, ...parameters } = parseReceipt(signedFormSchema, form);
    assertReceipt(hasValidSignature(parameters, sign, alipayPublicKey), "sign is not Alipay's.");
    const trade = parseReceipt(tradeSchema, parameters);
    assertReceipt(trade.app_id === appId, "app_id is not ALIPAY_APP_ID.");
    assertReceipt(
      trade.seller_id === this.settings.ALIPAY_SELLER_ID,
      "seller_id is not ALIPAY_SELLER_ID.",
    );
    return trade;
  }

  private getCredentials(): Credentials {
    if (!this.credentials) throw new ApiError("BILLING_UNAVAILABLE", "ALIPAY_APP_ID is not set.");
    return this.credentials;
  }
}
