import type { Rotation } from "@dogear/contract";
import type { NotesPage } from "@dogear/mobile/src/services/export/notes/notes";
import { buildNotesPdf } from "@dogear/mobile/src/services/export/notes/notes-pdf";
import { buildNotesWord } from "@dogear/mobile/src/services/export/notes/notes-word";
import {
  BuildCanceledError,
  createProgressReporter,
} from "@dogear/mobile/src/services/pdf/build-context";
import { buildDocumentPdf, type DocumentPage } from "@dogear/mobile/src/services/pdf/document-pdf";
import { strFromU8, unzipSync } from "fflate";
import { buildContext } from "../support/pdf-build-context";
import { findBands, isRed, readPdf, readPdfText } from "../support/pdf-reader";
import { createMarkedJpeg, SENTENCES } from "./export-fixtures";

const jpeg = createMarkedJpeg();
const readJpeg = () => jpeg;

describe("a scanned document's PDF", () => {
  async function buildDocument(pages: DocumentPage[], context = buildContext) {
    return (await buildDocumentPdf({ title: "Book", pages }, context)).bytes;
  }

  const createPages = (pageCount: number) => Array(pageCount).fill({ readJpeg });

  test("twenty short documents and then a 300-page one have no blank page", async () => {
    for (const pageCount of [...Array(20).fill(3), 300]) {
      const pages = await readPdf(await buildDocument(createPages(pageCount)), 0.05);
      expect(pages.filter((page) => findBands(page, isRed).length === 1)).toHaveLength(pageCount);
    }
  });

  test("contains the JPEG byte for byte", async () => {
    expect(Buffer.from(await buildDocument(createPages(1))).includes(await jpeg)).toBe(true);
  });

  test("takes a JPEG that is a view into a larger buffer", async () => {
    const view = Buffer.concat([Buffer.alloc(7), await jpeg]).subarray(7);
    const [page] = await readPdf(await buildDocument([{ readJpeg: async () => view }]), 0.1);
    expect(findBands(page, isRed)).toHaveLength(1);
  });

  test.each<[Rotation, string]>([
    [0, "top left"],
    [90, "top right"],
    [180, "bottom right"],
    [270, "bottom left"],
  ])("a rotation of %i° puts the first corner at the %s", async (rotation, expectedCorner) => {
    const [page] = await readPdf(await buildDocument([{ readJpeg, rotation }]), 0.1);
    const [{ x, y }] = findBands(page, isRed);
    expect(`${y < 2 ? "top" : "bottom"} ${x < 2 ? "left" : "right"}`).toBe(expectedCorner);
  });

  const lines = Object.values(SENTENCES).map((text, index) => ({
    text,
    confidence: 1,
    box: { x: 0.1, y: 0.1 * (index + 1), width: 0.5, height: 0.06 },
  }));

  test("has searchable text in all eight languages", async () => {
    const [text] = await readPdfText(await buildDocument([{ readJpeg, lines }]));
    expect(text.split("\r\n")).toEqual(Object.values(SENTENCES));
  });

  test("its text layer changes no pixel", async () => {
    const pages = await readPdf(await buildDocument([{ readJpeg, lines }, { readJpeg }]), 0.5);
    expect(Buffer.compare(pages[0].pixels, pages[1].pixels)).toBe(0);
  });

  test("reports progress that rises to 1", async () => {
    const values: number[] = [];
    const reportProgress = async (progress: number) => void values.push(progress);
    await buildDocument(createPages(5), { ...buildContext, reportProgress });
    expect(values).toEqual(values.toSorted((first, second) => first - second));
    expect(values.at(-1)).toBeCloseTo(1);
  });

  test("reads no more pages once it is canceled", async () => {
    const controller = new AbortController();
    const readAndCancel = jest.fn(() => {
      controller.abort();
      return jpeg;
    });
    const reportProgress = createProgressReporter(controller.signal, jest.fn());
    const pages = Array(10).fill({ readJpeg: readAndCancel });
    const build = buildDocument(pages, { ...buildContext, reportProgress });
    await expect(build).rejects.toThrow(BuildCanceledError);
    expect(readAndCancel).toHaveBeenCalledTimes(1);
  });
});

const MARKED_PAGE: NotesPage = {
  text: "😀 first\r\n\r\nkey idea, blurred word",
  highlights: [{ start: 12, end: 20 }],
  doubtfulRanges: [{ start: 22, end: 29 }],
};

describe("a notes PDF", () => {
  async function renderNotes(page: NotesPage) {
    const file = await buildNotesPdf({ title: "Notes", pages: [page] }, buildContext);
    return (await readPdf(file.bytes))[0];
  }

  test("keeps the gap of an empty line", async () => {
    const [, first, second, third] = findBands(await renderNotes({ text: "H\nH\n\nH" }));
    expect((third.y - second.y) / (second.y - first.y)).toBeCloseTo(2, 0);
  });

  test("highlights only the chosen words", async () => {
    const page = await renderNotes(MARKED_PAGE);
    const bands = findBands(page, (_red, green, blue) => green > 240 && blue < 90);
    expect(bands).toEqual([expect.objectContaining({ width: expect.closeTo(86, -1) })]);
  });

  test("underlines doubtful words in amber", async () => {
    const page = await renderNotes(MARKED_PAGE);
    const bands = findBands(page, (red, green, blue) => red > green + 40 && blue < 20);
    expect(bands).toEqual([expect.objectContaining({ width: expect.closeTo(76, -1) })]);
  });

  test("prints all eight languages", async () => {
    const page = await renderNotes({ text: Object.values(SENTENCES).join("\n") });
    expect(page.text).toContain(Object.values(SENTENCES).join("\r\n"));
  });

  test("includes the page's photo", async () => {
    expect(findBands(await renderNotes({ text: "", photo: { readJpeg } }), isRed)).toHaveLength(1);
  });
});

describe("a notes Word file", () => {
  async function readWordFile(page: NotesPage) {
    const file = await buildNotesWord({ title: "Notes", pages: [page] }, buildContext);
    const entries = unzipSync(file.bytes);
    return { entries, xml: strFromU8(entries["word/document.xml"]) };
  }

  const removeTags = (xml: string) => xml.replace(/<[^>]+>/g, "");

  async function readParagraphs(text: string) {
    const { xml } = await readWordFile({ text });
    return xml
      .match(/<w:p\/>|<w:p>.*?<\/w:p>/g)
      .slice(1)
      .map(removeTags);
  }

  test("has a paragraph for each line, empty ones included", async () => {
    const lines = [...Object.values(SENTENCES), "", "End"];
    expect(await readParagraphs(lines.join("\n"))).toEqual(lines);
  });

  test("keeps markup as text, and drops characters that XML forbids", async () => {
    expect(await readParagraphs("a<b & c\u0000\u000b")).toEqual(["a&lt;b &amp; c"]);
  });

  test.each([
    ["<w:highlight ", "key idea"],
    ["<w:u ", "blurred"],
  ])("applies %s/> to exactly its range", async (element, expectedText) => {
    const runs = (await readWordFile(MARKED_PAGE)).xml.match(/<w:r>.*?<\/w:r>/g);
    expect(runs.filter((run) => run.includes(element)).map(removeTags)).toEqual([expectedText]);
  });

  test("includes the page's photo", async () => {
    const { entries } = await readWordFile({ text: "", photo: { readJpeg } });
    const [, photo] = Object.entries(entries).find(([name]) => name.endsWith(".jpg"));
    expect(Buffer.compare(photo, await jpeg)).toBe(0);
  });
});
