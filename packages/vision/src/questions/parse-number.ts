import { getText } from "../ocr/text-line";
import type { RecognizedLine } from "../recognized-page";

/** From the outermost to the innermost: `三、`, `1.`, `(2)` and `③`. */
export const NUMBER_STYLES = ["section", "arabic", "parenthesized", "circled"] as const;
export type NumberStyle = (typeof NUMBER_STYLES)[number];

/** A `doubtful` reading could be the start of ordinary text, and an `unlikely` one usually is. */
export type Certainty = "clear" | "doubtful" | "unlikely";

export interface QuestionNumber {
  style: NumberStyle;
  value: number;
  label: string;
  certainty: Certainty;
  /** The length of the text up to the end of the number's punctuation. */
  prefixLength: number;
}

const CHINESE_DIGITS = "一二三四五六七八九";
const CIRCLED_NUMERALS = "①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳";
const ROMAN_NUMERALS = ["I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX", "X"];
/** An answer bracket as in `( B )3.`, a star for difficulty, or a teacher's mark. */
const LEADING_MARKS = /^(?:[(（]\s*[A-GT√×]?\s*[)）]|[\s)）*★☆√✓×.·'"/\\]|[Xx](?=\d+[.．、]))*/;

/** The first pattern of each style that matches gives that style's reading. */
const NUMBER_PATTERNS: Record<NumberStyle, [RegExp, Certainty][]> = {
  section: [
    [/^([一二三四五六七八九十]{1,3})\s*[、.．,，](?![一二三四五六七八九十][、,，年两])/, "clear"],
    [/^第([一二三四五六七八九十]{1,3})(?:部分|大?题|节)/, "clear"],
    [/^(?:Section|SECTION|Part|PART)\s*([A-H]|[IVX]{1,4}|\d)(?![a-z])[.:：]?/, "clear"],
    [/^([IVX]{1,4})[.．、]/, "doubtful"],
    [
      /^([一二三四五六七八九十]{1,3})(?:[\s、,，]|(?=$|选择|填空|判断|计算|解答|应用|解决))/,
      "doubtful",
    ],
    [/^([二三]?十[一二三四五六七八九]?|[一二三四五六七八九])/, "unlikely"],
  ],
  arabic: [
    [/^(?:Question|Problem|Exercise|Q|[【[]?例题?|错?题)\s*(\d{1,3})[.．、:：】\]]?/, "clear"],
    [/^第\s*(\d{1,3})\s*题(?![图)）]|$)[.．、:：]?/, "clear"],
    [/^(\d{1,3})\s*[.．、](?=$|\D|\d{4}年|\d+\.\d)/, "clear"],
    [/^(\d{1,3})(?:\s*[.．、,，:：。)）]|(?=\s?(?:[(（]|[A-Z][a-z ])|$))/, "doubtful"],
    // A measure word shows that the number is a quantity.
    [/^(\d{1,3})(?=\s?\p{Script=Han})(?!\s?[个只本米厘千克元岁年月日天人名秒倍次])/u, "doubtful"],
    [/^(\d{1,3})/, "unlikely"],
  ],
  parenthesized: [
    // Handwritten brackets are often pointed.
    [/^[(（<〈《]\s*(\d{1,2})\s*[)）>〉》][.．、]?/, "clear"],
    [/^[(（](\d{1,2})(?![\d.分+\-×÷,，])/, "unlikely"],
    [/^(\d{1,2})[)）]/, "doubtful"],
  ],
  circled: [[/^([①-⑳])[.．、]?/, "clear"]],
};

function parseNumeral(numeral: string): number {
  if (/^\d/.test(numeral)) return Number(numeral);
  if (CIRCLED_NUMERALS.includes(numeral)) return CIRCLED_NUMERALS.indexOf(numeral) + 1;
  if (/^[A-H]/.test(numeral)) return "ABCDEFGH".indexOf(numeral) + 1;
  if (/^[IVX]/.test(numeral)) return ROMAN_NUMERALS.indexOf(numeral) + 1;
  const parseDigit = (digit: string) => (digit ? CHINESE_DIGITS.indexOf(digit) + 1 : 0);
  if (!numeral.includes("十")) return parseDigit(numeral);
  const [tens, units] = numeral.split("十");
  return 10 * (parseDigit(tens) || 1) + parseDigit(units);
}

export function formatNumeral(style: NumberStyle, value: number): string {
  if (style === "circled") return CIRCLED_NUMERALS.charAt(value - 1) || String(value);
  if (style !== "section") return String(value);
  const digits = ["", ...CHINESE_DIGITS];
  const tens = value < 10 ? "" : `${value < 20 ? "" : digits[Math.floor(value / 10)]}十`;
  return tens + digits[value % 10];
}

export function formatLabel(style: NumberStyle, numeral: string): string {
  return style === "parenthesized" ? `(${numeral})` : numeral;
}

/** Returns each way in which the start of `text` can be read as a question number. */
export function parseNumbers(text: string): QuestionNumber[] {
  const unmarkedText = text.replace(LEADING_MARKS, "");
  return NUMBER_STYLES.flatMap((style) => {
    for (const [pattern, certainty] of NUMBER_PATTERNS[style]) {
      const match = pattern.exec(unmarkedText);
      const value = match ? parseNumeral(match[1]) : 0;
      if (!match || value === 0) continue;
      const prefixLength = text.length - unmarkedText.slice(match[0].length).trimStart().length;
      return { style, value, label: formatLabel(style, match[1]), certainty, prefixLength };
    }
    return [];
  });
}

/**
 * Returns `line` without `number`, or nothing if it holds no more. `9.4小时` may be question 9 or a
 * decimal, so a digit after a number that is not clear gets no confidence, which rules out `same`.
 */
export function removeNumber(line: RecognizedLine, number: QuestionNumber): RecognizedLine[] {
  let offset = 0;
  const [first, ...others] = line.characters.filter(({ text }) => {
    offset += text.length;
    return offset > number.prefixLength;
  });
  if (!first) return [];
  const isAmbiguous = number.certainty !== "clear" && /\d/.test(first.text);
  const characters = [isAmbiguous ? { ...first, confidence: 0 } : first, ...others];
  return [{ ...line, characters, text: getText(characters) }];
}
