import type { Rotation } from "@dogear/contract";
import { MersenneTwister19937, Random } from "random-js";
import sharp from "sharp";
import { typesetText } from "./typeset-text";

const MARGIN_EM = 1.5;
const COLUMN_GAP_EM = 3;

/** `shadow` is the fraction of light lost across the photo; `noise` is in 8-bit levels. */
const CONDITIONS = {
  clean: { paper: "#fff", ink: "#000", maxSkewDegrees: 0, blurSigma: 0, shadow: 0, noise: 0 },
  plain: {
    paper: "#ece8de",
    ink: "#222",
    maxSkewDegrees: 2,
    blurSigma: 0.7,
    shadow: 0.25,
    noise: 6,
  },
  dim: { paper: "#85817a", ink: "#333", maxSkewDegrees: 4, blurSigma: 1, shadow: 0.45, noise: 8 },
};

export interface PhotoOptions {
  /** `clean` is a screenshot, `plain` an ordinary photo, and `dim` a poor one. */
  condition?: keyof typeof CONDITIONS;
  /** Determines the skew, the side of the shadow and the noise. */
  seed?: number;
  /** The page's width in pixels, before skew and rotation. */
  width?: number;
  fontSize?: number;
  /** Overrides the seeded skew. */
  skewDegrees?: number;
  /** Turns the pixels clockwise, without an EXIF orientation. */
  rotation?: Rotation;
}

function drawPage(columns: string[], width: number, fontSize: number, ink: string): Buffer {
  const columnPitch = (width / fontSize - 2 * MARGIN_EM + COLUMN_GAP_EM) / columns.length;
  const blocks = columns.map((column) => typesetText(column, columnPitch - COLUMN_GAP_EM));
  const height = (Math.max(...blocks.map((block) => block.height)) + 2 * MARGIN_EM) * fontSize;
  const groups = blocks.map(
    ({ svg }, index) =>
      `<g transform="translate(${MARGIN_EM + index * columnPitch} ${MARGIN_EM})">${svg}</g>`,
  );
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${Math.ceil(height)}">` +
      `<g color="${ink}" fill="${ink}" transform="scale(${fontSize})">${groups.join("")}</g></svg>`,
  );
}

/**
 * Renders text with `$…$` formulas as a JPEG photo of a printed page. An array gives one column
 * for each item. The result is deterministic, and needs no system font.
 */
export async function renderPhoto(
  source: string | string[],
  options: PhotoOptions = {},
): Promise<Buffer> {
  const { condition = "plain", seed = 1, width = 1_000, fontSize = 32, rotation = 0 } = options;
  const { paper, ink, maxSkewDegrees, blurSigma, shadow, noise } = CONDITIONS[condition];
  const random = new Random(MersenneTwister19937.seed(seed));
  const skewDegrees = options.skewDegrees ?? random.real(-maxSkewDegrees, maxSkewDegrees);
  const { data, info } = await sharp(drawPage([source].flat(), width, fontSize, ink))
    .flatten({ background: paper })
    .rotate(skewDegrees, { background: paper })
    .blur(blurSigma || false)
    .raw()
    .toBuffer({ resolveWithObject: true });

  const brightColumn = random.pick([0, info.width]);
  const pixels = new Uint8ClampedArray(data);
  for (let pixelIndex = 0; pixelIndex < info.width * info.height; pixelIndex++) {
    const light = 1 - (shadow * Math.abs((pixelIndex % info.width) - brightColumn)) / info.width;
    const grain = (noise * random.int32()) / 2 ** 31;
    for (let channel = 0; channel < info.channels; channel++) {
      const index = pixelIndex * info.channels + channel;
      pixels[index] = pixels[index] * light + grain;
    }
  }
  const raw = { width: info.width, height: info.height, channels: info.channels };
  return sharp(pixels, { raw }).rotate(rotation).jpeg({ quality: 80 }).toBuffer();
}
