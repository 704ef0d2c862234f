import moment from "moment";
import type { AppDriver } from "../support/app-driver";
import { expect, test } from "../support/app-test";
import { generatePhoneNumber } from "../support/test-accounts";
import { completeSignIn, getCodeInput, requestCode } from "../support/app-sign-in";

const DAY_MS = 86_400_000;

async function openSignIn(app: AppDriver) {
  await app.launchApp();
  await app.openTab("Account");
  await app.getButton("Sign in").click();
}

/** Returns the server's new time. */
async function advanceServerClock(app: AppDriver, advanceMs: number) {
  const response = await app.page.request.post(`${app.addresses.apiUrl}/dev/clock`, {
    data: { advanceMs },
  });
  return Date.parse((await response.json()).now);
}

test("acceptance 3: the first sign-in grants a 7-day trial, and a second does not extend it", async ({
  app,
}) => {
  const phone = generatePhoneNumber();
  await openSignIn(app);
  await completeSignIn(app, { phone });
  const utcOffset = await app.page.evaluate(() => -new Date().getTimezoneOffset());
  const expiry = moment((await advanceServerClock(app, 0)) + 7 * DAY_MS).utcOffset(utcOffset);
  const expectedText = `Expires ${expiry.format("ll")}`;
  await app.getButton(/^Membership/).click();
  await expect(app.getText("You're trying Premium")).toBeVisible();
  await expect(app.getText(expectedText)).toBeVisible();

  await app.getButton("Back").click();
  await app.getButton("Sign out").click();
  await app.page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await advanceServerClock(app, 2 * DAY_MS);
  await app.getButton("Sign in").click();
  await getCodeInput(app).fill(await requestCode(app, phone));
  await app.getButton(/^Membership/).click();
  await expect(app.getText(expectedText)).toBeVisible();
});

test("a refused code says why and signs nobody in", async ({ app, page }) => {
  await openSignIn(app);
  await app.getButton(/^Region/).click();
  await page.getByLabel("Search by name or code").fill("viet");
  await app.getButton(/Vietnam/).click();
  const code = await requestCode(app, "０９１ 234-5678");
  await expect(app.getText("We sent six digits to +84 912 345 678.")).toBeVisible();
  await getCodeInput(app).fill(code === "000000" ? "000001" : "000000");
  await expect(page.getByRole("alert")).toContainText("4 tries left");

  await app.getButton("Back").click();
  await app.getButton("Back").click();
  await expect(app.getText("You're using Dogear as a guest")).toBeVisible();
});

test("going back from the code keeps the number and the code that was sent", async ({ app }) => {
  await openSignIn(app);
  const code = await requestCode(app);
  await app.getButton("Back").click();
  await app.getButton("Send code").click();
  await getCodeInput(app).fill(code);
  await expect(app.getText("Tell us about you")).toBeVisible();
});

test("a pasted code is kept for a retry while the API is unreachable", async ({ app, page }) => {
  await openSignIn(app);
  const code = await requestCode(app);
  await page.evaluate((text) => navigator.clipboard.writeText(text), `Your code is ${code}.`);
  await app.setAirplaneMode(true);
  await app.getButton("Paste").click();
  await expect(page.getByRole("alert")).toContainText("Can't reach Dogear");
  await app.setAirplaneMode(false);
  await app.getButton("Try again").click();
  await expect(app.getText("Tell us about you")).toBeVisible();
});

test("a guest's action continues after signing in with Google", async ({ app }) => {
  await app.launchApp();
  await app.openTab("Account");
  await app.getButton(/^Membership/).click();
  await app.getButton(/^Subscribe/).click();
  await app.getButton("Continue with Google").click();
  await app.getButton("Test student").click();
  await app.getButton("Skip for now").click();
  await app.getButton("Start studying").click();
  await expect(app.getText("Test store")).toBeVisible();
});
