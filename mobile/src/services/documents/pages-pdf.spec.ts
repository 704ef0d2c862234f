import { renderPagePhoto } from "../../../../test/scanner/page-photos";
import {
  createScannerHandlers,
  DOCUMENT_ID,
  listProcessedPages,
  scanPhoto,
} from "../../../../test/scanner/scanner-phones";
import { buildContext } from "../../../../test/support/pdf-build-context";
import { readPdfText } from "../../../../test/support/pdf-reader";
import { setUpSimulatedPhones } from "../../../../test/support/simulated-phones";
import { rotatePages } from "../scanner/edit-pages";
import { buildPagesPdf } from "./pages-pdf";

const startPhone = setUpSimulatedPhones();
let phone;
let page;

async function buildPdf() {
  return (await buildPagesPdf(phone.scope, { documentId: DOCUMENT_ID }, buildContext)).bytes;
}

beforeEach(async () => {
  phone = await startPhone({ jobHandlers: createScannerHandlers() });
  await scanPhoto(phone, await renderPagePhoto(1));
  [page] = await listProcessedPages(phone);
  const line = {
    text: "Fractions",
    confidence: 1,
    box: { x: 0.1, y: 0.1, width: 0.3, height: 0.03 },
  };
  const { id: pageId, imageKey } = page;
  await phone.records.createRecord("recognition", {
    pageId,
    imageKey,
    lang: "en",
    text: line.text,
    lines: [line],
  });
});

test("the recognized lines are the PDF's text layer", async () => {
  expect(await readPdfText(await buildPdf())).toEqual(["Fractions"]);
});

test("lines from an earlier image of the page are left out", async () => {
  await rotatePages(phone.scope, [page]);
  expect(await readPdfText(await buildPdf())).toEqual([""]);
});

test("the PDF waits for a queued edit, and embeds the resulting JPEG unchanged", async () => {
  await rotatePages(phone.scope, [page]);
  const pdf = Buffer.from(await buildPdf());
  const [{ imageKey }] = await listProcessedPages(phone);
  expect(pdf.includes(await phone.scope.media.readBytes(imageKey))).toBe(true);
});
