import { SAMPLE_QUESTION, searchByText } from "../support/app-search";
import { expect, test } from "../support/app-test";

test.beforeEach(({ app }) => app.launchApp());

test("a match with another number says so and marks both texts", async ({ app, page }) => {
  await searchByText(app, SAMPLE_QUESTION.stem.replace("104", "105"));

  const answerCard = page.getByTestId("answer-card");
  await expect(answerCard).toContainText("Similar, but not your question");
  await expect(page.getByTestId("query").getByTestId("marked-run")).toHaveText(["105"]);
  await expect(answerCard.getByTestId("marked-run")).toHaveText([/^\d+$/]);
});

test("correcting the reading works the corrected equation", async ({ app, page }) => {
  await searchByText(app, "Solve 13x + 4 = 95");
  await expect(page.getByTestId("answer").getByRole("group")).toHaveAccessibleName("x=7");

  await app.getButton("Not right? Correct it").click();
  await page.getByRole("textbox", { name: "Your question" }).fill("Solve 13x + 4 = 108");
  await app.getButton("Search again").click();

  await expect(page.getByTestId("answer").getByRole("group")).toHaveAccessibleName("x=8");
});

test("a doubtful reading hides the answer until it is confirmed", async ({ app, page }) => {
  await page.route("**/search", async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.solution.needsConfirmation = true;
    await route.fulfill({ response, json });
  });
  await searchByText(app, "Solve 13x + 4 = 95");
  await expect(app.getText("Is that exactly your question?")).toBeVisible();
  await expect(page.getByTestId("answer")).toHaveCount(0);

  await app.getButton("Yes, show the answer").click();

  await expect(page.getByTestId("answer")).toBeVisible();
});

test("hint first reveals one step at a time and the answer last", async ({ app, page }) => {
  await searchByText(app, SAMPLE_QUESTION.stem);
  await page.getByRole("switch", { name: "Hint first" }).click();

  for (const stepNumber of [1, 2, 3, 4]) {
    await app.getButton(`Show step ${stepNumber} of 4`).click();
    await expect(page.getByTestId("step")).toHaveCount(stepNumber);
    await expect(page.getByTestId("answer")).toHaveCount(0);
  }
  await app.getButton("Show the answer").click();
  await expect(page.getByTestId("answer")).toContainText(SAMPLE_QUESTION.answer);
});

test("a knowledge point explains itself and opens its questions", async ({ app, page }) => {
  await searchByText(app, SAMPLE_QUESTION.stem);
  await app.getButton("Chicken and rabbit problems").click();
  await expect(page.getByRole("heading", { name: "Watch out" })).toBeVisible();

  await page.getByTestId("question-row").filter({ visible: true }).first().click();

  await expect(page.getByRole("heading", { name: "Question", exact: true })).toBeVisible();
  await expect(page.getByRole("heading", { name: "Answer", exact: true })).toBeVisible();
});
