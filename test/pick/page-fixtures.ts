import type { Rectangle } from "@dogear/contract";
import type { PixelImage, RecognizedLine, RecognizedPage } from "@dogear/vision";

export const PAGE_SIZE = 500;
const LINE_HEIGHT = 16;
const CHARACTER_WIDTH = 10;
const MARGIN = 30;
export const ROW_PITCH = 22;

/** A line that is printed `indent` characters from the margin. */
export type IndentedText = [text: string, indent: number];
export type RowContent = string | IndentedText[];

export function getRowTop(rowIndex: number): number {
  return MARGIN + rowIndex * ROW_PITCH;
}

function createLine([text, indent]: IndentedText, top: number): RecognizedLine {
  const left = MARGIN + indent * CHARACTER_WIDTH;
  const [right, bottom] = [left + text.length * CHARACTER_WIDTH, top + LINE_HEIGHT];
  const characters = [...text].map((character, index) => ({
    text: character,
    confidence: 1,
    position: (index + 0.5) / text.length,
  }));
  return {
    text,
    confidence: 1,
    characters,
    corners: [left, top, right, top, right, bottom, left, bottom],
  };
}

function drawOutlines(rectangles: Rectangle[]): PixelImage {
  const data = new Uint8Array(3 * PAGE_SIZE ** 2).fill(255);
  const fillRow = (y: number, left: number, right: number, level: number) =>
    data.fill(level, 3 * (y * PAGE_SIZE + left), 3 * (y * PAGE_SIZE + right));
  for (const { x, y, width, height } of rectangles) {
    for (let row = y; row < y + height; row++) fillRow(row, x, x + width, 0);
    for (let row = y + 2; row < y + height - 2; row++) fillRow(row, x + 2, x + width - 2, 255);
  }
  return { width: PAGE_SIZE, height: PAGE_SIZE, channels: 3, data };
}

/** Returns an image that shows only the outlines of `drawings`, and a page of perfectly read `rows`. */
export function createPage(
  rows: RowContent[],
  drawings: Rectangle[] = [],
): [PixelImage, RecognizedPage] {
  const lines = rows.flatMap((row, rowIndex) => {
    const texts: IndentedText[] = typeof row === "string" ? [[row, 0]] : row;
    return texts.filter(([text]) => text).map((text) => createLine(text, getRowTop(rowIndex)));
  });
  return [drawOutlines(drawings), { width: PAGE_SIZE, height: PAGE_SIZE, rotation: 0, lines }];
}
