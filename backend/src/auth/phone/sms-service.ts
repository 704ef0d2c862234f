export const SMS_SERVICE = Symbol("SmsService");

export interface SmsService {
  /** `phoneNumber` is in E.164 form. Rejects when the carrier does not accept the message. */
  sendSignInCode(phoneNumber: string, code: string): Promise<void>;
}
