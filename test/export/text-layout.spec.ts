import { loadFontSet } from "@dogear/mobile/src/services/pdf/fonts/font-set";
import type { Line } from "@dogear/mobile/src/services/pdf/layout/lines";
import { layOutMarkup, layOutPlainText } from "@dogear/mobile/src/services/pdf/layout/text-layout";
import type { TextStyle } from "@dogear/mobile/src/services/pdf/layout/text-style";
import fc from "fast-check";
import { buildContext } from "../support/pdf-build-context";
import { SENTENCES } from "./export-fixtures";

const WIDTHS = [70, 85, 100, 115, 130];
let style: TextStyle;

beforeAll(async () => {
  style = {
    fonts: await loadFontSet(buildContext.loadFont),
    width: 100,
    size: 10,
    color: "#000000",
  };
});

function getLineText(line: Line): string {
  const clusters = line.graphics.flatMap((graphic) =>
    graphic.kind === "text" ? graphic.clusters : [],
  );
  return clusters.map((cluster) => cluster.text).join("");
}

function wrapAtEachWidth(text: string): string[] {
  return WIDTHS.flatMap((width) => layOutPlainText(text, { ...style, width }).map(getLineText));
}

test.each(Object.entries(SENTENCES))("the fonts have every glyph of %s", (_language, sentence) => {
  const glyphs = style.fonts.shapeText(sentence).flatMap((cluster) => cluster.glyphs);
  expect(glyphs.filter((glyph) => glyph.id === 0)).toEqual([]);
});

test("decomposed Vietnamese gets the same glyphs as composed", () => {
  const listGlyphs = (text: string) => style.fonts.shapeText(text).map(({ glyphs }) => glyphs);
  expect(listGlyphs(SENTENCES.vi.normalize("NFD"))).toEqual(listGlyphs(SENTENCES.vi));
});

test("no Chinese line starts with closing or ends with opening punctuation", () => {
  const lines = wrapAtEachWidth("已知（如图），甲、乙两地相距很远。他说：“快走！”求路程，并验算。");
  expect(lines.filter((line) => /^[，。、）：！”]|[（“]$/.test(line))).toEqual([]);
});

test("Thai lines break between words", () => {
  const words = ["ห้อง", "เรียน", "ของ", "คุณ", "มี", "นักเรียน", "กี่", "คน"];
  const wholeWords = new RegExp(`^(${words.join("|")})+$`);
  expect(wrapAtEachWidth(words.join("")).filter((line) => !wholeWords.test(line))).toEqual([]);
});

test("English lines break at spaces", () => {
  const lines = layOutPlainText("Find the perimeter of the rectangle.", style);
  expect(lines.map(getLineText)).toEqual(["Find the perimeter of", "the rectangle."]);
});

test("a formula that cannot wrap shrinks to its line", () => {
  const [line] = layOutMarkup("$\\sqrt{1+2+3+4+5+6+7+8+9+10+11+12}$", style);
  expect(line.width).toBeLessThanOrEqual(style.width);
});

test("any text stays within its width", () => {
  const property = fc.property(
    fc.string({ unit: "grapheme", maxLength: 60, size: "max" }),
    (text) => layOutPlainText(text, style).every((line) => line.width <= style.width + 1e-6),
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test("a word wider than the line is divided without losing a letter", () => {
  const lines = layOutPlainText("x".repeat(50), style).map(getLineText);
  expect(lines.map((line) => line.length)).toEqual([18, 18, 14]);
});
