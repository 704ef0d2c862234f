import fontkit from "@pdf-lib/fontkit";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { buildInterfaceFonts } from "./build-interface-fonts";

const outputDirectory = mkdtempSync(path.join(tmpdir(), "dogear-fonts-"));
const fonts = buildInterfaceFonts(outputDirectory).map((file) =>
  fontkit.create(readFileSync(file)),
);
afterAll(() => rmSync(outputDirectory, { recursive: true }));

test("every weight draws the x of 3x-7 as a letter", () => {
  const glyphNames = fonts.map((font) => font.layout("3x-7").glyphs[1].name);
  expect(glyphNames).toEqual(["x", "x", "x", "x"]);
});
