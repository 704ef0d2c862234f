import {
  CODE_RESEND_INTERVAL_SECONDS,
  type PhoneCodeResponse,
  SIGN_IN_CODE_LENGTH,
} from "@dogear/contract";
import { normalizePhoneNumber } from "@dogear/contract/phone";
import { Inject, Injectable } from "@nestjs/common";
import { minutes } from "@nestjs/throttler";
import { eq } from "drizzle-orm";
import { createHmac, randomInt } from "node:crypto";
import { ApiError } from "../../common/api-error";
import { Clock } from "../../common/clock";
import { DatabaseService } from "../../database/database.service";
import { phoneCodes } from "../auth.schema";
import { AuthSettings } from "../auth.settings";
import { selectLatestCode, SmsLimitService } from "./sms-limit.service";
import { SMS_SERVICE, type SmsService } from "./sms-service";

const CODE_LIFETIME_MS = minutes(5);
const MAX_ATTEMPT_COUNT = 5;

export interface CodeRequester {
  address: string;
  deviceId?: string;
}

function parsePhoneNumber(phone: string): string {
  const phoneNumber = normalizePhoneNumber(phone);
  if (!phoneNumber) throw new ApiError("INVALID_PHONE", "phone is not a valid mobile number.");
  return phoneNumber;
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

@Injectable()
export class PhoneCodeService {
  constructor(
    @Inject(SMS_SERVICE) private readonly smsService: SmsService | null,
    private readonly smsLimitService: SmsLimitService,
    private readonly database: DatabaseService,
    private readonly settings: AuthSettings,
    private readonly clock: Clock,
  ) {}

  isAvailable(): boolean {
    return this.smsService !== null;
  }

  /** Sends a code that replaces any earlier code for `phone`. */
  async sendCode(phone: string, requester: CodeRequester): Promise<PhoneCodeResponse> {
    if (!this.smsService) throw new ApiError("SMS_UNAVAILABLE", "No SmsService is configured.");
    const phoneNumber = parsePhoneNumber(phone);
    const code = generateCode();
    const codeId = await this.smsLimitService.reserveCode({
      phoneHash: this.hashValues("phone", phoneNumber),
      deviceHash: this.hashValues("device", requester.deviceId ?? phoneNumber),
      addressHash: this.hashValues("address", requester.address),
      codeHash: this.hashValues("code", phoneNumber, code),
    });
    try {
      await this.smsService.sendSignInCode(phoneNumber, code);
    } catch (cause) {
      await this.database.db.delete(phoneCodes).where(eq(phoneCodes.id, codeId));
      throw new ApiError("SMS_UNAVAILABLE", "SmsService did not send the code.", {}, { cause });
    }
    return { resendAfterSeconds: CODE_RESEND_INTERVAL_SECONDS };
  }

  /** Consumes `code` and returns the verified number in E.164 form. */
  async verifyCode(phone: string, code: string): Promise<string> {
    const phoneNumber = parsePhoneNumber(phone);
    const digits = code.normalize("NFKC").replace(/[\s-]/g, "");
    const { isUsed, attemptCount } = await this.recordAttempt(phoneNumber, digits);
    if (isUsed) return phoneNumber;
    throw new ApiError("CODE_INCORRECT", "code does not match the latest code for phone.", {
      remainingAttempts: MAX_ATTEMPT_COUNT - attemptCount,
    });
  }

  private recordAttempt(phoneNumber: string, code: string) {
    const phoneHash = this.hashValues("phone", phoneNumber);
    const issuedAfter = new Date(this.clock.now().getTime() - CODE_LIFETIME_MS);
    return this.database.db.transaction(async (transaction) => {
      const [row] = await selectLatestCode(transaction, "phoneHash", phoneHash).for("update");
      if (!row || row.isUsed || row.createdAt <= issuedAfter)
        throw new ApiError("CODE_EXPIRED", "phone has no unused, unexpired code.");
      if (row.attemptCount >= MAX_ATTEMPT_COUNT)
        throw new ApiError(
          "CODE_ATTEMPTS_EXCEEDED",
          `A code allows ${MAX_ATTEMPT_COUNT} attempts.`,
        );
      const attempt = {
        attemptCount: row.attemptCount + 1,
        isUsed: row.codeHash === this.hashValues("code", phoneNumber, code),
      };
      await transaction.update(phoneCodes).set(attempt).where(eq(phoneCodes.id, row.id));
      return attempt;
    });
  }

  /** Keyed, because an unkeyed hash of a six-digit code is reversed by trying every code. */
  private hashValues(...values: string[]): string {
    return createHmac("sha256", this.settings.AUTH_SECRET)
      .update(values.join(":"))
      .digest("base64url");
  }
}
