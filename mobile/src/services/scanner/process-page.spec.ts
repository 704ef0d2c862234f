import { MAX_DOCUMENT_PAGE_COUNT } from "@dogear/contract";
import { createSpreadTexture } from "../../../../bench/edges/page-textures";
import {
  FULL_FRAME,
  PHOTO_SIZE,
  renderDeskPhoto,
  renderPagePhoto,
} from "../../../../test/scanner/page-photos";
import {
  createScannerHandlers,
  DOCUMENT_ID,
  inspectPages,
  listProcessedPages,
  scanPhoto,
} from "../../../../test/scanner/scanner-phones";
import { setUpSimulatedPhones } from "../../../../test/support/simulated-phones";
import { restorePages } from "../documents/restore-pages";
import { retakePage, rotatePages, setPageCorners, setPageFilter, undoRetake } from "./edit-pages";
import { findInterruptedScan, finishScan, PageLimitError } from "./scan-session";

const startPhone = setUpSimulatedPhones();
const recognizePage = jest.fn();
let phone;
let firstPhoto;
let secondPhoto;

beforeAll(async () => {
  [firstPhoto, secondPhoto] = await Promise.all([renderPagePhoto(1), renderPagePhoto(2)]);
});

beforeEach(async () => {
  recognizePage.mockClear();
  phone = await startPhone({ jobHandlers: createScannerHandlers(recognizePage) });
});

async function scanPage(photo = firstPhoto) {
  await scanPhoto(phone, photo);
  const [page] = await listProcessedPages(phone);
  return page;
}

describe("scanning", () => {
  it("keeps a page that fills the frame whole, and marks it for review", async () => {
    const page = await scanPage(await renderPagePhoto(1, FULL_FRAME));
    expect(page).toMatchObject({ corners: FULL_FRAME, needsReview: true });
    expect(await inspectPages(phone)).toMatchObject([PHOTO_SIZE]);
  });

  it("splits an open book at its spine, left page first", async () => {
    const corners = [40, 40, 440, 40, 440, 320, 40, 320];
    const size = { width: 480, height: 360 };
    const photo = await renderDeskPhoto(corners, createSpreadTexture("glued", 0.45), { size });
    await scanPhoto(phone, photo, { isSpread: true });
    const leftEdges = (await listProcessedPages(phone)).map((page) => page.corners[0]);
    expect(leftEdges).toEqual([expect.closeTo(40, -1), expect.closeTo(220, -1)]);
  });

  it("processes the pages of an interrupted scan after a restart, and offers to resume it", async () => {
    phone.scope.jobs.stopJobs();
    await scanPhoto(phone, firstPhoto);
    await scanPhoto(phone, secondPhoto);
    await phone.restartApp();
    expect(await inspectPages(phone)).toMatchObject([{ pageNumber: 1 }, { pageNumber: 2 }]);
    expect(await findInterruptedScan(phone.scope)).toMatchObject({ pageCount: 2 });
  });

  it("does not offer to resume a finished scan", async () => {
    await scanPage();
    await finishScan(phone.scope, DOCUMENT_ID);
    expect(await findInterruptedScan(phone.scope)).toBeNull();
  });

  it("stores a new document's totals once its pages are processed", async () => {
    await scanPhoto(phone, firstPhoto);
    await finishScan(phone.scope, DOCUMENT_ID);
    const [{ byteCount }] = await listProcessedPages(phone);
    const document = await phone.records.getRecord("document", DOCUMENT_ID);
    expect(document).toMatchObject({ pageCount: 1, bytes: byteCount });
  });

  it("discards a new document whose pages were all deleted", async () => {
    await phone.records.deleteRecords("page", [(await scanPage()).id]);
    await finishScan(phone.scope, DOCUMENT_ID);
    expect(await phone.records.countRecords("document")).toBe(0);
  });

  it("refuses a photo whose pages would exceed the limit", async () => {
    for (let order = 1; order < MAX_DOCUMENT_PAGE_COUNT; order++)
      await phone.records.createRecord("page", { documentId: DOCUMENT_ID, order });
    await expect(scanPhoto(phone, firstPhoto, { isSpread: true })).rejects.toThrow(PageLimitError);
    await scanPhoto(phone, firstPhoto);
    await expect(scanPhoto(phone, secondPhoto)).rejects.toThrow(PageLimitError);
    expect(await listProcessedPages(phone)).toHaveLength(MAX_DOCUMENT_PAGE_COUNT);
  });
});

describe("editing a page", () => {
  it("cuts new corners from the original", async () => {
    await setPageCorners(phone.scope, (await scanPage()).id, FULL_FRAME);
    expect(await inspectPages(phone)).toMatchObject([PHOTO_SIZE]);
  });

  it("applies every edit of a quick succession", async () => {
    const page = await scanPage();
    await rotatePages(phone.scope, [page]);
    await setPageFilter(phone.scope, page.id, "clean");
    await rotatePages(phone.scope, [page]);
    expect(await listProcessedPages(phone)).toMatchObject([{ rotation: 180, filter: "clean" }]);
    expect((await inspectPages(phone))[0].redCenter.y).toBeCloseTo(0.8, 1);
  });

  it("recognizes the text again after a rotation", async () => {
    const page = await scanPage();
    await rotatePages(phone.scope, [page]);
    await phone.waitUntilIdle();
    expect(recognizePage.mock.calls).toEqual([[page.id], [page.id]]);
  });

  it("finds the edges of a retaken photo, and keeps the typed text", async () => {
    const page = await scanPage(await renderPagePhoto(1, FULL_FRAME));
    await phone.records.updateRecord("page", page.id, { ocrText: "My note" });
    await retakePage(phone.scope, page.id, await phone.scope.media.saveBytes(secondPhoto));
    expect(await listProcessedPages(phone)).toMatchObject([
      { ocrText: "My note", needsReview: false },
    ]);
    expect((await inspectPages(phone))[0].maxMarkerError).toBeLessThan(0.02);
  });

  it("undoes a retake that is still being processed", async () => {
    const page = await scanPage();
    await retakePage(phone.scope, page.id, await phone.scope.media.saveBytes(secondPhoto));
    await undoRetake(phone.scope, page);
    expect(await inspectPages(phone)).toMatchObject([{ pageNumber: 1 }]);
  });

  it("processes a page that was deleted before its processing and then restored", async () => {
    await scanPhoto(phone, firstPhoto);
    const deletedRecords = await phone.records.deleteAllRecords("page");
    await phone.waitUntilIdle();
    await restorePages(phone.scope, deletedRecords);
    expect(await inspectPages(phone)).toMatchObject([{ pageNumber: 1 }]);
  });
});
