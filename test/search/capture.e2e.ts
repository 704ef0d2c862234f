import { MAX_PHOTO_BYTES, PHOTO_LONG_EDGE_PX } from "@dogear/contract";
import sharp from "sharp";
import type { AppDriver } from "../support/app-driver";
import { openQuestionCamera, SAMPLE_QUESTION } from "../support/app-search";
import { expect, test } from "../support/app-test";

function pickFile(app: AppDriver, buffer: Buffer, mimeType = "image/jpeg") {
  return app.pickFromGallery("Choose from gallery", [{ name: "photo", mimeType, buffer }]);
}

async function searchFromGallery(app: AppDriver, buffer: Buffer, mimeType?: string) {
  await app.getButton(/^Snap a question/).click();
  await pickFile(app, buffer, mimeType);
  await app.getButton("Search").click();
}

function readStoredPhotoSize(app: AppDriver) {
  const photo = app.getButton("Enlarge: Your photo").locator("img").last();
  return photo.evaluate((image: HTMLImageElement) => ({
    width: image.naturalWidth,
    height: image.naturalHeight,
  }));
}

test.beforeEach(({ app }) => app.launchApp());

test("only the part inside the crop box is searched", async ({ app, page }) => {
  await openQuestionCamera(app, SAMPLE_QUESTION.photo);
  await app.dragElement(page.getByTestId("crop-bottom-right"), 0, -120);
  await app.dragElement(page.getByTestId("crop-box"), 0, -160);
  await app.getButton("Take photo").click();
  await app.getButton("Search").click();

  await expect(app.getText("No question found, retake")).toBeVisible();
});

test("without the camera permission, the gallery still works", async ({ app, page, context }) => {
  await context.clearPermissions();
  await app.getButton(/^Snap a question/).click();
  await expect(app.getText("Dogear can't use the camera")).toBeVisible();
  await expect(app.getButton("Open settings")).toBeVisible();

  await pickFile(app, SAMPLE_QUESTION.photo);
  await app.getButton("Search").click();

  await expect(page.getByTestId("answer")).toContainText(SAMPLE_QUESTION.answer);
});

test("each kind of unusable file gets its own message", async ({ app }) => {
  const filesByMessage = {
    "That file is empty": Buffer.alloc(0),
    "That isn't a photo we can open": Buffer.from("not an image"),
    "That file is too large": Buffer.concat([SAMPLE_QUESTION.photo], MAX_PHOTO_BYTES + 1),
  };
  await app.getButton(/^Snap a question/).click();
  for (const [message, buffer] of Object.entries(filesByMessage)) {
    await pickFile(app, buffer);
    await expect(app.getText(message)).toBeVisible();
  }
});

test("a large photo with an EXIF orientation is stored upright at 2,000 px", async ({ app }) => {
  const wideImage = await sharp(SAMPLE_QUESTION.photo).resize(3_000).toBuffer();
  await searchFromGallery(
    app,
    await sharp(wideImage).rotate(270).withMetadata({ orientation: 6 }).toBuffer(),
  );

  await expect.poll(() => readStoredPhotoSize(app)).toMatchObject({ width: PHOTO_LONG_EDGE_PX });
});

test("a sideways photo without EXIF is shown upright after the search", async ({ app }) => {
  const { width, height } = await sharp(SAMPLE_QUESTION.photo).metadata();
  await searchFromGallery(app, await sharp(SAMPLE_QUESTION.photo).rotate(90).toBuffer());

  await expect.poll(() => readStoredPhotoSize(app)).toEqual({ width, height });
});

test("black text on a transparent background is read", async ({ app, page }) => {
  const inkMask = await sharp(SAMPLE_QUESTION.photo)
    .threshold(120)
    .toColorspace("b-w")
    .png()
    .toBuffer();
  const alphaChannel = await sharp(inkMask).negate().toColorspace("b-w").toBuffer();
  const { width, height } = await sharp(inkMask).metadata();
  const blackImage = sharp({ create: { width, height, channels: 3, background: "black" } });
  await searchFromGallery(
    app,
    await blackImage.joinChannel(alphaChannel).png().toBuffer(),
    "image/png",
  );

  await expect(page.getByTestId("answer")).toContainText(SAMPLE_QUESTION.answer);
});
