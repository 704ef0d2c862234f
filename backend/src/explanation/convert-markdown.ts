import { convertAuthoredMarkup } from "../markup/authored-markup";
import { formatFormula } from "../markup/formulas";
import {
  applyReplacements,
  replaceFormulas,
  type Replacement,
  transformProse,
} from "../markup/prose";

const CODE_REPLACEMENTS: Replacement[] = [
  [/^ *```(?:math|latex|tex)\n((?:(?!\\[([])[^`$])+)```/gm, "\\[$1\\]"],
  [/^ *```.*$/gm, ""],
  [/`([^`\n]+)`/g, "$1"],
];

// A Markdown parser is unsuitable: it reads `2*3*4` as emphasis, and so as 234.
const PROSE_REPLACEMENTS: Replacement[] = [
  // Horizontal rules, and the rule below a table's header.
  [/^ *(?:[*]{3,}|[|: ]*-{3}[-|: ]*)$/gm, ""],
  [/^ *\| +(.* \| .*?) +\| *$/gm, "$1"],
  [/^ *#{1,6} +/gm, ""],
  [/^ *> +(?=[*\p{L}]{2})/gmu, ""],
  // A hyphen before a formula would read as its sign.
  [/^ *[-*+] +/gm, "• "],
  // An asterisk that follows an operand is multiplication or a power.
  [/(?<![\w)*\p{Co}])(\*{2,3})(?=\S)([^\n]+?)(?<=[^\s*])\1/gu, "$2"],
  [/(?<![\p{L}\d)*\p{Co}])\*(?=\S)([^*\n]+)(?<=\S)\*(?![\p{L}\d(*])/gu, "$1"],
  [/!?\[([^\]\n]*)\]\(https?:[^)\s]+\)/g, "$1"],
  [/\s*\n\s*/g, "\n"],
];

/** Converts a model's Markdown, with any math delimiters, to text with TeX between `$…$`. */
export function convertMarkdown(markdown: string): string {
  const markup = convertAuthoredMarkup(applyReplacements(markdown, CODE_REPLACEMENTS));
  const text = transformProse(markup, (prose) => applyReplacements(prose, PROSE_REPLACEMENTS));
  return replaceFormulas(text, formatFormula).trim();
}
