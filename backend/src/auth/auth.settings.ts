import {
  IsInt,
  IsOptional,
  IsString,
  Length,
  Min,
  MinLength,
  ValidateBy,
  ValidateIf,
} from "class-validator";
import { parseApplePrivateKey } from "./apple/apple-private-key";

function RequiredWithApple(): PropertyDecorator {
  return ValidateIf((settings: AuthSettings) => settings.APPLE_CLIENT_IDS !== undefined);
}

function IsApplePrivateKey(): PropertyDecorator {
  return ValidateBy({
    name: "isApplePrivateKey",
    validator: {
      validate: (value?: string) => parseApplePrivateKey(value) !== null,
      defaultMessage: () => "$property must be a P-256 key as base64 of PKCS #8 DER",
    },
  });
}

export class AuthSettings {
  /** Keys session tokens, code hashes and stored Apple tokens. Changing it ends all sessions. */
  @MinLength(32, { message: "AUTH_SECRET must be a random string of at least 32 characters" })
  AUTH_SECRET!: string;

  /** Comma-separated audiences of identity tokens. A provider without any is not offered. */
  @IsOptional()
  @IsString()
  APPLE_CLIENT_IDS?: string;

  @RequiredWithApple()
  @Length(10, 10, { message: "APPLE_TEAM_ID must have 10 characters" })
  APPLE_TEAM_ID?: string;

  @RequiredWithApple()
  @Length(10, 10, { message: "APPLE_KEY_ID must have 10 characters" })
  APPLE_KEY_ID?: string;

  /** The Sign in with Apple key: its `.p8` file without the first and last lines. */
  @RequiredWithApple()
  @IsApplePrivateKey()
  APPLE_PRIVATE_KEY?: string;

  @IsOptional()
  @IsString()
  GOOGLE_CLIENT_IDS?: string;

  /** Sign-in codes that one IP address can request in 24 hours. */
  @IsInt()
  @Min(1)
  SMS_LIMIT_PER_ADDRESS: number = 5_000;
}
