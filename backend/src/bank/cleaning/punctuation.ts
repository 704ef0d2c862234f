import { applyReplacements, BLANK, type Replacement } from "../../markup/prose";

const COMMON_REPLACEMENTS: Replacement[] = [
  [/[\u200b\ufeff]/g, ""],
  [/[^\S\n\u3000]{2,}|[^\S\n\u3000 ]/g, " "],
  // A space separates a formula from an English word, but not from an ordinal ending.
  [/\p{Co}(?<=[a-zA-Z][a-z].)/gu, " $&"],
  [/(\p{Co})(?!st|[nr]d|th\b)([a-z]{2})/gu, "$1 $2"],
  [/[_＿]{3,}(?: _+)*/g, BLANK],
  [/\s*\n\s*/g, "\n"],
];

const CHINESE_REPLACEMENTS: Replacement[] = [
  [/（?[(（]\s*[)）](?: ?[)）]$)?/gm, "（\u3000）"],
  [/ (?=[,;:?]|\.(?!\d)|’s)/g, ""],
  // Punctuation beside Chinese is full-width.
  [/,(?:(?<=[\p{sc=Han}\p{Co}].)|(?= ?(?:\p{sc=Han}|$)))/gmu, "，"],
  [/;(?:(?<=[\p{sc=Han}\p{Co}].)|(?= ?(?:\p{sc=Han}|$)))/gmu, "；"],
  [/:(?<=\p{sc=Han}.)/gu, "："],
  [/\?(?<=\p{sc=Han}.)/gu, "？"],
  [/[.．](?<=[\p{sc=Han}\p{Co}）].)(?!\.)|．$/gmu, "。"],
  [/\.$(?<=\p{sc=Han}.{0,12}[^.\n].)|．(?<=\p{sc=Han}[^\n。]*[\d%”].)(?=\p{sc=Han})/gmu, "。"],
  // Chinese takes no spaces, except beside an English word, a list marker or a table rule.
  [/ (?:(?<=[，。；：、？！（）《》【】“～].)|(?=[，。；：、？！（）《》【】”]))/g, ""],
  [/ (?:(?<=\p{sc=Han}.)(?!\w[a-z]{2}|\|)|(?=\p{sc=Han})(?<![a-z]{2}.|\w[.)].|\|.))/gu, ""],
  [/([？。])。/g, "$1"],
];

const ENGLISH_REPLACEMENTS: Replacement[] = [
  [/[，、] ?/g, ", "],
  [/[．。] ?/g, ". "],
  [/： ?/g, ": "],
  [/； ?/g, "; "],
  [/？ ?/g, "? "],
  [/ ?（/g, " ("],
  [/）/g, ")"],
  [/ ?＄/g, " \\$$"],
  [/\s(?=[,.?](?: |$))/gm, ""],
  [/(\?|[^.]\.)\.(?!\.)/g, "$1"],
  [/^ | $/gm, ""],
];

/** Makes spacing and punctuation follow the conventions of the text's language. */
export function normalizePunctuation(prose: string, isChinese: boolean): string {
  return applyReplacements(prose.trim(), [
    ...COMMON_REPLACEMENTS,
    ...(isChinese ? CHINESE_REPLACEMENTS : ENGLISH_REPLACEMENTS),
  ]).trim();
}
