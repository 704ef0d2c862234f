import type { AppDriver } from "../support/app-driver";
import { expect, test } from "../support/app-test";
import { launchSignedIn } from "../support/app-sign-in";

test.beforeEach(async ({ app }) => {
  await launchSignedIn(app);
  await app.openTab("Account");
  await app.getButton(/^Membership/).click();
});

async function buySubscription(app: AppDriver) {
  await app.getButton(/^Subscribe/).click();
  await app.getButton("Pay").click();
  await expect(app.getText("You have Premium")).toBeVisible();
}

async function runDevCommand(app: AppDriver, label: string) {
  await app.getButton("Dev panel").click();
  await app.getButton(label).click();
}

test("acceptance 10: a failed renewal gives grace, which expires after 3 days", async ({ app }) => {
  await buySubscription(app);
  await runDevCommand(app, "Fail renewal");
  await expect(app.getText("Grace period")).toBeVisible();
  await runDevCommand(app, "+3 days");
  await expect(app.getText("Your Premium has ended")).toBeVisible();
  await expect(app.getText("0 MB of 500 MB used")).toBeVisible();
});

test("a purchase whose confirmation was lost is pending until the store confirms it", async ({
  app,
}) => {
  await app.getButton(/^Subscribe/).click();
  await app.getButton("Pay and lose the confirmation").click();
  await expect(app.getText("Settle the pending purchase above first.")).toBeVisible();
  await expect(app.getButton(/^Subscribe/)).toBeDisabled();
  await app.getButton("Check with the store").click();
  await expect(app.getText("You have Premium")).toBeVisible();
});

test("buying, or deleting the account, warns while a plan still renews", async ({ app, page }) => {
  await buySubscription(app);
  await page.getByRole("radio", { name: /3 months/ }).click();
  await app.getButton(/^Buy for/).click();
  await expect(app.getButton("Cancel it in the store")).toBeVisible();

  await app.getButton("Cancel").click();
  await app.getButton("Back").click();
  await app.getButton("Delete account").click();
  await expect(app.getButton("Cancel it in the store")).toBeVisible();
});
