import sharp from "sharp";
import { SAMPLE_QUESTION, searchByCamera } from "../support/app-search";
import { launchSignedIn } from "../support/app-sign-in";
import { expect, test } from "../support/app-test";
import { createChange } from "../sync/sync-data";
import { createDetail } from "./answer-fixtures";
import { createMistakeChange, launchWithRecords, listServerRecords } from "./book-data";

const DAY_MS = 86_400_000;
const ROAD_QUESTION_ID = "whole-from-remainder-6757d9b4acac-en";

test("a mistake is typed, tagged and reviewed in airplane mode, and syncs later", async ({
  app,
  page,
}) => {
  const user = await launchSignedIn(app);
  await app.setAirplaneMode(true);
  await app.openTab("Mistakes");
  await app.getButton("Add a mistake").click();
  await app.getButton(/With your own solution/).click();
  await page.getByRole("textbox", { name: "Question" }).fill("What is 7 × 8?");
  await page.getByRole("textbox", { name: "My solution" }).fill("Fifty-six");
  await app.getButton("Save").click();
  await page.getByRole("checkbox", { name: "Careless" }).click();
  await expect(page.getByRole("checkbox", { name: "Careless" })).toBeChecked();

  await app.launchApp();
  await app.getButton("Review").click();
  await app.getButton("Show answer").click();
  await expect(app.getText("Fifty-six")).toBeVisible();
  await app.getButton(/^Good/).click();
  await expect(app.getText("You got 1 of 1 right.")).toBeVisible();
  await app.setAirplaneMode(false);

  await expect.poll(() => listServerRecords(user, "review")).toMatchObject([{ rating: 3 }]);
  expect(await listServerRecords(user, "mistake")).toMatchObject([
    { stemText: "What is 7 × 8?", tags: ["careless"] },
  ]);
});

test("a review hides the answer, offers a similar question and suggests mastery", async ({
  app,
  page,
}) => {
  const detail = { ...createDetail(), similar: [{ id: ROAD_QUESTION_ID, stem: "" }] };
  const mistake = createMistakeChange(detail, { myNote: "I wrote 17, not 60." });
  const pastReviews = [17, 14].map((ageDays) => {
    const createdAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
    return createChange("review", { mistakeId: mistake.id, rating: 3, createdAt });
  });
  await launchWithRecords(app, [mistake, ...pastReviews]);

  await app.getButton("Review").click();
  await expect(page.getByTestId("review-question")).toContainText("pencils");
  await expect(app.getText("60")).toHaveCount(0);
  await app.getButton("Show answer").click();
  await expect(page.getByTestId("answer")).toContainText("60 pencils");

  await app.getButton("Try a similar question").click();
  await expect(page.getByTestId("practice-question")).toContainText("unpaved");
  await app.getButton("Back").click();

  for (const name of [/^Good/, "Mark as mastered", "Done"]) await app.getButton(name).click();
  await expect(app.getButton(/^Snap a question/)).toBeVisible();
  await expect(page.getByTestId("due-today")).toHaveCount(0);
});

test("a weak knowledge point opens its screen", async ({ app, page }) => {
  await launchWithRecords(app, [
    createChange("mistake", { subject: "math", questionId: ROAD_QUESTION_ID }),
  ]);
  await app.openTab("Mistakes");
  await app.getButton("Weakest knowledge points").click();
  await app.getButton(/^Fraction word problems/).click();
  await expect(page.getByTestId("question-row").first()).toBeVisible();
});

test("deleting the selected search results can be undone", async ({ app, page }) => {
  const stemTexts = ["Area of a square", "Area of a circle", "Speed of a train"];
  await launchWithRecords(
    app,
    stemTexts.map((stemText) => createChange("mistake", { subject: "math", stemText })),
  );
  await app.openTab("Mistakes");
  await page.getByLabel("Search mistakes").fill("area");
  for (const name of ["Select", "Select all", "Delete", "Clear search"])
    await app.getButton(name).click();

  await expect(page.getByTestId("subject-heading")).toContainText("1 question");
  await app.getButton("Undo").click();
  await expect(page.getByTestId("subject-heading")).toContainText("3 questions");
});

test("a cover whitens its part of the photo until the original is restored", async ({
  app,
  page,
}) => {
  await launchSignedIn(app);
  await searchByCamera(app, SAMPLE_QUESTION.photo);
  for (const name of ["Add to mistake book", "In mistake book", "Crop and cover"])
    await app.getButton(name).click();
  await app.dragElement(page.getByTestId("cover-canvas"), 120, 120);
  await app.getButton("Save").click();

  const coveredPhoto = app.getButton("Enlarge: Covered photo").locator("img");
  const bytes = await coveredPhoto.evaluate(async ({ src }: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  const levels = await sharp(Buffer.from(bytes))
    .resize(20, 20, { fit: "fill" })
    .greyscale()
    .raw()
    .toBuffer();
  // The cover starts at the center, so it is on the right of the row below the center.
  const getLevel = (column: number) => levels[11 * 20 + column];
  expect(getLevel(13)).toBeGreaterThan(250);
  expect(getLevel(6)).toBeLessThan(230);

  for (const name of ["Crop and cover", "Back to the original", "Save"])
    await app.getButton(name).click();
  await expect(app.getButton("Enlarge: Original photo")).toBeVisible();
  await expect(coveredPhoto).toHaveCount(0);
});

test("a synced favorite opens offline after its removal is undone", async ({ app, page }) => {
  await launchWithRecords(app, [createChange("favorite", { questionId: ROAD_QUESTION_ID })]);
  await app.openTab("Favorites");
  await expect(page.getByTestId("favorite-row")).toContainText("unpaved");
  await app.setAirplaneMode(true);

  await page.getByRole("switch", { name: "Favorite" }).click();
  await expect(app.getText("No favorites yet")).toBeVisible();
  await app.getButton("Undo").click();
  await page.getByTestId("favorite-row").click();

  await expect(page.getByTestId("answer")).toContainText("800 m");
});
