import { foldCharacters } from "@dogear/text";
import { BLANK } from "../math/expression";
import { assertSupported } from "../unsupported-problem";

const SUPERSCRIPT = /⁻?[⁰¹²³⁴-⁹]+/g;
const VULGAR_FRACTION = /(\d?)\s*([¼-¾⅐-⅞])/g;
const EQUATION_LABEL = /(?:[….·]{2,}|…)?\s*[①②]|[ \t]{2,}[(（][12][)）][ \t]*$/gm;
/** The `(1)` before the first equation has been removed as a question number. */
const SECOND_EQUATION_LABEL = /(?<=[=＝].*[\n,，;；]\s*)[(（]2[)）]/;
/** These never group thousands, so `3，125×8` is not 3125×8. */
const CHINESE_COMMA = /[，、]/g;
const CUBE_ROOT = /(?<![\da-z)）\]])³√/g;
const BLANK_FORMS = /\(\s*[?_]*\s*\)|\[\s*\??\s*\]|_+|[?☐▢⬜◻口○△☆]|几|多少/g;
const GROUPED_THOUSANDS = /(?<![\d.,])[1-9]\d{0,2}(?:,\d{3})+(?![\d,])/g;

/** Rewrites what NFKC would corrupt: it turns `10⁴` into `104` and `2½` into `21/2`. */
function foldNumerals(text: string): string {
  const rewritten = text
    .replace(EQUATION_LABEL, ";")
    .replace(SECOND_EQUATION_LABEL, "")
    .replace(CHINESE_COMMA, ";")
    .replace(CUBE_ROOT, "∛")
    .replace(SUPERSCRIPT, (exponent) => `^(${foldCharacters(exponent)})`)
    .replace(VULGAR_FRACTION, (_, digit: string, fraction: string) =>
      digit ? `${digit} ${foldCharacters(fraction)}` : `(${foldCharacters(fraction)})`,
    )
    .replaceAll("**", "^");
  assertSupported(
    !/[\p{No}\p{Nl}\p{Lm}⁺-⁾₊-₎]/u.test(rewritten),
    "A script or numeral is unknown.",
  );
  assertSupported(!/\d[·•∙⋅]\d/.test(rewritten), "A raised dot could be a decimal point.");
  assertSupported(!/[—―]{2}/.test(rewritten), "A long dash could be a blank or a minus sign.");
  return foldCharacters(rewritten);
}

/** Reads `7x8` as a product if every x of the text stands between two numbers. */
function replaceLetterTimesSigns(text: string): string {
  const replaced = text.replace(/(?<=[\d)%□] ?)x(?= ?[\d□])|(?<=[\d)%□] )x(?= \()/g, "×");
  if (/[a-z]/.test(replaced)) return text;
  const mayBeExponent = /\dx[2-4](?![\d./])/.test(text) && /[-+]/.test(text);
  assertSupported(!mayBeExponent, "A digit after x could be a factor or an exponent.");
  return replaced;
}

/** Separates the equations of a system by semicolons, and removes its brace. */
function separateStatements(text: string): string {
  const isSystem = text.split("=").length > 2;
  const unwrapped = isSystem
    ? text.replace(/^\s*\{|\}\s*$/gm, "")
    : text.replace(GROUPED_THOUSANDS, (digits) => digits.replaceAll(",", ""));
  return unwrapped
    .split(/[\n,;]|\band\b/)
    .map((statement) => statement.trim())
    .filter(Boolean)
    .join(";");
}

/** Rewrites math as it is typed or recognized into the notation of the grammar. */
export function normalizeMath(text: string): string {
  const canonical = foldNumerals(text)
    .replace(/[^\S\n]+/g, " ")
    .replace(/[XY]/g, (letter) => letter.toLowerCase())
    .replace(BLANK_FORMS, BLANK)
    .replaceAll("<=", "≤")
    .replaceAll(">=", "≥")
    .replaceAll("sqrt", "√")
    .replace(/(?<=\d)又(?=\d)/g, " ")
    .replace(/(?<=[\d□] ?)(?:\.{3,6}|remainder|[rR余])(?= ?[\d□])/g, "…")
    .replace(/^(\(?[\d. ]+(?:%|\/\d+)\)?) ?of ?([\d./ ]+(?:=[ □]*)?)$/, "$1×$2")
    .replace(/^([\d./ ]+)的([\d. ]+(?:%|\/\d+)) ?(?:[是=] ?□?)?$/, "$1×$2");
  return separateStatements(replaceLetterTimesSigns(canonical)).replace(/=$/, `=${BLANK}`);
}
