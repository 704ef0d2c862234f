import { type Font, openSync } from "fontkit";
import { MersenneTwister19937, Random } from "random-js";
import sharp from "sharp";

const FONT_FILE = "@fontsource/long-cang/files/long-cang-chinese-simplified-400-normal.woff2";
const PHOTO_SIZE = { width: 1_200, height: 1_600 };
const PAPER_MARGIN = 80;
const FONT_SIZE = 72;
const RULE_PITCH = 110;
const RULE_COUNT = 11;

const getRuleY = (lineIndex: number) => PAPER_MARGIN + (lineIndex + 1.5) * RULE_PITCH;

function drawLine(font: Font, text: string, lineIndex: number, random: Random) {
  const paths = font.glyphsForString(text).map((glyph, index) => {
    const x = 2 * PAPER_MARGIN + index * FONT_SIZE * 0.95;
    const y = getRuleY(lineIndex) - random.real(18, 25);
    const scale = (FONT_SIZE / font.unitsPerEm) * random.real(0.94, 1.06);
    const transform = `translate(${x} ${y}) rotate(${random.real(-3, 3)}) scale(${scale} ${-scale})`;
    return `<path transform="${transform}" d="${glyph.path.toSVG()}"/>`;
  });
  return paths.join("");
}

/** Renders uneven Chinese handwriting on a ruled sheet that lies askew on a desk. */
export function renderHandwritingPhoto(lines: string[]) {
  const font = openSync(require.resolve(FONT_FILE)) as Font;
  const random = new Random(MersenneTwister19937.seed(1));
  const { width, height } = PHOTO_SIZE;
  const rules = Array.from(
    { length: RULE_COUNT },
    (_, index) => `M${PAPER_MARGIN} ${getRuleY(index)}H${width - PAPER_MARGIN}`,
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="100%" height="100%" fill="#5b4636"/>
      <g transform="rotate(2 ${width / 2} ${height / 2})" fill="#1c2a5a">
        <rect x="${PAPER_MARGIN}" y="${PAPER_MARGIN}" fill="#f3efe2"
          width="${width - 2 * PAPER_MARGIN}" height="${height - 2 * PAPER_MARGIN}"/>
        <path d="${rules.join("")}" stroke="#b9c6d8" stroke-width="2"/>
        ${lines.map((text, index) => drawLine(font, text, index, random)).join("")}
      </g>
    </svg>`;
  return sharp(Buffer.from(svg)).blur(0.6).jpeg().toBuffer();
}
