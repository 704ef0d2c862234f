import { setTimeout as sleep } from "node:timers/promises";
import { SAMPLE_QUESTION, searchByCamera, searchByText } from "../support/app-search";
import { getCodeInput, launchSignedIn, requestCode } from "../support/app-sign-in";
import { expect, test } from "../support/app-test";
import { listServerRecords } from "./book-data";

const NETWORK_DELAY_MS = 500;

test("acceptance 4: a result joins its subject unmastered, and moves once mastered", async ({
  app,
  page,
}) => {
  await launchSignedIn(app);
  await searchByText(app, SAMPLE_QUESTION.stem);
  await app.getButton("Add to mistake book").click();
  await app.getButton("Back").click();
  await app.openTab("Mistakes");

  await expect(page.getByRole("radio", { name: "Unmastered" })).toBeChecked();
  await expect(page.getByTestId("subject-heading")).toContainText("Math");
  await page.getByTestId("mistake-row").filter({ hasText: "39 heads" }).click();
  await app.getButton("Mark as mastered").click();
  await app.getButton("Back").click();

  await expect(page.getByTestId("mistake-row")).toHaveCount(0);
  await page.getByRole("radio", { name: "Mastered", exact: true }).click();
  await expect(page.getByTestId("mistake-row")).toContainText("39 heads");
});

test("three taps on Add to mistake book on a slow network make one entry", async ({
  app,
  page,
}) => {
  const user = await launchSignedIn(app);
  await searchByText(app, SAMPLE_QUESTION.stem);
  await page.route("**/sync*", async (route) => {
    await sleep(NETWORK_DELAY_MS);
    await route.continue();
  });

  await app.getButton("Add to mistake book").click({ clickCount: 3 });

  await expect(app.getButton("In mistake book")).toBeVisible();
  await expect.poll(() => listServerRecords(user, "mistake")).toMatchObject([{ mastered: false }]);
  await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("a guest's photo is added after sign-in, although History is not kept", async ({
  app,
  page,
}) => {
  await app.launchApp();
  await searchByCamera(app, SAMPLE_QUESTION.photo);
  await app.getButton("Add to mistake book").click();

  await getCodeInput(app).fill(await requestCode(app));
  await page.getByLabel("Name", { exact: true }).fill("Mei");
  await page.getByRole("radio", { name: "Junior 1" }).click();
  for (const name of ["Continue", "Not mine", "Start studying"]) await app.getButton(name).click();

  await expect(page.getByTestId("entry-question")).toContainText("39 heads");
  await expect(app.getButton("Enlarge: Original photo").locator("img")).toBeVisible();
});

test("an entry from a match that differs keeps the student's question and the warning", async ({
  app,
  page,
}) => {
  await launchSignedIn(app);
  await searchByText(app, SAMPLE_QUESTION.stem.replace("104", "110"));
  await page.getByRole("radio", { name: "Match 1" }).click();
  await app.getButton("Add to mistake book").click();
  await app.getButton("In mistake book").click();

  await expect(page.getByTestId("entry-question")).toContainText("110 legs");
  await expect(app.getText("Similar, but not your question")).toBeVisible();
  await expect(app.getText("Correct solution")).toHaveCount(0);
});

test("a question with no match takes a subject and the student's own solution", async ({
  app,
  page,
}) => {
  await launchSignedIn(app);
  await searchByText(app, "Why did Zheng He's fleet sail to Malindi?");
  await app.getButton("Add to mistake book").click();
  await page.getByRole("radio", { name: "History" }).click();
  await app.getButton("In mistake book").click();

  await app.getButton("Write the solution").click();
  await page.getByRole("textbox", { name: "My solution" }).fill("For trade and diplomacy.");
  await app.getButton("Save").click();

  await expect(app.getButton(/^My solution/)).toContainText("For trade and diplomacy.");
});
