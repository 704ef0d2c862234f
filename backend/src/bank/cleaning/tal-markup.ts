import { delimitBareTex, formatFormula } from "../../markup/formulas";
import { convertHtml } from "../../markup/html";
import { applyReplacements, BLANK, type Replacement, transformProse } from "../../markup/prose";
import { normalizePunctuation } from "./punctuation";

/** TAL-SCQ5K was converted from HTML to LaTeX with its formulas escaped as if they were prose. */
const UNESCAPE_REPLACEMENTS: Replacement[] = [
  [/\\textless(?:\{\}| )?/g, "<"],
  [/\\textgreater(?:\{\}| )?/g, ">"],
  [/\\textbar(?:\{\}| )?/g, "|"],
  [/\\textquotesingle(?:\{\}| )?/g, "'"],
  [/\\textbackslash\\(?=[%#&_])/g, "\\"],
  [/\\textbackslash(?:\{\}| )?/g, "\\"],
  // Dashes come first, because two minus signs were written as -\/-.
  [/---/g, "—"],
  [/--/g, "–"],
  [/\\\/|\\hspace\{0pt\}|\\hfill|\\break/g, ""],
  // The tilde of a range such as 1~12 became a space.
  [/(\$\$\d+)\$ \$(?=\d+\$\$)/g, "$1\\sim "],
  [/< br\/>/g, " "],
];

const TEX_REPLACEMENTS: Replacement[] = [
  // A third opening dollar sign is money before a digit, and a typo otherwise.
  [/^\$(?=\d)/, "\\$$"],
  [/^\$/, ""],
  [/\\textasciitilde(?:\{\})?/g, "~"],
  // Superscript and subscript signs were escaped. Several underscores are a blank.
  [/\^\{\}(?!\s*(?:[}_^=+]|$))/g, "^"],
  [/\\\^(?=\{)|\\textsuperscript/g, "^"],
  [/(?<!\\_)\\_(?!\\_|\s*$)/g, "_"],
  // The rest are what the conversion left of other commands.
  [/\\left +\{/g, "\\left\\{"],
  [/\\right +\}/g, "\\right\\}"],
  [/\\begin\{matrix\}\s*\\end\{matrix\}/g, ""],
  [/[–—]/g, "-"],
  [/ ! !|\\(?=~)|(?<=\\left|\\right)~+/g, ""],
  [/\\o\\times/g, "\\otimes"],
];

/** Inside an environment, the conversion left a run of spaces or one backslash for each `\\`. */
const ENVIRONMENT_REPLACEMENTS: Replacement[] = [
  [/\\&/g, "&"],
  [/(?<!\\begin\{\w+\}(?:\{\S*\})?|\\\\|&| ) {3,}(?! |\\end|\\\\)/g, " \\\\ "],
  [/(?<!\\)\\(?=[a-z](?![a-z])|\d)/g, " \\\\ "],
];

const EMPHASIS = /\\(?:textbf|emph|uline)\{([^{}]*)\}/g;

const PROSE_REPLACEMENTS: Replacement[] = [
  [/\\uline\{[~ ?]*\}/g, BLANK],
  // Emphasis nests two deep.
  [EMPHASIS, "$1"],
  [EMPHASIS, "$1"],
  [/\\textsuperscript\{ ?(st|nd|rd|th|)[~ ]*\}/g, "$1"],
  [/\\textsuperscript\{([^{}]*)\}/g, "$$^{$1}$$"],
  [/\\textsubscript\{([^{}]*)\}/g, "$$_{$1}$$"],
  [/([(（])[~ ]+(?=[)）])/g, "$1"],
  // Two spaces stand for a paragraph break.
  [/\\\\| {2,}/g, "\n"],
  [/~|\\,/g, " "],
  [/\\textasciitilde(?:\{\})?/g, "~"],
  [/\\[lc]dots(?:\{\})?/g, "…"],
  [/\\([#%&_])/g, "$1"],
  [/``/g, "“"],
  [/''/g, "”"],
  [/`/g, "‘"],
  [/\^\{\}/g, "^"],
  [/[-–]+ ?>/g, "→"],
];

const FORMULA = String.raw`\$\$((?:\$(?=\d|\\\w))?(?:\\[^]|[^$\\])*)\$\$|\$((?:\\[^]|[^$\\])+)\$`;
const FORMULA_RUN = new RegExp(String.raw`(?<!\\)(?:${FORMULA})+`, "g");
const SINGLE_FORMULA = new RegExp(FORMULA, "g");
/** Most options and formulas are one number, which needs none of the repairs. */
const BARE_NUMBER = /^(\${0,2})(\d+)\1 ?$/;
const TAKES_ARGUMENT = /(?:[_^}]|\\(?:text\w*|math\w+|d?frac|sqrt|over\w+|rm|operatorname)) +$/;

function isSetBracePair(tex: string, openIndex: number, closeIndex: number): boolean {
  const beforeOpen = tex.slice(0, openIndex);
  const isSpaced = beforeOpen.endsWith(" ") && / $(?<!\\[a-zA-Z]+ )/.test(tex.slice(0, closeIndex));
  return isSpaced && !TAKES_ARGUMENT.test(beforeOpen);
}

/** The conversion replaced the backslash of `\{` and `\}` with a space, which hides a set's braces. */
function restoreSetBraces(tex: string): string {
  if (!/ [{}]/.test(tex)) return tex;
  const literalIndexes: number[] = [];
  const openIndexes: number[] = [];
  for (const { 0: brace, index } of tex.matchAll(/(?<!\\)[{}]/g)) {
    if (brace === "{") {
      openIndexes.push(index);
      continue;
    }
    const openIndex = openIndexes.pop();
    if (openIndex !== undefined && !isSetBracePair(tex, openIndex, index)) continue;
    literalIndexes.push(index, openIndex ?? index);
  }
  // A set that continues in the next formula leaves its brace unpaired.
  literalIndexes.push(...openIndexes);
  return tex.replace(/[{}]/g, (brace, index: number) =>
    literalIndexes.includes(index) ? `\\${brace}` : brace,
  );
}

function repairTex(tex: string): string {
  return restoreSetBraces(applyReplacements(tex, TEX_REPLACEMENTS)).replace(
    /\\begin[^]*\\end/,
    (environment) => applyReplacements(environment, ENVIRONMENT_REPLACEMENTS),
  );
}

/** Adjacent formulas become one, since a mixed number or a bracket can span them. */
function convertFormulaRun(run: string): string {
  if (BARE_NUMBER.test(run)) return run.replace(BARE_NUMBER, "$2");
  const formulas = Array.from(run.matchAll(SINGLE_FORMULA), (match) => match[1] ?? match[2]);
  return formatFormula(formulas.map(repairTex).join(" "));
}

/** Converts a field of TAL-SCQ5K to the bank's markup. */
export function convertTalMarkup(text: string, isChinese: boolean): string {
  if (BARE_NUMBER.test(text)) return text.replace(BARE_NUMBER, "$2");
  const markup = convertHtml(applyReplacements(text, UNESCAPE_REPLACEMENTS)).replace(
    FORMULA_RUN,
    convertFormulaRun,
  );
  return delimitBareTex(
    transformProse(markup, (prose) =>
      normalizePunctuation(applyReplacements(prose, PROSE_REPLACEMENTS), isChinese),
    ),
  );
}
