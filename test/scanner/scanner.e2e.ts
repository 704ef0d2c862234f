import { BYTES_PER_MB, TRIAL_DAYS } from "@dogear/contract";
import { Client } from "pg";
import sharp from "sharp";
import type { AppDriver } from "../support/app-driver";
import { launchSignedIn } from "../support/app-sign-in";
import { expect, test } from "../support/app-test";
import { FULL_FRAME, PAGE_ASPECT_RATIO, PHOTO_SIZE, renderPagePhoto } from "./page-photos";
import {
  dragTile,
  getCenter,
  getTile,
  getTiles,
  importPhotos,
  inspectCurrentPage,
  readTileOrder,
  stallRecognizer,
} from "./scanner-driver";

const DAY_MS = 86_400_000;

async function capturePage(app: AppDriver) {
  await app.page.getByTestId("page-outline").waitFor();
  await app.getButton("Take photo").click();
}

/** Chromium reads the camera's picture when the camera opens, so this leaves it for a moment. */
async function turnToPage(app: AppDriver, pageNumber: number) {
  await getTile(app, pageNumber - 1).click();
  await app.getButton("Corners").waitFor();
  await app.setCameraPhoto(await renderPagePhoto(pageNumber));
  await app.getButton("Back").click();
}

/** Adds a row without content to the user's storage ledger. */
async function addUsedBytes(app: AppDriver, userId: string, byteCount: number) {
  const database = new Client(app.addresses.databaseUrl);
  await database.connect();
  await database.query(
    `insert into media_files (user_id, key, object_name, content_type, byte_count, uploaded_at)
     values ($1, $2, 'absent', 'application/pdf', $3, now() + interval '10 years')`,
    [userId, `${"0".repeat(64)}.pdf`, byteCount],
  );
  await database.end();
}

test.beforeEach(({ app }) => stallRecognizer(app));

test("acceptance 5: three captured pages make one corrected e-book, whose new order survives a restart", async ({
  app,
  page,
}) => {
  await app.setCameraPhoto(await renderPagePhoto(1));
  await launchSignedIn(app);
  await app.openTab("Library");
  await app.getButton("Scan your first pages").click();
  await app.getButton(/^E-book A textbook/).click();
  await capturePage(app);
  for (const pageNumber of [2, 3]) {
    await turnToPage(app, pageNumber);
    await capturePage(app);
  }
  await expect(getTiles(app)).toHaveCount(3);
  await app.getButton("Done").click();

  await app.getButton("Read").click();
  for (const pageNumber of [1, 2, 3]) {
    if (pageNumber > 1) await app.getButton("Next page").click();
    await expect(async () => {
      const image = await inspectCurrentPage(app);
      expect(image.pageNumber).toBe(pageNumber);
      expect(image.maxMarkerError).toBeLessThan(0.01);
      expect(Math.abs(image.width / image.height - PAGE_ASPECT_RATIO)).toBeLessThan(0.02);
    }).toPass({ timeout: 30_000 });
  }
  await app.getButton("Back").click();
  await dragTile(app, 3, 1);
  await expect.poll(() => readTileOrder(app)).toEqual([3, 1, 2]);
  await app.getButton("Back").click();

  await app.launchApp();
  await app.openTab("Library");
  await expect(page.getByTestId("document-row")).toHaveText([/3 pages/]);
  await app.getButton(/^More actions/).click();
  await app.getButton("All pages").click();
  await expect.poll(() => readTileOrder(app)).toEqual([3, 1, 2]);
});

test.describe("from the gallery", () => {
  test.use({ settings: { isEdgeOverlayOn: false, pageFilter: "original" } });

  test("acceptance 8: a 5 MB page is blocked with a quota message at 499 MB used", async ({
    app,
    page,
  }) => {
    const { client, user } = await launchSignedIn(app);
    await client.post("/dev/clock").send({ advanceMs: TRIAL_DAYS * DAY_MS });
    await addUsedBytes(app, user.id, 499 * BYTES_PER_MB);
    // Noise does not compress, so the processed page still exceeds the free megabyte.
    const noise = { type: "gaussian", mean: 128, sigma: 70 } as const;
    const create = { width: 1920, height: 2000, channels: 3, background: "gray", noise } as const;
    const photo = await sharp({ create }).jpeg({ quality: 100 }).toBuffer();
    expect(photo.length).toBeGreaterThan(5 * BYTES_PER_MB);

    await app.getButton("Scan pages").click();
    await importPhotos(app, [photo]);
    await app.getButton("Done").click();

    await expect(app.getText("Your storage is full")).toBeVisible({ timeout: 60_000 });
    await expect(getTile(app, 1).getByLabel("Not uploaded: storage is full")).toBeVisible();
    const { body: usage } = await client.get("/media/usage");
    expect(usage.usedBytes).toBeLessThan(499.2 * BYTES_PER_MB);
    await app.getButton("Membership").click();
    await expect(page.getByRole("heading", { name: "Membership" })).toBeVisible();
  });

  test("a scan resumes at its next page after a restart, offline", async ({ app }) => {
    await launchSignedIn(app);
    await app.setAirplaneMode(true);
    await app.getButton("E-book").click();
    await importPhotos(app, [await renderPagePhoto(1), await renderPagePhoto(2)]);
    await expect(getTiles(app)).toHaveCount(2);

    await app.launchApp();
    await app.getButton("E-book").click();
    await app.getButton("Continue at page 3").click();
    await importPhotos(app, [await renderPagePhoto(3)]);
    await app.getButton("Done").click();
    await expect.poll(() => readTileOrder(app)).toEqual([1, 2, 3]);
  });

  test("one bad file among several does not lose the rest", async ({ app }) => {
    await launchSignedIn(app);
    await app.getButton("Scan pages").click();
    const photo = await renderPagePhoto(1);
    await importPhotos(app, [photo, Buffer.from("not a photo"), photo]);
    await expect(app.getText("Photo 2 of 3 wasn't added")).toBeVisible();
    await expect(getTiles(app)).toHaveCount(2);
  });

  test("a page that fills the frame is kept whole, and one tap resets its corners", async ({
    app,
    page,
  }) => {
    await launchSignedIn(app);
    await app.getButton("Scan pages").click();
    await importPhotos(app, [await renderPagePhoto(1, FULL_FRAME)]);
    await app.getButton("Page 1, check its edges").click();
    await expect.poll(() => inspectCurrentPage(app)).toMatchObject(PHOTO_SIZE);

    await app.getButton("Corners").click();
    const corner = await getCenter(app.getButton("Top left corner"));
    await page.mouse.move(corner.x, corner.y);
    await page.mouse.down();
    await page.mouse.move(corner.x + 40, corner.y + 40, { steps: 3 });
    await page.mouse.up();
    await app.getButton("Save").click();
    const readMarkerError = async () => (await inspectCurrentPage(app)).maxMarkerError;
    await expect.poll(readMarkerError).toBeGreaterThan(0.05);

    await app.getButton("Corners").click();
    await app.getButton("Reset").click();
    await app.getButton("Save").click();
    await expect.poll(readMarkerError).toBeLessThan(0.01);
  });
});
