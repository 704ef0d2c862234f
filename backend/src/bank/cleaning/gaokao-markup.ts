import { escapeDollarSigns } from "@dogear/text";
import { delimitBareTex, formatFormula } from "../../markup/formulas";
import {
  applyReplacements,
  BLANK,
  getColumnWidth,
  hasChinese,
  replaceFormulas,
  type Replacement,
  transformProse,
} from "../../markup/prose";
import { normalizePunctuation } from "./punctuation";
import { joinParts } from "./steps";
import { CELL_SEPARATOR, flattenTables } from "./tables";

/** A line at least this wide reached the margin of the exam paper. */
const MIN_WRAPPED_LINE_WIDTH = 52;
const PARAGRAPH_START =
  /^(?:[A-H] ?[.．、]|[(（] ?(?:\d+|[IVⅠ-Ⅳ]+) ?[)）]|\d+ ?[.．](?!\d)|【|故选|故答案|材料[一二三四]|[—﹣-]{2})/;
const SENTENCE_END = /[。．.？?！!；;][”"）)]?$/;

const DELIMITER_REPLACEMENTS: Replacement[] = [
  [/\$\$([^$]+)\$\$/g, "$$$1$$"],
  // Text recognition took the brackets around a question's marks for math.
  [/\$[(（] ?(\d+)\$ ?分/g, "（$1分"],
  [/分 ?\$[)）]\$/g, "分）"],
  [/分 ?\$[)）] ?/g, "分）$$"],
];

/** Errors that the publisher's text recognition makes throughout the science papers. */
const MISREAD_REPLACEMENTS: Replacement[] = [
  [/坚直/g, "竖直"],
  [/(?<=[棱圆])雉|雉(?=[形体])/g, "锥"],
  [/(?<![古现近参增后])([代加])人(?![数员口工类们体的])/g, "$1入"],
  [/(?<![接签验招吸])([收输])人(?![数员口工类们体才])/g, "$1入"],
  [/(?:\\oint|ð|\\partial)(?=_\{(?:[UR]|\\math\w+\{[UR]\})\})/g, "\\complement"],
];

const ANSWER_SLOT = /[(（]?(?:\s*\\q?quad)+\s*[)）]\s*$|[(（]\s*[)）]\s*$/;

/** "A. A" to "D. D" after a table whose rows are already the options. */
const REDUNDANT_OPTIONS = /(?:\n([A-D])\. \$?\1\$?){4}$(?<=\nD\. .*\n[^]*)/;

const LINE_REPLACEMENTS: Replacement[] = [
  [/[(（]\s*[)）]/g, "（）"],
  [/\\(?:sub)*section\*?\{([^{}]*)\}/g, "$1"],
  [/(】)\}|\{(\p{Co})\}/gu, "$1$2"],
  [/\\([%_])/g, "$1"],
  [/\u3000 +\u3000/g, BLANK],
  [/第 ?\d+ ?页 ?[|（(/] ?共 ?\d+ ?页 ?[）)]?/g, ""],
];

const LABEL_REPLACEMENTS: Replacement[] = [
  [/^([A-H]|\d+) ?[.．](?!\d) */gm, "$1. "],
  [/^([A-H]) ?[.．](?=\d)/gm, "$1. "],
  [/^[(（] ?(\d|[IV]+|[Ⅰ-Ⅳ]) ?[)）] ?/gm, "（$1）"],
];

function convertFormula(tex: string): string {
  return formatFormula(tex.replace(ANSWER_SLOT, "")) + (ANSWER_SLOT.test(tex) ? "（）" : "");
}

function isWrappedLine(line: string, previousLine: string): boolean {
  if (line.includes(CELL_SEPARATOR) || previousLine.includes(CELL_SEPARATOR)) return false;
  if (/^[，。．、；：？！”）]/.test(line) || previousLine.endsWith("故选")) return true;
  if (PARAGRAPH_START.test(line) || SENTENCE_END.test(previousLine)) return false;
  if (/^[①-⑳]/.test(line)) return /[，故]$/.test(previousLine);
  return getColumnWidth(previousLine) >= MIN_WRAPPED_LINE_WIDTH;
}

function unwrapLines(prose: string): string {
  // One space between Chinese characters is an artifact. More of them separate items.
  const lines = prose
    .replace(/(\p{sc=Han}) {2,}(?=[\p{sc=Han}\d])/gu, "$1\u3000")
    .split("\n")
    .flatMap((line) => line.trim() || []);
  return joinParts(lines, (_joined, line, previous) => isWrappedLine(line, previous)).join("\n");
}

export interface GaokaoMarkupOptions {
  /** False for subjects without formulas, whose dollar signs are money. */
  hasMath: boolean;
  /** Runs on the prose before its lines are unwrapped and its spaces are collapsed. */
  restoreLayout?: (prose: string) => string;
}

/** Converts a field of GAOKAO-Bench or GAOKAO-MM, which were extracted from PDFs, to markup. */
export function convertGaokaoMarkup(text: string, options: GaokaoMarkupOptions): string {
  const markup = options.hasMath
    ? replaceFormulas(
        applyReplacements(text, [...DELIMITER_REPLACEMENTS, ...MISREAD_REPLACEMENTS]),
        convertFormula,
      )
    : escapeDollarSigns(text);
  const cleanedMarkup = transformProse(markup, (prose) => {
    const cleanedProse = applyReplacements(flattenTables(prose), LINE_REPLACEMENTS);
    const paragraphs = unwrapLines(options.restoreLayout?.(cleanedProse) ?? cleanedProse);
    const isChinese = options.hasMath || hasChinese(paragraphs);
    return applyReplacements(normalizePunctuation(paragraphs, isChinese), LABEL_REPLACEMENTS);
  });
  return delimitBareTex(cleanedMarkup).replace(REDUNDANT_OPTIONS, "");
}
