import type { SignInResponse } from "@dogear/contract";
import type { JobHandler } from "@dogear/mobile/src/offline/jobs/job-type";
import { SimulatedPhone } from "./simulated-phone";

interface PhoneOptions {
  /** Without it the phone is a guest's. */
  session?: SignInResponse;
  jobHandlers?: JobHandler[];
  isOnline?: boolean;
}

/**
 * Returns a function that starts a phone. After each test of the enclosing Jest scope the phones
 * are stopped, and an error that one of them reported fails the test.
 */
export function setUpSimulatedPhones(server = { url: "" }) {
  const phones: SimulatedPhone[] = [];
  afterEach(async () => {
    const stoppedPhones = phones.splice(0);
    await Promise.all(stoppedPhones.map((phone) => phone.dispose()));
    expect(stoppedPhones.flatMap((phone) => phone.reportedErrors)).toEqual([]);
  });

  return async function startPhone({ session, jobHandlers, isOnline = true }: PhoneOptions = {}) {
    const phone = new SimulatedPhone(server.url, jobHandlers);
    phones.push(phone);
    phone.setOnline(isOnline);
    await phone.startApp();
    if (session) await phone.client.startSession(session);
    await phone.waitUntilIdle();
    return phone;
  };
}
