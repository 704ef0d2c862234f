import type { AppDriver } from "../support/app-driver";
import { searchByText } from "../support/app-search";
import { launchSignedIn } from "../support/app-sign-in";
import { expect, test } from "../support/app-test";

/** Storing a draft has no visible effect to wait for. */
const DRAFT_WRITE_DELAY_MS = 1_000;

function getField({ page }: AppDriver, name: string) {
  return page.getByRole("textbox", { name });
}

async function typeAndRestart(app: AppDriver, fieldName: string, text: string) {
  await getField(app, fieldName).fill(text);
  await app.page.waitForTimeout(DRAFT_WRITE_DELAY_MS);
  await app.launchApp();
}

async function openNewMistake(app: AppDriver) {
  await app.openTab("Mistakes");
  await app.getButton("Add a mistake").click();
  await app.getButton(/With your own solution/).click();
}

async function openOnlyMistake(app: AppDriver) {
  await app.openTab("Mistakes");
  await app.page.getByTestId("mistake-row").click();
}

async function addMistake(app: AppDriver) {
  await openNewMistake(app);
  await getField(app, "Question").fill("What is 7 × 8?");
  await app.getButton("Save").click();
  await app.page.getByTestId("entry-question").waitFor();
}

async function openTranslate(app: AppDriver) {
  await app.getButton("Translate").click();
  await app.getButton("Type text").click();
}

async function openFeedback(app: AppDriver) {
  await app.openTab("Account");
  await app.getButton(/^Feedback/).click();
}

test("a typed question survives a restart", async ({ app }) => {
  await app.launchApp();
  await app.getButton("Type a question").click();
  await typeAndRestart(app, "Your question", "Solve 3x-7=2");
  await app.getButton("Type a question").click();
  await expect(getField(app, "Your question")).toHaveValue("Solve 3x-7=2");
});

test("an unsaved new mistake survives a restart", async ({ app }) => {
  await launchSignedIn(app);
  await openNewMistake(app);
  await typeAndRestart(app, "My solution", "Fifty-six");
  await openNewMistake(app);
  await expect(getField(app, "My solution")).toHaveValue("Fifty-six");
});

test("an unsaved edit of a mistake can be saved after a restart", async ({ app }) => {
  await launchSignedIn(app);
  await addMistake(app);
  await app.getButton("Edit").click();
  await typeAndRestart(app, "My solution", "Fifty-six");
  await openOnlyMistake(app);
  await app.getButton("Edit").click();
  await app.getButton("Save").click();
  await expect(app.page.getByRole("button", { name: /Fifty-six/ })).toBeVisible();
});

test("a saved mistake leaves no draft", async ({ app }) => {
  await launchSignedIn(app);
  await addMistake(app);
  await app.getButton("Back").click();
  await openNewMistake(app);
  await expect(getField(app, "Question")).toHaveValue("");
});

test("untranslated text survives a restart", async ({ app }) => {
  await launchSignedIn(app);
  await openTranslate(app);
  await typeAndRestart(app, "Text to translate", "Bonjour");
  await openTranslate(app);
  await expect(getField(app, "Text to translate")).toHaveValue("Bonjour");
});

test("a question edited for an AI explanation survives a restart", async ({ app, page }) => {
  await app.launchApp();
  await searchByText(app, "Why did the fleet sail to Malindi?");
  await app.getButton("Ask AI to explain").click();
  await typeAndRestart(app, "Question to explain", "Why did Zheng He sail to Malindi?");
  await page.getByTestId("search-row").click();
  await app.getButton("Ask AI to explain").click();
  await expect(getField(app, "Question to explain")).toHaveValue(/Zheng He/);
});

test("unsent feedback survives a restart", async ({ app }) => {
  await app.launchApp();
  await openFeedback(app);
  await typeAndRestart(app, "Your message", "Please add geometry.");
  await openFeedback(app);
  await expect(getField(app, "Your message")).toHaveValue("Please add geometry.");
});
