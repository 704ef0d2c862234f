import { getMean } from "../statistics";
import { type Alignment, getCapacity, isSpeck, type ReadCharacter } from "./alignment";
import { addDoubt, DOUBTFUL_CONFIDENCE } from "./doubt";
import type { InkSymbol } from "./elements";
import { classifyStroke, isReadingOfSign } from "./signs";

/** The characters of each symbol. Ink that nothing accounts for has one character with empty text. */
export type Labels = Map<InkSymbol, ReadCharacter[]>;

/** The confidence of a sign that only its shape shows. */
const SHAPE_CONFIDENCE = 0.9;
const CONFIRMED_CONFIDENCE = 0.99;
const MIN_LETTER_CONFIDENCE = 0.9;
const UNDERLINED_COMPARATORS: Partial<Record<string, string>> = {
  "<": "≤",
  ">": "≥",
  "≤": "≤",
  "≥": "≥",
};
const FULL_WIDTH_FORM = /[％（）＋－／０-９＜＝＞]/g;

type Label = Pick<ReadCharacter, "text" | "confidence">;

/** Confirms, corrects or supplies the reading of a symbol whose shape is that of a sign. */
function labelByShape(
  { sign, glyphs, height, digitHeight }: InkSymbol,
  { text, confidence }: Label,
): Label | undefined {
  if (!sign || !isReadingOfSign(text, sign)) return undefined;
  if (/^[[\]{}]$/.test(text) && sign !== "□" && confidence >= DOUBTFUL_CONFIDENCE) return undefined;
  // These have the outline of an x, so only the reader can tell them apart.
  const isOtherLetter = /^[azZ]$/.test(text) || (/^[X2]$/.test(text) && height > 0.9 * digitHeight);
  if (isOtherLetter && confidence >= MIN_LETTER_CONFIDENCE) return undefined;
  // A plus sign with a broken stem looks like a division sign with a joined dot.
  const mayBePlus = sign === "÷" && text === "+" && glyphs.length < 3;
  if (mayBePlus || isOtherLetter) return { text: sign, confidence: DOUBTFUL_CONFIDENCE };
  if (text) return { text: sign, confidence: CONFIRMED_CONFIDENCE };
  return { text: sign, confidence: sign === "." ? DOUBTFUL_CONFIDENCE : SHAPE_CONFIDENCE };
}

/** Settles the readings that differ only in size or by one stroke: x and X, √ and V, < and ≤. */
function labelBySize(
  { glyphs, width, height, digitHeight }: InkSymbol,
  { text, confidence }: Label,
): Label | undefined {
  const comparator = UNDERLINED_COMPARATORS[text];
  if (comparator && glyphs.length === 2) {
    const hasBar = glyphs.some((glyph) => classifyStroke(glyph, digitHeight) === "bar");
    return {
      text: comparator,
      confidence: hasBar || comparator === text ? SHAPE_CONFIDENCE : DOUBTFUL_CONFIDENCE,
    };
  }
  // Blur joins the bar of ≤ to the rest.
  if (comparator && glyphs[0].shape === "footed")
    return {
      text: comparator,
      confidence: comparator === text ? SHAPE_CONFIDENCE : DOUBTFUL_CONFIDENCE,
    };
  if (/^[√Vv]$/.test(text) && height > 1.08 * digitHeight)
    return { text: "√", confidence: SHAPE_CONFIDENCE };
  if (height < 0.5 * digitHeight || height > 0.9 * digitHeight) return undefined;
  if (/^[xX×]$/.test(text))
    return { text: "x", confidence: Math.max(confidence, SHAPE_CONFIDENCE) };
  const mayBeItalicX =
    /^[cTr∞]?$/.test(text) &&
    confidence < MIN_LETTER_CONFIDENCE &&
    width > 0.95 * height &&
    width < 1.3 * height;
  return mayBeItalicX ? { text: "x", confidence: DOUBTFUL_CONFIDENCE } : undefined;
}

/** More ink than the digits need is a lost character, a touching exponent, a recurring dot or a pen stroke. */
function fitsDigits({ width, height, digitHeight }: InkSymbol, digitCount: number): boolean {
  const relativeHeight = height / digitHeight;
  return relativeHeight > 0.8 && relativeHeight < 1.2 && width < (digitCount + 0.05) * height;
}

function labelSymbol(symbol: InkSymbol, reading: ReadCharacter[]): ReadCharacter[] {
  const characters = reading.map(({ text, confidence }, index) => ({
    text: text.replace(FULL_WIDTH_FORM, (form) => form.normalize("NFKC")),
    confidence,
    x: symbol.left + (symbol.width * (index + 0.5)) / reading.length,
  }));
  const text = characters.map((character) => character.text).join("");
  const whole = { text, confidence: getMean(characters.map((character) => character.confidence)) };
  const label = labelByShape(symbol, whole) ?? labelBySize(symbol, whole);
  if (label) return [{ ...label, x: symbol.centerX }];
  if (text === "") return isSpeck(symbol) ? [] : [{ text, confidence: 0, x: symbol.centerX }];

  const hasTouchingExponent =
    /[a-z][23]$/.test(text) && symbol.baseline - symbol.top > 1.12 * symbol.digitHeight;
  if (hasTouchingExponent) {
    const [exponent] = characters.splice(-1);
    return [...characters, addDoubt({ ...exponent, text: exponent.text === "2" ? "²" : "³" })];
  }
  // The reader returns ² for most raised digits, and confuses signs that no shape has confirmed.
  const isGuess = /[-+=÷²³]/.test(text) || characters.length > getCapacity(symbol);
  const isContradicted = /^\d+$/.test(text) && !fitsDigits(symbol, text.length);
  return isGuess || isContradicted ? characters.map(addDoubt) : characters;
}

/** Reconciles what was read with the shape and size of each symbol's ink. */
export function labelSymbols(alignment: Alignment): Labels {
  return new Map([...alignment].map(([symbol, reading]) => [symbol, labelSymbol(symbol, reading)]));
}
