import { writeStoredSession } from "../../mobile/src/stores/session-secrets";
import type { AppDriver } from "./app-driver";
import { generatePhoneNumber, signInUser } from "./test-accounts";

/** Writes secrets for the first launch. A later sign-out persists across restarts. */
function createInitialSecretStore({ page }: AppDriver) {
  return {
    getSecret: async () => null,
    async setSecret(name: string, value: string) {
      await page.addInitScript(
        (secret) => {
          if (window === window.top) localStorage[secret.name] ??= secret.value;
        },
        { name, value },
      );
    },
  };
}

/** Launches the app as a signed-in trial member. The result's `client` calls the API as that user. */
export async function launchSignedIn(app: AppDriver, phone?: string) {
  const signedInUser = await signInUser({ url: app.addresses.apiUrl }, phone);
  const { client, token } = signedInUser;
  const { body: user } = await client.patch("/account").send({ displayName: "Mei", grade: "J1" });
  await writeStoredSession(createInitialSecretStore(app), { token, user });
  await app.launchApp();
  return signedInUser;
}

export function getCodeInput(app: AppDriver) {
  return app.page.getByRole("textbox", { name: "Six-digit code" });
}

/** Submits `phone` on the open Sign-in screen, and returns the code that was sent. */
export async function requestCode(app: AppDriver, phone = generatePhoneNumber()): Promise<string> {
  await app.page.getByLabel("Phone number").fill(phone);
  await app.getButton("Send code").click();
  await getCodeInput(app).waitFor();
  const response = await app.page.request.get(`${app.addresses.apiUrl}/dev/sms`);
  return (await response.json()).code;
}

interface SignInOptions {
  phone?: string;
  /** Whether the guest has searches. They are kept. */
  hasGuestHistory?: boolean;
}

/** Completes the open Sign-in screen as a new user. */
export async function completeSignIn(
  app: AppDriver,
  { phone, hasGuestHistory }: SignInOptions = {},
) {
  await getCodeInput(app).fill(await requestCode(app, phone));
  await app.page.getByLabel("Name", { exact: true }).fill("Mei");
  await app.page.getByRole("radio", { name: "Junior 1" }).click();
  await app.getButton("Continue").click();
  if (hasGuestHistory) await app.getButton("Keep in my History").click();
  await app.getText("Your 7-day trial has started").waitFor();
  await app.getButton("Start studying").click();
}
