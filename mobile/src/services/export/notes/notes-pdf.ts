import type { SharedFile } from "../../../device/sharing/sharing-service";
import { type BuildContext, createStageReporter, mapWithProgress } from "../../pdf/build-context";
import { loadFontSet } from "../../pdf/fonts/font-set";
import type { PagePhoto } from "../../pdf/jpeg-image";
import { centerLines, createGap, createRule, type Line } from "../../pdf/layout/lines";
import { createBodyStyle, createCaptionStyle, layOutPages } from "../../pdf/layout/pages";
import type { Block } from "../../pdf/layout/pagination";
import { layOutParagraphs, layOutPlainText } from "../../pdf/layout/text-layout";
import { PRINT_COLORS, type TextStyle } from "../../pdf/layout/text-style";
import { writePdf } from "../../pdf/writer/write-pdf";
import {
  getDoubtfulLegend,
  getPageHeading,
  measureNotesPhoto,
  type Notes,
  splitNotesParagraphs,
} from "./notes";

const TITLE_FONT_SIZE = 18;
const GAPS = { afterTitle: 10, afterHeading: 8, afterPhoto: 12, afterPage: 24 };

function layOutTitle(notes: Notes, style: TextStyle): Block {
  const legend = getDoubtfulLegend(notes);
  const lines = [
    ...layOutPlainText(notes.title, { ...style, size: TITLE_FONT_SIZE, isBold: true }),
    ...(legend ? layOutPlainText(legend, createCaptionStyle(style)) : []),
  ];
  return { lines, gapAfter: GAPS.afterTitle };
}

function layOutHeading(heading: string, style: TextStyle): Line[] {
  return [
    ...layOutPlainText(heading, { ...createCaptionStyle(style), isBold: true }),
    createRule(style.width, 0.5, PRINT_COLORS.secondary),
    createGap(GAPS.afterHeading),
  ];
}

async function layOutPhoto(photo: PagePhoto, pageIndex: number, style: TextStyle) {
  const placement = await measureNotesPhoto(photo, pageIndex);
  const line: Line = {
    width: placement.width,
    height: placement.height + GAPS.afterPhoto,
    baseline: 0,
    graphics: [{ kind: "image", x: 0, y: 0, ...placement }],
  };
  return centerLines([line], style.width);
}

/** The heading, the photo and the first line stay together, and the other lines flow. */
async function layOutNotesPage(notes: Notes, pageIndex: number, style: TextStyle) {
  const page = notes.pages[pageIndex];
  const heading = getPageHeading(notes, pageIndex);
  const [firstLine, ...otherLines] = layOutParagraphs(splitNotesParagraphs(page), style);
  const openingLines = [
    ...(heading ? layOutHeading(heading, style) : []),
    ...(page.photo ? await layOutPhoto(page.photo, pageIndex, style) : []),
    firstLine,
  ];
  const blocks: Block[] = [
    { lines: openingLines },
    ...otherLines.map((line) => ({ lines: [line] })),
  ];
  blocks[blocks.length - 1].gapAfter = GAPS.afterPage;
  return blocks;
}

export async function buildNotesPdf(
  notes: Notes,
  { loadFont, reportProgress }: BuildContext,
): Promise<SharedFile> {
  const { title } = notes;
  const fonts = await loadFontSet(loadFont);
  const style = createBodyStyle(fonts, "a4");
  const pageBlocks = await mapWithProgress(
    notes.pages,
    createStageReporter(reportProgress, 0, 0.5),
    (_page, pageIndex) => layOutNotesPage(notes, pageIndex, style),
  );
  const blocks = [layOutTitle(notes, style), ...pageBlocks.flat()];
  const pages = layOutPages(blocks, { footerText: title, paperSize: "a4", fonts });
  const reportWriting = createStageReporter(reportProgress, 0.5, 1);
  return writePdf(title, pages, { loadFont, reportProgress: reportWriting });
}
