import { ApiError } from "@dogear/backend/common/api-error";
import type { Environment } from "@dogear/backend/common/settings";
import {
  type AlipayParameters,
  formatTimestamp,
  hasValidSignature,
  signParameters,
} from "@dogear/backend/membership/alipay/alipay-format";
import { generateKeyPairSync, randomBytes, randomInt } from "node:crypto";

const MERCHANT = { app_id: "9021000000000001", seller_id: "2088000000000001" };

/** Half of RSA2's key length, because every test server generates two keys at start. */
const KEY_OPTIONS = { modulusLength: 1_024 };

/** Checks orders and signs notifications as Alipay does, with dev keys. */
export class TestAlipay {
  private readonly alipayKeys = generateKeyPairSync("rsa", KEY_OPTIONS);
  private readonly appKeys = generateKeyPairSync("rsa", KEY_OPTIONS);

  getEnvironment(): Environment {
    const publicKey = this.alipayKeys.publicKey.export({ format: "der", type: "spki" });
    const privateKey = this.appKeys.privateKey.export({ format: "der", type: "pkcs8" });
    return {
      ALIPAY_APP_ID: MERCHANT.app_id,
      ALIPAY_SELLER_ID: MERCHANT.seller_id,
      ALIPAY_PUBLIC_KEY: publicKey.toString("base64"),
      ALIPAY_APP_PRIVATE_KEY: privateKey.toString("base64"),
      ALIPAY_NOTIFY_URL: "http://localhost/notifications/alipay",
    };
  }

  /** Returns the parameters of the paid trade. */
  payOrder(orderString: string, paidAt: number): AlipayParameters {
    const { sign = "", ...request } = Object.fromEntries(new URLSearchParams(orderString));
    if (!hasValidSignature(request, sign, this.appKeys.publicKey))
      throw new ApiError("INVALID_REQUEST", "orderString is not signed with the app's key.");
    const { out_trade_no, total_amount, subject }: AlipayParameters = JSON.parse(
      request.biz_content,
    );
    return {
      out_trade_no,
      total_amount,
      subject,
      trade_no: `${paidAt}${randomInt(1e14)}`,
      trade_status: "TRADE_SUCCESS",
      gmt_payment: formatTimestamp(paidAt),
      notify_time: formatTimestamp(paidAt),
    };
  }

  signNotification(trade: AlipayParameters): AlipayParameters {
    const parameters = {
      ...MERCHANT,
      notify_id: randomBytes(16).toString("hex"),
      notify_type: "trade_status_sync",
      charset: "utf-8",
      version: "1.0",
      ...trade,
    };
    const sign = signParameters(parameters, this.alipayKeys.privateKey);
    return { ...parameters, sign_type: "RSA2", sign };
  }
}
