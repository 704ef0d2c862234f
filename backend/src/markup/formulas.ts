import { splitSegments } from "@dogear/text";
import { applyReplacements, type Replacement, transformProse } from "./prose";

/** Rewrites what the typesetter does not support to an equivalent that it does. */
const TEX_REPLACEMENTS: Replacement[] = [
  [/\s+/g, " "],
  [/(?<!\\)([%#])/g, "\\$1"],
  [/\{(?:align|eqnarray)\*?\}/g, "{aligned}"],
  [/\{\*\{\d+\}\{(\w)\}\}/g, "{$1$1$1$1}"],
  [/(\\begin\{array\})\{\}/g, "$1{l}"],
  [/\\(?:angle|triangle|odot)(?=[A-Z])/g, "$& "],
  [/\\uline\b/g, "\\underline"],
  [/\\(?:wideparen|overparen)\b/g, "\\overset{\\frown}"],
  [/^(?:[ ~]|\\q?quad\b|\\ )+|(?:[ ~]|\\q?quad|(?<!\\)\\(?= |$))+$/g, ""],
];

/** A number, amount, percentage or option letter, or punctuation that was typed as math. */
const PLAIN_FORMULA =
  /^(?:(?:\\\$ ?)?\d+(?:[.,]\d+)*(?: ?\\%)?[.,]?|\\(?:text|mathrm|rm) ?\{? ?[A-H]\}?|[(),.?①-⑳]|\\\$|)$/;

/** Returns markup for `tex`: plain text where it needs no typesetting, or else a formula. */
export function formatFormula(tex: string): string {
  const formula = applyReplacements(tex, TEX_REPLACEMENTS);
  if (!PLAIN_FORMULA.test(formula)) return `$${formula}$`;
  return formula.replace(/\\(?:text|mathrm|rm)|\\(?=%)|[ {}]/g, "");
}

const TEX_RUN_PARTS = [
  String.raw`\\begin\{(?<environment>\w+)\}.*?\\end\{\k<environment>\}`,
  String.raw`\\{1,2}(?:sqrt\[\w\]|[a-zA-Z]+|[{}])`,
  // A group, with up to two levels of groups inside it.
  String.raw`\{(?:[^{}\p{Co}]|\{(?:[^{}\p{Co}]|\{[^{}\p{Co}]*\})*\})*\}`,
  String.raw`[\d^_+=<>|() -]|\.(?=\d)`,
  // A variable or the name of a shape, but not a word.
  String.raw`(?<![a-zA-Z]|^(?=[A-H]\.))(?:[a-z]|[A-Z]+)(?![a-zA-Z])`,
];
const TEX_RUN = new RegExp(`(?:${TEX_RUN_PARTS.join("|")})+`, "gmsu");
const TEX_COMMAND = /\\[a-zA-Z]{2}|[_^]\{/;
/** Leaves out a part number before the math, and an answer slot after it. */
const FORMULA_IN_RUN = /^(\s*(?:\(\d\)\s*)?)(.*?)((?:\(\s*\)|[\s_(])*)$/s;

function delimitRun(run: string): string {
  if (!TEX_COMMAND.test(run)) return run;
  // An export that escaped its text twice has two backslashes before each command.
  return run
    .replace(/\\(?=\\[a-z]{3})/g, "")
    .replace(
      FORMULA_IN_RUN,
      (_run, prefix: string, tex: string, suffix: string) => prefix + formatFormula(tex) + suffix,
    );
}

/** Puts delimiters around TeX whose author left them out. */
export function delimitBareTex(markup: string): string {
  const hasBareTex =
    TEX_COMMAND.test(markup) &&
    splitSegments(markup).some(({ kind, value }) => kind === "text" && TEX_COMMAND.test(value));
  return hasBareTex
    ? transformProse(markup, (prose) => prose.replace(TEX_RUN, delimitRun))
    : markup;
}
