import type { SmsService } from "@dogear/backend/auth/phone/sms-service";
import { ApiError } from "@dogear/backend/common/api-error";
import { Access } from "@dogear/backend/common/caller";
import { normalizePhoneNumber } from "@dogear/contract/phone";
import { Controller, Get, Query } from "@nestjs/common";

interface SmsMessage {
  phone: string;
  code: string;
}

/** Keeps sign-in codes instead of sending them. */
export class SmsInbox implements SmsService {
  readonly messages: SmsMessage[] = [];

  async sendSignInCode(phone: string, code: string): Promise<void> {
    this.messages.push({ phone, code });
  }
}

@Controller("dev/sms")
export class DevSmsController {
  constructor(private readonly inbox: SmsInbox) {}

  /** Returns the latest message to `phone`, or to any number when `phone` is absent. */
  @Get()
  @Access("public")
  getLatestMessage(@Query("phone") phone?: string): SmsMessage {
    // An unescaped "+" in a query string is decoded as a space.
    const phoneNumber = phone && normalizePhoneNumber(phone.replace(/^ /, "+"));
    const message = this.inbox.messages.findLast((sent) => !phone || sent.phone === phoneNumber);
    if (!message) throw new ApiError("NOT_FOUND", "No code was sent to phone.");
    return message;
  }
}
