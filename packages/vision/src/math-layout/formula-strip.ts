import type { PixelImage } from "../image";
import type { LineReader } from "../ocr/engine";
import { sampleRegion } from "../ocr/sample-region";
import { isSpace } from "../ocr/spacing";
import { getMean } from "../statistics";
import { alignCharacters, type Alignment, type Slot } from "./alignment";
import { type Box, createBox, mergeBoxes, padBox, toRegion } from "./box";
import type { InkSymbol } from "./elements";

// Sizes are in pixels of the strip.
const STRIP_HEIGHT = 48;
const DIGIT_HEIGHT = 26;
const BASELINE = 37;
const RUN_GAP = 8;
const INK_MARGIN = 1.5;
const PAPER_SAMPLE_SIDE = 12;

/** A run of symbols, and the rectangles that it is copied from and to. */
interface Piece {
  source: Box;
  target: Box;
  slots: Slot[];
}

function layOutRun(run: InkSymbol[], left: number): Piece {
  const ink = mergeBoxes(run);
  const scale = Math.min(
    DIGIT_HEIGHT / run[0].digitHeight,
    (STRIP_HEIGHT - 2 * INK_MARGIN) / ink.height,
  );
  const source = padBox(ink, INK_MARGIN / scale, INK_MARGIN / scale);
  const [width, height] = [source.width, source.height].map((size) => Math.round(size * scale));
  const ascent = (getMean(run.map((symbol) => symbol.baseline)) - source.top) * scale;
  const top = Math.max(0, Math.min(STRIP_HEIGHT - height, Math.round(BASELINE - ascent)));
  const toStripX = (x: number) => left + (x - source.left) * scale;
  return {
    source,
    target: createBox(left, top, left + width, top + height),
    slots: run.map((symbol) => ({
      symbol,
      left: toStripX(symbol.left),
      right: toStripX(symbol.right),
    })),
  };
}

/** A tall bracket is a piece of its own, so that shrinking it to fit does not shrink its neighbors. */
function splitAtTallSymbols(run: InkSymbol[]): InkSymbol[][] {
  const runs: InkSymbol[][] = [[]];
  for (const symbol of run) {
    if (symbol.height > 1.7 * symbol.digitHeight) runs.push([symbol], []);
    else runs[runs.length - 1].push(symbol);
  }
  return runs.filter((symbols) => symbols.length > 0);
}

/** Samples the green channel, as an inexpensive luminance. */
function sampleLevels(
  image: PixelImage,
  box: Box,
  angle: number,
  width: number,
  height: number,
): Float32Array {
  const { data } = sampleRegion(image, toRegion(box, angle), width, height);
  return data.subarray(width * height, 2 * width * height);
}

/** Copies a piece as dark ink on white, whatever the light and the color of its paper. */
function drawPiece(
  strip: PixelImage,
  image: PixelImage,
  angle: number,
  { source, target }: Piece,
): void {
  const margin = (source.height / target.height) * DIGIT_HEIGHT;
  const surroundings = sampleLevels(
    image,
    padBox(source, margin, margin),
    angle,
    PAPER_SAMPLE_SIDE,
    PAPER_SAMPLE_SIDE,
  );
  const paperLevel = surroundings.sort()[surroundings.length / 2];
  const gain = 255 / Math.max(paperLevel, 255 - paperLevel);
  sampleLevels(image, source, angle, target.width, target.height).forEach((level, index) => {
    const x = target.left + (index % target.width);
    const y = target.top + Math.floor(index / target.width);
    const offset = 3 * (y * strip.width + x);
    const { data } = strip;
    data[offset] = data[offset + 1] = data[offset + 2] = 255 - gain * Math.abs(level - paperLevel);
  });
}

/**
 * Reads `runs` from a new image in which they stand side by side, at one size and on one baseline.
 * The reader was trained on such lines, and not on stacked or raised symbols.
 */
export async function readAsOneLine(
  image: PixelImage,
  angle: number,
  runs: InkSymbol[][],
  readLines: LineReader,
): Promise<Alignment | null> {
  const pieces: Piece[] = [];
  let width = RUN_GAP;
  for (const run of runs.flatMap(splitAtTallSymbols)) {
    const piece = layOutRun(run, width);
    pieces.push(piece);
    width = piece.target.right + RUN_GAP;
  }
  const data = new Uint8Array(3 * width * STRIP_HEIGHT).fill(255);
  const strip: PixelImage = { width, height: STRIP_HEIGHT, channels: 3, data };
  for (const piece of pieces) drawPiece(strip, image, angle, piece);

  const [characters] = await readLines(strip, [toRegion(createBox(0, 0, width, STRIP_HEIGHT), 0)]);
  const placed = characters
    .filter((character) => !isSpace(character))
    .map(({ text, confidence, position }) => ({ text, confidence, x: position * width }));
  return alignCharacters(
    pieces.flatMap((piece) => piece.slots),
    placed,
    DIGIT_HEIGHT,
  );
}
