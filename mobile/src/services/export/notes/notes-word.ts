import type { Language } from "@dogear/contract";
import { Document, HeadingLevel, ImageRun, Packer, Paragraph, TextRun } from "docx";
import type { SharedFile } from "../../../device/sharing/sharing-service";
import { type BuildContext, createStageReporter, mapWithProgress } from "../../pdf/build-context";
import type { PagePhoto } from "../../pdf/jpeg-image";
import { type DecoratedRun, PRINT_COLORS } from "../../pdf/layout/text-style";
import {
  getDoubtfulLegend,
  getPageHeading,
  measureNotesPhoto,
  type Notes,
  splitNotesParagraphs,
} from "./notes";
import { createPhotoPlaceholder, insertPhotos } from "./word-photos";

const WORD_MIME_TYPE = "application/vnd.openxmlformats-officedocument.wordprocessingml.document";
const PIXELS_PER_POINT = 96 / 72;
/** XML cannot hold these, and Word refuses a file that has one. */
const INVALID_XML_CHARACTERS = /(?!\t)[\p{Cc}\ufffe\uffff]/gu;
const THAI_PHRASE = /(\p{Script=Thai}+)/u;

/** Font sizes are in half points, and spacing in twentieths of a point. */
const DEFAULT_STYLES = {
  document: {
    run: { size: 22, font: { ascii: "Calibri", hAnsi: "Calibri", cs: "Tahoma" } },
    paragraph: { spacing: { line: 300 } },
  },
  title: { run: { size: 36, bold: true }, paragraph: { spacing: { after: 120 } } },
  heading1: {
    run: { size: 20, bold: true, color: PRINT_COLORS.secondary },
    paragraph: { keepNext: true, spacing: { before: 360, after: 120 } },
  },
};

const SPELLING_LOCALES: Partial<Record<Language, string>> = {
  vi: "vi-VN",
  ru: "ru-RU",
  fr: "fr-FR",
  de: "de-DE",
};

/** Word chooses fonts, line breaks and the spelling dictionary by these locales. */
function getLocales(language: Language) {
  return {
    value: SPELLING_LOCALES[language] ?? "en-US",
    eastAsia: language === "ja" ? "ja-JP" : "zh-CN",
    bidirectional: "th-TH",
  };
}

function removeInvalidCharacters(text: string): string {
  return text.replace(INVALID_XML_CHARACTERS, "");
}

/** Word breaks Thai between words only in a run that is flagged as a complex script. */
function createTextRuns(run: Partial<DecoratedRun> & { value: string }, language: Language = "en") {
  const phrases = removeInvalidCharacters(run.value).split(THAI_PHRASE).filter(Boolean);
  return phrases.map(
    (text) =>
      new TextRun({
        text,
        language: getLocales(language),
        complexScript: THAI_PHRASE.test(text),
        highlight: run.isMarked ? "yellow" : undefined,
        // docx would otherwise add `w:highlightCs`, which is not in the file format's schema.
        highlightComplexScript: false,
        underline: run.isDoubtful
          ? { type: "dottedHeavy", color: PRINT_COLORS.doubtful }
          : undefined,
      }),
  );
}

async function createPhotoParagraph(photo: PagePhoto, pageIndex: number): Promise<Paragraph> {
  const { rotation, width, height } = await measureNotesPhoto(photo, pageIndex);
  // Word takes the size before rotation.
  const [ownWidth, ownHeight] = rotation % 180 === 0 ? [width, height] : [height, width];
  const transformation = {
    width: ownWidth * PIXELS_PER_POINT,
    height: ownHeight * PIXELS_PER_POINT,
    rotation,
  };
  const data = createPhotoPlaceholder(pageIndex);
  const imageRun = new ImageRun({ type: "jpg", data, transformation });
  return new Paragraph({ alignment: "center", spacing: { after: 200 }, children: [imageRun] });
}

async function createPageParagraphs(notes: Notes, pageIndex: number): Promise<Paragraph[]> {
  const page = notes.pages[pageIndex];
  const heading = getPageHeading(notes, pageIndex);
  return [
    ...(heading ? [new Paragraph({ text: heading, heading: HeadingLevel.HEADING_1 })] : []),
    ...(page.photo ? [await createPhotoParagraph(page.photo, pageIndex)] : []),
    ...splitNotesParagraphs(page).map(
      (runs) =>
        new Paragraph({ children: runs.flatMap((run) => createTextRuns(run, page.language)) }),
    ),
  ];
}

export async function buildNotesWord(
  notes: Notes,
  { reportProgress }: BuildContext,
): Promise<SharedFile> {
  const title = removeInvalidCharacters(notes.title);
  const legend = getDoubtfulLegend(notes);
  const pageParagraphs = await mapWithProgress(
    notes.pages,
    createStageReporter(reportProgress, 0, 0.3),
    (_page, pageIndex) => createPageParagraphs(notes, pageIndex),
  );
  const legendRun =
    legend && new TextRun({ text: legend, size: 18, color: PRINT_COLORS.secondary });
  const children = [
    new Paragraph({ heading: HeadingLevel.TITLE, children: createTextRuns({ value: title }) }),
    ...(legendRun ? [new Paragraph({ children: [legendRun] })] : []),
    ...pageParagraphs.flat(),
  ];
  const document = new Document({
    title,
    creator: "Dogear",
    lastModifiedBy: "Dogear",
    styles: { default: DEFAULT_STYLES },
    sections: [{ children }],
  });
  const wordFile = await Packer.pack(document, "uint8array");
  const bytes = await insertPhotos(
    wordFile,
    notes.pages,
    createStageReporter(reportProgress, 0.3, 1),
  );
  return { fileName: `${title}.docx`, mimeType: WORD_MIME_TYPE, bytes };
}
