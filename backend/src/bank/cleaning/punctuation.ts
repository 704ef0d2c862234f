import { applyReplacements, BLANK, hasChinese, type Replacement } from "./prose";

const COMMON_REPLACEMENTS: Replacement[] = [
  [/[\u200b\ufeff]/g, ""],
  [/[^\S\n]+/g, " "],
  [/[_＿]{3,}(?: _+)*/g, BLANK],
  [/^ | $/gm, ""],
];

const CHINESE_REPLACEMENTS: Replacement[] = [
  [/[(（] ?[)）]/g, "（　）"],
  [/(?<=[\p{sc=Han}\p{Co}]) ?,|,(?= ?(?:\p{sc=Han}|$))/gmu, "，"],
  [/(?<=[\p{sc=Han}\p{Co}]) ?;|;(?= ?(?:\p{sc=Han}|$))/gmu, "；"],
  [/(?<=\p{sc=Han}) ?:/gu, "："],
  [/(?<=\p{sc=Han}) ?\?/gu, "？"],
  [/(?<=\p{sc=Han}) ?[.．](?!\.)/gu, "。"],
  [/(?<=\p{sc=Han}.{0,12}[^.\n]|\p{Co})\.$|．$|(?<=[\p{Co}）”])．/gmu, "。"],
  [/(?<=[，。；：、？！（）《》【】]) | (?=[，。；：、？！（）《》【】”])|(?<=“) /g, ""],
  [/(?<=\p{sc=Han}) (?![A-Za-z]{3})|(?<![A-Za-z]{3}|\w[.)]) (?=\p{sc=Han})/gu, ""],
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
  [/(?<=[\w\p{Co})]) (?=[,.?](?: |$))/gmu, ""],
  [/(?<=\?) ?\.|(?<=[^.]\.) \.(?= ?$)/gm, ""],
  [/^ | $/gm, ""],
];

/** Makes spacing and punctuation follow the conventions of the text's language. */
export function normalizePunctuation(prose: string, isChinese = hasChinese(prose)): string {
  return applyReplacements(prose, [
    ...COMMON_REPLACEMENTS,
    ...(isChinese ? CHINESE_REPLACEMENTS : ENGLISH_REPLACEMENTS),
  ])
    .replace(/\n+/g, "\n")
    .trim();
}
