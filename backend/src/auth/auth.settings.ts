import { IsInt, IsOptional, IsString, Min, MinLength } from "class-validator";

export class AuthSettings {
  /** Signs session tokens and keys the hashes of sign-in codes. Changing it ends all sessions. */
  @MinLength(32, { message: "AUTH_SECRET must be a random string of at least 32 characters" })
  AUTH_SECRET!: string;

  /** Comma-separated audiences of identity tokens. A provider without any is not offered. */
  @IsOptional()
  @IsString()
  APPLE_CLIENT_IDS?: string;

  @IsOptional()
  @IsString()
  GOOGLE_CLIENT_IDS?: string;

  /** Sign-in codes that one IP address can request in 24 hours. */
  @IsInt()
  @Min(1)
  SMS_LIMIT_PER_ADDRESS: number = 5_000;
}
