import { renderPhoto } from "@dogear/dev-server/sample-photos/render-photo";
import sharp from "sharp";
import { listServerRecords } from "../mistakes/book-data";
import { getCenter, importPhotos, stallRecognizer } from "../scanner/scanner-driver";
import type { AppDriver } from "../support/app-driver";
import { SAMPLE_QUESTION } from "../support/app-search";
import { launchSignedIn } from "../support/app-sign-in";
import { expect, test } from "../support/app-test";
import { signInUser } from "../support/test-accounts";

const FIRST_PAGE = `1. ${SAMPLE_QUESTION.stem}\n\n2. Name the largest planet.\n\n3. Name the longest river.`;
const SECOND_PAGE = "4. Name the highest mountain.\n\n5. Name the deepest ocean.";

test.use({ settings: { isEdgeOverlayOn: false, pageFilter: "original" } });
test.beforeEach(({ app }) => stallRecognizer(app));

/** Goes from the Mistake Book, through the scanner, to Pick questions. */
async function scanPaper(app: AppDriver, pages: string[]) {
  await app.openTab("Mistakes");
  await app.getButton("Add a mistake").click();
  await app.getButton(/^Scan a paper/).click();
  await importPhotos(
    app,
    await Promise.all(pages.map((text) => renderPhoto(text, { condition: "clean" }))),
  );
  await app.page.getByRole("heading", { name: `${pages.length} page` }).waitFor();
  await app.getButton("Done").click();
}

function getQuestion({ page }: AppDriver, name: string) {
  return page.getByRole("checkbox", { name, exact: true });
}

/** Drags from the top left of the page to its right edge, at `bottom` of its height. */
async function drawBox({ page }: AppDriver, bottom: number) {
  const { x, y, width, height } = await page.getByTestId("question-boxes").boundingBox();
  await page.mouse.move(x + 4, y + 4);
  await page.mouse.down();
  await page.mouse.move(x + width - 4, y + bottom * height, { steps: 5 });
  await page.mouse.up();
}

test("questions picked on two pages enter the mistake book once, with their solutions", async ({
  app,
  page,
}) => {
  await launchSignedIn(app);
  await scanPaper(app, [FIRST_PAGE, SECOND_PAGE]);
  await expect(app.getText("3 questions found")).toBeVisible();
  const { x, y } = await getCenter(page.getByTestId("question-box-unselected").first());
  await page.mouse.click(x, y);
  await expect(getQuestion(app, "Question 1")).toBeChecked();

  await app.getButton("Next page").click();
  await getQuestion(app, "Question 5").click();
  await app.getButton("Adjust question 5").click();
  await app.dragElement(page.getByTestId("crop-top-right"), 60, -45);
  await app.getButton("Done").click();
  await app.getButton("Add 2 questions").click();
  await expect(page.getByRole("radio", { name: "Math" })).toBeChecked();
  await app.getButton("Add to mistake book").dblclick();

  await expect(app.getText(/highest mountain.*deepest ocean/s)).toHaveCount(1);
  await app.getText(/A farmer keeps/).click();
  await expect(page.getByTestId("answer")).toContainText(SAMPLE_QUESTION.answer);

  await app.getButton("Back").click();
  await app.openTab("Library");
  await app.getText(/2 pages/).click();
  await app.getButton("Pick questions").click();
  await expect(getQuestion(app, "Question 1, already added")).toBeVisible();
});

test("a box drawn in airplane mode is saved, and its search waits for approval", async ({
  app,
  page,
}) => {
  const user = await signInUser({ url: app.addresses.apiUrl });
  await user.client.post("/dev/store").send({ event: "purchase", plan: "month" });
  await user.client.post("/dev/store").send({ event: "refund" });
  await launchSignedIn(app, user.phone);
  await app.setAirplaneMode(true);
  await scanPaper(app, [FIRST_PAGE]);
  await drawBox(app, 0.42);
  await app.getButton("Add 1 question").click();
  await page.getByRole("radio", { name: "Math" }).click();
  await app.getButton("Add to mistake book").click();
  await expect(app.getText("1 question is waiting for a solution")).toBeVisible();

  await app.setAirplaneMode(false);
  await app.getButton("Find solutions").click();
  await user.client.get("/search/allowance").expect({ remainingToday: 10 });
  await app.getButton("Use 1 search").click();
  await app.getText(/A farmer keeps/).click();
  await expect(page.getByTestId("answer")).toContainText(SAMPLE_QUESTION.answer);
  await user.client.get("/search/allowance").expect({ remainingToday: 9 });

  await expect(async () => {
    const [{ photoKey }] = await listServerRecords(user, "mistake");
    const { width, height } = await sharp(
      (await user.client.get(`/media/${photoKey}`)).body,
    ).metadata();
    expect(width / height).toBeGreaterThan(5);
  }).toPass();
});
