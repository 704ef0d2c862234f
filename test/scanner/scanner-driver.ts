import type { Locator } from "@playwright/test";
import type { AppDriver } from "../support/app-driver";
import { inspectImage } from "./page-photos";

/** Saves the time of background text recognition, which the notes tests cover. */
export async function stallRecognizer({ page }: AppDriver) {
  // `page.route` would also disable the cache of the app's bundles.
  const session = await page.context().newCDPSession(page);
  await session.send("Fetch.enable", { patterns: [{ urlPattern: "*/generated/*.bin*" }] });
}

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

async function inspectShownImage(image: Locator) {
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

export async function dragTile(app: AppDriver, sourceNumber: number, targetNumber: number) {
  const target = await getCenter(getTile(app, targetNumber));
  await getTile(app, sourceNumber).hover();
  await app.page.mouse.down();
  await app.page.getByTestId("page-drop-target").waitFor();
  await app.page.mouse.move(target.x, target.y, { steps: 4 });
  await app.page.mouse.up();
}
