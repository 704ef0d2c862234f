import type { PixelImage } from "../image";
import type { ScalarImage } from "../ocr/connected-components";
import { normalizeContrast } from "../ocr/contrast";
import type { LineReader } from "../ocr/engine";
import { getAspectRatio, padRegion, type Region } from "../ocr/region";
import { sampleRegion } from "../ocr/sample-region";
import type { RecognizedCharacter } from "../recognized-page";
import { clampValue } from "../statistics";

const LINE_HEIGHT = 48;
const MAX_LINE_WIDTH = 4_000;
const MAX_CONTRAST_GAIN = 6;
/** In line heights. The detector's box can cut off stacked tone marks. */
const LINE_MARGIN = 0.12;
const MAX_INK_LEVEL = 150;
const INK_MARGIN_PX = 4;

/** Vowel and tone marks. The Thai model finds few in other scripts or in upside-down Thai. */
export const THAI_MARK = /(?=\p{Script=Thai})\p{M}/gu;

/** For `worker.setParameters` of tesseract.js, after each change of language. */
export const TESSERACT_PARAMETERS: Record<string, string> = {
  // Mode 13 takes the image as one raw line, without layout analysis.
  tessedit_pageseg_mode: "13",
  tessedit_do_invert: "0",
  // Otherwise Thai and Japanese get a space after every word.
  preserve_interword_spaces: "1",
  user_defined_dpi: "300",
};

/** Reads one line from an image file, as `worker.recognize(file).data` of tesseract.js does. */
export type TesseractRecognizer = (
  imageFile: Uint8Array,
) => Promise<{ text: string; confidence: number }>;

function sampleGrayLine(image: PixelImage, region: Region): ScalarImage {
  const width = clampValue(
    Math.round(getAspectRatio(region) * LINE_HEIGHT),
    LINE_HEIGHT / 2,
    MAX_LINE_WIDTH,
  );
  const { data } = sampleRegion(image, region, width, LINE_HEIGHT);
  const planeSize = width * LINE_HEIGHT;
  const levels = data
    .subarray(0, planeSize)
    .map(
      (blue, index) =>
        0.11 * blue + 0.59 * data[planeSize + index] + 0.3 * data[2 * planeSize + index],
    );
  normalizeContrast(levels, MAX_CONTRAST_GAIN);
  return { width, height: LINE_HEIGHT, data: levels };
}

/** Returns the columns from the first ink to the last. Tesseract invents letters in a wide margin. */
function findInkedColumns({ data, width }: ScalarImage): { start: number; end: number } {
  const hasInk = new Array<boolean>(width).fill(false);
  data.forEach((level, index) => {
    if (level < MAX_INK_LEVEL) hasInk[index % width] = true;
  });
  if (!hasInk.includes(true)) return { start: 0, end: width };
  return {
    start: Math.max(0, hasInk.indexOf(true) - INK_MARGIN_PX),
    end: Math.min(width, hasInk.lastIndexOf(true) + 1 + INK_MARGIN_PX),
  };
}

/** Returns `region` as a binary PGM file, which Tesseract reads and which needs no encoder. */
function renderLineFile(image: PixelImage, region: Region): Uint8Array {
  const line = sampleGrayLine(image, region);
  const { start, end } = findInkedColumns(line);
  const header = new TextEncoder().encode(`P5\n${end - start} ${line.height}\n255\n`);
  const file = new Uint8Array(header.length + (end - start) * line.height);
  file.set(header);
  for (let row = 0; row < line.height; row++) {
    const levels = line.data.subarray(row * line.width + start, row * line.width + end);
    file.set(levels, header.length + row * (end - start));
  }
  return file;
}

/** The Thai model is nearly as confident in upside-down text, but reads it without marks. */
function calibrateConfidence(text: string, percentage: number): number {
  const isImplausibleThai = /\p{Script=Thai}{8}/u.test(text) && !text.match(THAI_MARK);
  return (percentage / 100) * (isImplausibleThai ? 0.85 : 1);
}

/** Tesseract scores words, not characters, so each character gets its line's confidence. */
function splitIntoCharacters(text: string, confidence: number): RecognizedCharacter[] {
  // Tesseract writes the Thai vowel SARA AM as two code points, which NFC does not compose.
  const characters = [
    ...text
      .trim()
      .replace(/\s+/g, " ")
      .replace(/\u0e4d([\u0e48-\u0e4b]?)\u0e32/g, "$1\u0e33"),
  ];
  return characters.map((character, index) => ({
    text: character,
    confidence,
    position: (index + 0.5) / characters.length,
  }));
}

export function createTesseractLineReader(recognize: TesseractRecognizer): LineReader {
  return async (image, regions) => {
    const lines = [];
    for (const region of regions) {
      const { text, confidence } = await recognize(
        renderLineFile(image, padRegion(region, LINE_MARGIN, LINE_MARGIN)),
      );
      lines.push(splitIntoCharacters(text, calibrateConfidence(text, confidence)));
    }
    return lines;
  };
}
