import { createBlankPhoto, expect, test } from "../support/app-test";
import { launchSignedIn } from "../support/app-sign-in";

test("acceptance 12: feedback of 1,001 characters cannot be sent, and a counter shows the limit", async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.openTab("Account");
  await app.getButton(/^Feedback/).click();
  await page.getByLabel("Your message").fill("题".repeat(1_000) + "👨‍👩‍👧");
  await expect(app.getText("1,001 / 1,000")).toBeVisible();
  await expect(app.getButton("Send feedback")).toBeDisabled();

  await page.getByLabel("Your message").fill("题".repeat(999) + "👨‍👩‍👧");
  const screenshot = {
    name: "screen.jpg",
    mimeType: "image/jpeg",
    buffer: await createBlankPhoto(),
  };
  await app.pickFromGallery("Add a screenshot (optional)", [screenshot]);
  await expect(app.getText("Screenshot attached")).toBeVisible();
  await app.getButton("Send feedback").click();
  await expect(app.getText("Your feedback has reached the Dogear team.")).toBeVisible();
});

test("Account shows an edited profile", async ({ app, page }) => {
  await launchSignedIn(app);
  await app.openTab("Account");
  await app.getButton(/Mei/).click();
  await page.getByLabel("Name", { exact: true }).fill("王老师");
  await page.getByRole("radio", { name: "Teacher" }).click();
  await app.getButton("Save").click();
  await expect(app.getText("Profile saved")).toBeVisible();
  await app.getButton("Back").click();
  await expect(app.getButton(/王老师.*Teacher/)).toBeVisible();
});

test("deleting the account signs out, even when the response is lost", async ({ app, page }) => {
  const { client } = await launchSignedIn(app);
  await page.route(`${app.addresses.apiUrl}/account`, async (route) => {
    if (route.request().method() !== "DELETE") return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await app.openTab("Account");
  await app.getButton("Delete account").click();
  await app.getButton("Delete everything").click();
  await expect(app.getText("Your account has been deleted.")).toBeVisible();
  await expect(app.getText("You're using Dogear as a guest")).toBeVisible();
  await client.get("/account").expect(401);
});
