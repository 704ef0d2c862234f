import { runServer } from "@dogear/backend/run-server";
import { DevSmsController, SmsInbox } from "@dogear/dev-server/accounts/sms-inbox";
import { Module } from "@nestjs/common";

const { TEST_ROOT_FINGERPRINT, TEST_UNREACHABLE_PHONE } = process.env;

process.on("disconnect", () => process.exit(1));

const smsInbox = new SmsInbox();

@Module({ controllers: [DevSmsController], providers: [{ provide: SmsInbox, useValue: smsInbox }] })
class SmsInboxModule {}

async function sendSignInCode(phoneNumber: string, code: string) {
  // Carriers quote the recipient and the message in their errors.
  if (phoneNumber === TEST_UNREACHABLE_PHONE)
    throw new Error(`Sending sign-in code ${code} to ${phoneNumber} failed.`);
  await smsInbox.sendSignInCode(phoneNumber, code);
}

runServer({
  appStoreTrust: { isTrustedRoot: async (fingerprint) => fingerprint === TEST_ROOT_FINGERPRINT },
  smsService: { sendSignInCode },
  extraModules: [SmsInboxModule],
});
