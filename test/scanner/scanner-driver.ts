import type { Locator } from "@playwright/test";
import type { AppDriver } from "../support/app-driver";
import { expect } from "../support/app-test";
import { inspectImage } from "./page-photos";

export function getTiles({ page }: AppDriver) {
  return page.getByTestId("page-tile").filter({ visible: true });
}

export function getTile(app: AppDriver, number: number) {
  return getTiles(app).filter({ hasText: new RegExp(`^${number}$`) });
}

export async function importPhotos(app: AppDriver, photos: Buffer[]) {
  const files = photos.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: "image/jpeg",
    buffer,
  }));
  await app.pickFromGallery("Choose from gallery", files);
}

export async function waitForProcessing({ page }: AppDriver) {
  await expect(page.getByLabel("Processing the page")).toHaveCount(0, { timeout: 60_000 });
}

export async function inspectShownImage(image: Locator) {
  const bytes = await image.evaluate(async ({ src }: HTMLImageElement) =>
    (await fetch(src)).bytes(),
  );
  return inspectImage(bytes);
}

/** Inspects the page that the reader or the page editor shows. */
export function inspectCurrentPage({ page }: AppDriver) {
  return inspectShownImage(page.getByRole("img", { name: /^Page \d+$/ }).last());
}

/** Returns the number that is printed on each tile's picture, in the grid's order. */
export async function readTileOrder(app: AppDriver) {
  const tileNumbers = Array.from({ length: await getTiles(app).count() }, (_, index) => index + 1);
  const images = await Promise.all(
    tileNumbers.map((number) => inspectShownImage(getTile(app, number).locator("img").last())),
  );
  return images.map(({ pageNumber }) => pageNumber);
}

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
