import type { Rectangle } from "@dogear/contract";
import { PDFiumLibrary } from "@hyzyla/pdfium";

export interface RenderedPage {
  text: string;
  width: number;
  height: number;
  /** RGBA, row by row. */
  pixels: Uint8Array;
}

export type ColorPredicate = (red: number, green: number, blue: number) => boolean;

const isInk: ColorPredicate = (red, green, blue) => red < 140 && green < 140 && blue < 140;
export const isRed: ColorPredicate = (red, green, blue) => red > 200 && green < 80 && blue < 80;

let library: Promise<PDFiumLibrary> | undefined;

async function openPdf(bytes: Uint8Array) {
  library ??= PDFiumLibrary.init();
  return (await library).loadDocument(bytes);
}

/** Extracts the text of each page, without rendering. */
export async function readPdfText(bytes: Uint8Array): Promise<string[]> {
  const document = await openPdf(bytes);
  const texts = Array.from(document.pages(), (page) => page.getText());
  document.destroy();
  return texts;
}

/** Renders each page at `scale` pixels a point. */
export async function readPdf(bytes: Uint8Array, scale = 2): Promise<RenderedPage[]> {
  const document = await openPdf(bytes);
  const pages: RenderedPage[] = [];
  for (const page of document.pages()) {
    const text = page.getText();
    const { width, height, data } = await page.render({ scale, render: "bitmap" });
    pages.push({ text, width, height, pixels: data });
  }
  document.destroy();
  return pages;
}

/** Returns the bounds of each group of consecutive pixel rows that contain the color, top first. */
export function findBands({ width, height, pixels }: Omit<RenderedPage, "text">, hasColor = isInk) {
  const bands: Rectangle[] = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offset = 4 * (y * width + x);
      if (!hasColor(pixels[offset], pixels[offset + 1], pixels[offset + 2])) continue;
      const band = bands.at(-1);
      if (band && band.y + band.height >= y) extendRectangle(band, x, y);
      else bands.push({ x, y, width: 1, height: 1 });
    }
  }
  return bands;
}

function extendRectangle(rectangle: Rectangle, x: number, y: number) {
  const right = Math.max(rectangle.x + rectangle.width, x + 1);
  rectangle.x = Math.min(rectangle.x, x);
  rectangle.width = right - rectangle.x;
  rectangle.height = y + 1 - rectangle.y;
}

/** Returns one string for each pixel row of `area`, with `#` for ink and a space otherwise. */
export function readInkRows({ width, pixels }: RenderedPage, area: Rectangle): string[] {
  return Array.from({ length: area.height }, (_row, rowIndex) =>
    Array.from({ length: area.width }, (_column, columnIndex) => {
      const offset = 4 * ((area.y + rowIndex) * width + area.x + columnIndex);
      return isInk(pixels[offset], pixels[offset + 1], pixels[offset + 2]) ? "#" : " ";
    }).join(""),
  );
}

/** Returns the part of `page` inside `area`, which is in pixels. */
export function cropPage(page: RenderedPage, { x, y, width, height }: Rectangle): RenderedPage {
  const rows = Array.from({ length: height }, (_row, rowIndex) => {
    const start = 4 * ((y + rowIndex) * page.width + x);
    return page.pixels.subarray(start, start + 4 * width);
  });
  return { text: "", width, height, pixels: Buffer.concat(rows) };
}
