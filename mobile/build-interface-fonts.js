const { mkdirSync, readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const OUTPUT_DIRECTORY = path.join(__dirname, "assets/generated");
const WEIGHTS = ["400Regular", "600SemiBold", "700Bold", "800ExtraBold"];
const DISABLED_FEATURE_TAGS = ["calt", "liga"];

/** Lists the tag and position of each record in an OpenType record array. */
function listRecords(font, { start, count, recordLength }) {
  return Array.from({ length: count }, (_, index) => {
    const position = start + index * recordLength;
    return { tag: font.toString("latin1", position, position + 4), position };
  });
}

/** Sets the lookup count of each disabled feature in the GSUB table of `font` to zero. */
function disableLigatures(font) {
  const tables = listRecords(font, { start: 12, count: font.readUInt16BE(4), recordLength: 16 });
  const tableStart = font.readUInt32BE(tables.find(({ tag }) => tag === "GSUB").position + 8);
  const listStart = tableStart + font.readUInt16BE(tableStart + 6);
  const count = font.readUInt16BE(listStart);
  const features = listRecords(font, { start: listStart + 2, count, recordLength: 6 });
  for (const { tag, position } of features) {
    const featureStart = listStart + font.readUInt16BE(position + 4);
    if (DISABLED_FEATURE_TAGS.includes(tag)) font.writeUInt16BE(0, featureStart + 2);
  }
}

/**
 * Writes Plus Jakarta Sans without its ligatures, which draw `3x-7` as `3×-7`, and returns the
 * paths. A style cannot do this: on a phone, `fontVariant` ignores the values that disable them.
 */
exports.buildInterfaceFonts = function buildInterfaceFonts(outputDirectory = OUTPUT_DIRECTORY) {
  mkdirSync(outputDirectory, { recursive: true });
  return WEIGHTS.map((weight) => {
    const fileName = `PlusJakartaSans_${weight}.ttf`;
    const font = readFileSync(
      require.resolve(`@expo-google-fonts/plus-jakarta-sans/${weight}/${fileName}`),
    );
    disableLigatures(font);
    const outputPath = path.join(outputDirectory, fileName);
    writeFileSync(outputPath, font);
    return outputPath;
  });
};
