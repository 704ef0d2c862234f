import { MAX_DOCUMENT_PAGE_COUNT } from "@dogear/contract";
import type { AppDriver } from "../support/app-driver";
import { launchSignedIn } from "../support/app-sign-in";
import { expect, test } from "../support/app-test";
import { receiveSharedFile } from "../support/pdf-download";
import { FULL_FRAME, renderPagePhoto } from "./page-photos";
import { dragTile, getTile, readTileOrder } from "./scanner-driver";
import { pushDocument, uploadPageImage } from "./seed-document";

let images: Buffer[];

test.use({ settings: { isEdgeOverlayOn: false } });

test.beforeAll(async () => {
  images = await Promise.all([1, 2, 3].map((number) => renderPagePhoto(number, FULL_FRAME)));
});

/** Opens a Library with a recovered three-page exam paper and an e-book of `bookPageCount` pages. */
async function openLibrary(app: AppDriver, bookPageCount = 3) {
  const { client } = await launchSignedIn(app);
  await app.setAirplaneMode(true);
  const pages = await Promise.all(images.map((image) => uploadPageImage(client, image)));
  const bookPages = Array.from({ length: bookPageCount }, (_, index) => ({
    ...pages[index % pages.length],
    ocrText: index === 1 ? "Plants make sugar by photosynthesis." : null,
  }));
  await pushDocument(client, { kind: "pages", title: "Midterm", recoveryReason: "deleted" }, pages);
  await pushDocument(client, { kind: "ebook", title: "Biology" }, bookPages);
  await app.setAirplaneMode(false);
  await app.openTab("Library");
  await expect(getRows(app)).toHaveCount(2);
}

function getRows({ page }: AppDriver, title?: string) {
  return page.getByTestId("document-row").filter({ hasText: title });
}

async function swipeLeft({ page }: AppDriver) {
  await page.mouse.move(340, 400);
  await page.mouse.down();
  await page.mouse.move(40, 400, { steps: 8 });
  await page.mouse.up();
}

test("a search within a kind opens the page that matched", async ({ app, page }) => {
  await openLibrary(app);
  await page.getByRole("radio", { name: "Pages" }).click();
  await page.getByLabel("Search titles and page text").fill("Photosynthesis");
  await expect(app.getText("No documents match")).toBeVisible();
  await page.getByRole("radio", { name: "E-book" }).click();
  await getRows(app, "photosynthesis").click();
  await expect(app.getText("Page 2 of 3")).toBeVisible();
});

test("a title must have 1 to 60 characters", async ({ app, page }) => {
  await openLibrary(app);
  await app.getButton("More actions for Midterm").click();
  await app.getButton("Rename").click();
  for (const title of ["  ", "数".repeat(61)]) {
    await page.getByLabel("Title", { exact: true }).fill(title);
    await app.getButton("Save").click();
    await expect(app.getText("Use 1 to 60 characters.")).toBeVisible();
  }
  await page.getByLabel("Title", { exact: true }).fill("数".repeat(60));
  await app.getButton("Save").click();
  await expect(getRows(app, "数".repeat(60))).toBeVisible();
});

test("deleted pages and documents come back with Undo", async ({ app }) => {
  await openLibrary(app);
  await app.getButton("More actions for Midterm").click();
  await app.getButton("Delete").click();
  await app.getButton("Delete document").click();
  await expect(getRows(app)).toHaveCount(1);
  await app.getButton("Undo").click();

  await getRows(app, "Midterm").click();
  await app.getButton("Select").click();
  await getTile(app, 2).click();
  await app.getButton("Delete").click();
  await expect(getTile(app, 3)).toBeHidden();
  await app.getButton("Undo").click();
  await expect.poll(() => readTileOrder(app)).toEqual([1, 2, 3]);
});

test("chosen pages are shared as a PDF, in the order that the buttons gave them", async ({
  app,
}) => {
  await openLibrary(app);
  await getRows(app, "Midterm").click();
  await app.getButton("Select").click();
  await getTile(app, 3).click();
  await app.getButton("Earlier").click();
  await expect.poll(() => readTileOrder(app)).toEqual([1, 3, 2]);
  await getTile(app, 3).click();

  const { fileName, bytes } = await receiveSharedFile(app, () => app.getButton("Share").click());
  const [firstOffset, secondOffset, thirdOffset] = images.map((image) => bytes.indexOf(image));
  expect(fileName).toBe("Midterm.pdf");
  expect(firstOffset).toBe(-1);
  expect(thirdOffset).toBeGreaterThan(0);
  expect(secondOffset).toBeGreaterThan(thirdOffset);
});

test("a drag lifts the right page after the recovery notice is dismissed", async ({ app }) => {
  await openLibrary(app);
  await getRows(app, "Midterm").click();
  await app.getButton("Got it").click();
  await expect(app.getText("These pages were recovered")).toBeHidden();
  await dragTile(app, 1, 3);
  await expect.poll(() => readTileOrder(app)).toEqual([2, 3, 1]);
});

test("a swipe turns the page unless it is zoomed", async ({ app, page }) => {
  await openLibrary(app);
  await getRows(app, "Biology").click();
  await page.getByRole("img", { name: "Page 1" }).last().waitFor();
  await swipeLeft(app);
  await expect(app.getText("Page 2 of 3")).toBeVisible();

  await page.getByTestId("page-pager").dblclick();
  const image = page.getByRole("img", { name: "Page 2" }).last();
  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(800);
  await swipeLeft(app);
  await expect.poll(async () => (await image.boundingBox()).x).toBeLessThan(-400);
  await expect(app.getText("Page 2 of 3")).toBeVisible();
});

test("the reader reopens at the page that the slider chose", async ({ app, page }) => {
  await openLibrary(app, 11);
  await getRows(app, "Biology").click();
  await page.getByRole("slider").click();
  await expect(app.getText("Page 6 of 11")).toBeVisible();
  await app.getButton("Back").click();
  await getRows(app, "Biology").click();
  await expect(app.getText("Page 6 of 11")).toBeVisible();
});

test("a full document explains its limit in place of the shutter", async ({ app }) => {
  await openLibrary(app, MAX_DOCUMENT_PAGE_COUNT);
  await getRows(app, "Biology").click();
  await app.getButton("All pages").click();
  await app.getButton("Add pages").click();
  await expect(app.getText("A document holds up to 300 pages")).toBeVisible();
  await expect(app.getButton("Take photo")).toBeHidden();
});
