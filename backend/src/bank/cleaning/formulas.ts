import { applyReplacements, type Replacement, transformProse } from "./prose";

/** Rewrites what the typesetter does not support to an equivalent that it does. */
const TEX_REPLACEMENTS: Replacement[] = [
  [/\s+/g, " "],
  [/(?<!\\)([%#])/g, "\\$1"],
  [/\{(?:align|eqnarray)\*?\}/g, "{aligned}"],
  [/\{\*\{\d+\}\{(\w)\}\}/g, "{$1$1$1$1}"],
  [/(\\begin\{array\})\{\}/g, "$1{l}"],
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

/** A run of TeX in prose: commands, braces, digits, operators and single letters. */
const TEX_RUN = /(?:\\[a-zA-Z]+|[\d{}^_+=()-]|\.(?=\d)|(?<![a-zA-Z])[a-zA-Z](?![a-zA-Z])| )+/g;
const TEX_COMMAND = /\\[a-zA-Z]{2}|[_^]\{/;

/** Puts delimiters around TeX whose author left them out. */
export function delimitBareTex(markup: string): string {
  return transformProse(markup, (prose) => {
    if (!TEX_COMMAND.test(prose)) return prose;
    return prose.replace(TEX_RUN, (run) =>
      TEX_COMMAND.test(run) ? run.replace(/\S(?:.*\S)?/, (tex) => formatFormula(tex)) : run,
    );
  });
}
