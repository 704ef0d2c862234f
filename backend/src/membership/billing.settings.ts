import { IsBase64, IsIn, IsOptional, IsString, IsUrl, ValidateIf } from "class-validator";

function RequiredWithAlipay(): PropertyDecorator {
  return ValidateIf((settings: BillingSettings) => settings.ALIPAY_APP_ID !== undefined);
}

export class BillingSettings {
  @IsString()
  APP_STORE_BUNDLE_ID: string = "app.dogear.mobile";

  @IsIn(["Production", "Sandbox"])
  APP_STORE_ENVIRONMENT: string = "Production";

  /** Without it, Alipay is not offered. */
  @IsOptional()
  @IsString()
  ALIPAY_APP_ID?: string;

  @RequiredWithAlipay()
  @IsString()
  ALIPAY_SELLER_ID!: string;

  /** Alipay's public key: base64 of SPKI DER, as its console shows it. */
  @RequiredWithAlipay()
  @IsBase64()
  ALIPAY_PUBLIC_KEY!: string;

  /** The app's private key: base64 of PKCS #8 DER. */
  @RequiredWithAlipay()
  @IsBase64()
  ALIPAY_APP_PRIVATE_KEY!: string;

  /** The public URL of `POST /notifications/alipay`. */
  @RequiredWithAlipay()
  @IsUrl({ require_protocol: true, require_tld: false })
  ALIPAY_NOTIFY_URL!: string;
}
