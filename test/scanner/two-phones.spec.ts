import { listIds } from "@dogear/mobile/src/offline/records/record-rows";
import { savePageOrder } from "@dogear/mobile/src/services/documents/page-order";
import {
  readReadingPosition,
  saveReadingPosition,
} from "@dogear/mobile/src/services/documents/reading-position";
import { hasLocalOriginal, rotatePages } from "@dogear/mobile/src/services/scanner/edit-pages";
import { finishScan } from "@dogear/mobile/src/services/scanner/scan-session";
import { setUpSimulatedPhones } from "../support/simulated-phones";
import { setUpTestServer } from "../support/test-server";
import { createApiUser } from "../sync/sync-api";
import { renderPagePhoto } from "./page-photos";
import {
  createScannerHandlers,
  DOCUMENT_ID,
  inspectPages,
  listProcessedPages,
  scanPhoto,
} from "./scanner-phones";

const server = setUpTestServer();
const startPhone = setUpSimulatedPhones(server);
let scanningPhone;
let otherPhone;
let pages;
let photos;

async function syncPhones() {
  for (const phone of [scanningPhone, otherPhone, scanningPhone, otherPhone]) {
    await phone.reconnectAndSync();
    await phone.runSync();
  }
}

beforeAll(async () => {
  photos = await Promise.all([1, 2, 3].map((pageNumber) => renderPagePhoto(pageNumber)));
});

beforeEach(async () => {
  const { session } = await createApiUser(server);
  const jobHandlers = createScannerHandlers();
  scanningPhone = await startPhone({ session, jobHandlers });
  otherPhone = await startPhone({ session, jobHandlers });
  for (const photo of photos.slice(0, 2)) await scanPhoto(scanningPhone, photo);
  await finishScan(scanningPhone.scope, DOCUMENT_ID);
  await syncPhones();
  pages = await listProcessedPages(otherPhone);
});

test("a reorder on one phone and a later added page on another both survive", async () => {
  for (const phone of [scanningPhone, otherPhone]) phone.setOnline(false);
  await savePageOrder(scanningPhone.scope, DOCUMENT_ID, listIds(pages).reverse());
  await scanPhoto(otherPhone, photos[2]);
  await finishScan(otherPhone.scope, DOCUMENT_ID);
  await syncPhones();
  for (const phone of [scanningPhone, otherPhone])
    expect((await inspectPages(phone)).map(({ pageNumber }) => pageNumber)).toEqual([2, 1, 3]);
});

test("a phone without the original rotates a page for both phones", async () => {
  expect(await hasLocalOriginal(otherPhone.scope, pages[0].originalKey)).toBe(false);
  await rotatePages(otherPhone.scope, [pages[0]]);
  await otherPhone.waitUntilIdle();
  await rotatePages(otherPhone.scope, [pages[0]]);
  await syncPhones();
  expect((await inspectPages(scanningPhone))[0].redCenter.y).toBeCloseTo(0.8, 1);
});

test("the reading position reaches the other phone", async () => {
  await saveReadingPosition(scanningPhone.scope, DOCUMENT_ID, pages[1].id);
  await syncPhones();
  expect(await readReadingPosition(otherPhone.scope, DOCUMENT_ID)).toBe(pages[1].id);
});
