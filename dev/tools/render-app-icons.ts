import path from "node:path";
import sharp from "sharp";

const ASSETS_DIRECTORY = path.join(__dirname, "../../mobile/assets");
const BRAND_COLOR = "#55278F";

/** `markScale` and `cornerRadius` are fractions of `size`. */
const ICONS = [
  { fileName: "icon.png", size: 1024, markScale: 0.66, background: BRAND_COLOR, cornerRadius: 0 },
  // Android masks an adaptive icon to its central 61%.
  {
    fileName: "adaptive-icon.png",
    size: 1024,
    markScale: 0.45,
    background: "none",
    cornerRadius: 0,
  },
  {
    fileName: "splash-icon.png",
    size: 512,
    markScale: 0.66,
    background: BRAND_COLOR,
    cornerRadius: 0.26,
  },
  {
    fileName: "favicon.png",
    size: 64,
    markScale: 0.78,
    background: BRAND_COLOR,
    cornerRadius: 0.22,
  },
];

async function renderAppIcons(): Promise<void> {
  for (const { fileName, size, markScale, background, cornerRadius } of ICONS) {
    const mark = await sharp(path.join(ASSETS_DIRECTORY, "mark.svg"))
      .resize(Math.round(size * markScale))
      .toBuffer();
    const tile = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="${size * cornerRadius}" fill="${background}"/></svg>`;
    await sharp(Buffer.from(tile))
      .composite([{ input: mark }])
      .toFile(path.join(ASSETS_DIRECTORY, fileName));
  }
}

void renderAppIcons();
