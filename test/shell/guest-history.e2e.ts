import { listServerRecords } from "../mistakes/book-data";
import { SAMPLE_QUESTION, searchByCamera, searchByText } from "../support/app-search";
import { completeSignIn } from "../support/app-sign-in";
import { expect, test } from "../support/app-test";
import { generatePhoneNumber, signInUser } from "../support/test-accounts";

test("a guest's kept search stays open after sign-in, with its photo, and syncs", async ({
  app,
}) => {
  const phone = generatePhoneNumber();
  await app.launchApp();
  await searchByCamera(app, SAMPLE_QUESTION.photo);
  await app.getButton("Add to mistake book").click();

  await completeSignIn(app, { phone, hasGuestHistory: true });

  await expect(app.getButton("In mistake book")).toBeVisible();
  await expect(app.getButton("Enlarge: Your photo").locator("img")).toBeVisible();
  const user = await signInUser({ url: app.addresses.apiUrl }, phone);
  await expect.poll(() => listServerRecords(user, "search")).toHaveLength(1);
});

test("a guest's Export continues after sign-in", async ({ app, page }) => {
  await app.launchApp();
  await searchByText(app, SAMPLE_QUESTION.stem);
  await app.getButton("Export").click();

  await completeSignIn(app, { hasGuestHistory: true });

  await expect(page.getByTestId("preview-row")).toContainText("39 heads");
});
