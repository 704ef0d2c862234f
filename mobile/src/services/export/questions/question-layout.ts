import { fitSize } from "@dogear/contract";
import { splitOptions, type StemOption } from "@dogear/text";
import type { JpegImage } from "../../pdf/jpeg-image";
import {
  addHangingLabel,
  concatenateLines,
  createGap,
  indentLines,
  type Line,
  overlayLines,
} from "../../pdf/layout/lines";
import { layOutLabel, layOutMarkup } from "../../pdf/layout/text-layout";
import { narrowStyle, type TextStyle } from "../../pdf/layout/text-style";
import type { Picture, QuestionContent } from "./question-content";

/** `maxScale` is in points a pixel, and keeps a small picture from being enlarged until it blurs. */
const PICTURE_LIMITS = {
  figure: { maxHeight: 160, maxScale: 0.6 },
  photo: { maxHeight: 280, maxScale: 0.5 },
};
const MIN_BLANK_LENGTH = 12;
const PICTURE_MARGIN = 5;
const OPTION_INDENT_EM = 1.6;
const COLUMN_GAP_EM = 1.2;
const OPTIONS_GAP_EM = 0.3;

export type PictureLoader = (picture: Picture) => Promise<JpegImage>;

export interface QuestionStyle extends TextStyle {
  loadPicture: PictureLoader;
}

async function layOutPicture(picture: Picture, style: QuestionStyle): Promise<Line> {
  const image = await style.loadPicture(picture);
  const { maxHeight, maxScale } = PICTURE_LIMITS[picture.kind];
  const { width, height } = fitSize(image, { width: style.width, height: maxHeight }, maxScale);
  return {
    width,
    height: height + 2 * PICTURE_MARGIN,
    // A question's number then aligns with the top of a picture that starts the question.
    baseline: PICTURE_MARGIN + style.size,
    graphics: [{ kind: "image", x: 0, y: PICTURE_MARGIN, width, height, image, rotation: 0 }],
  };
}

/** Puts pictures side by side while they fit. */
export async function layOutPictures(pictures: Picture[], style: QuestionStyle): Promise<Line[]> {
  const rows: Line[] = [];
  for (const picture of pictures) {
    const line = await layOutPicture(picture, style);
    const extendedRow = concatenateLines([...rows.slice(-1), line], COLUMN_GAP_EM * style.size);
    if (rows.length > 0 && extendedRow.width <= style.width) rows[rows.length - 1] = extendedRow;
    else rows.push(line);
  }
  return rows;
}

/** Sets options on one row, in two columns or one below another: the first in which none wraps. */
function layOutOptions(options: StemOption[], style: TextStyle): Line[] {
  const indent = OPTION_INDENT_EM * style.size;
  const optionLines = options.map(({ label, text }) => {
    const textLines = layOutMarkup(text, narrowStyle(style, indent));
    return addHangingLabel(layOutLabel(`${label}.`, style), textLines, indent);
  });
  const cells = optionLines.flat();
  const minColumnWidth = Math.max(...cells.map((cell) => cell.width)) + COLUMN_GAP_EM * style.size;
  const columnCount = [Math.max(4, options.length), options.length, 2].find(
    (count) => count * minColumnWidth <= style.width,
  );
  if (!columnCount || cells.length > options.length) return cells;

  const columnWidth = style.width / columnCount;
  return Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) => {
    const row = cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
    return overlayLines(row.flatMap((cell, index) => indentLines([cell], index * columnWidth)));
  });
}

/** Makes blanks long enough to write in. */
function widenBlanks(markup: string): string {
  return markup
    .replace(/_{3,}/g, (blank) => blank.padEnd(MIN_BLANK_LENGTH, "_"))
    .replace(/（ *）/g, "（\u3000\u3000）");
}

/** Lays out a question's text, then its pictures, then its options. */
export async function layOutQuestion(
  { stem, pictures }: QuestionContent,
  style: QuestionStyle,
): Promise<Line[]> {
  const { body, options } = splitOptions(stem);
  const lines = [
    ...(body ? layOutMarkup(widenBlanks(body), style) : []),
    ...(await layOutPictures(pictures, style)),
  ];
  if (options.length === 0) return lines;
  return [...lines, createGap(OPTIONS_GAP_EM * style.size), ...layOutOptions(options, style)];
}
