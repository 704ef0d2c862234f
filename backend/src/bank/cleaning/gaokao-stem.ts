import { applyReplacements, BLANK, type Replacement } from "../../markup/prose";

const OPTION_LABEL = /(?<![A-Za-z])([A-G]) ?[.．]/g;

const NUMBERING_REPLACEMENTS: Replacement[] = [
  [/^\s*[1-9]\d? ?[.．、]/, ""],
  // A section heading with its marks, such as "（一）论述类文本阅读（本题共3小题，9分）".
  [/^[^\n]{0,20}?[(（][^()（）]*\d ?分 ?[)）]/, ""],
  [/^\s*（[一二三]）\p{sc=Han}{2,8}阅读?(?:（[^（）]*）|，|\s)/u, ""],
  [/^\s*(?:\d{1,2} ?[.．](?!\d)|（[一二三]）|[A-E] *\n)/, ""],
  [/[(（〔]\s*(?:本小?题满分)? ?\d+\s*分\s*[)）〕]/g, ""],
  // The name of an elective module.
  [/^\s*[【[][^】\]\n]*\p{sc=Han}[^】\]\n]*[】\]]/u, ""],
];

const SPACING_REPLACEMENTS: Replacement[] = [
  // A long gap is a blank, except between the items of an option.
  [/ {5,}(?<=\S +)(?<!^[A-G]\. .*|材料. +)(?=[^\s①-⑳])/gm, ` ${BLANK} `],
  // A numbered blank of a cloze passage.
  [/_{3,} ?(\d{1,2}) ?_{3,}| {2,}(?<=[^\s.．] +)(\d\d) {2,}/g, " __$1$2__ "],
  // Numbered statements and parts start a line.
  [/ {2,}(?=[①-⑳])(?<!^[A-G]\. .*)/gm, "\n"],
  [/ +(?=\d+．(?!\d)|（\d）)(?<=[\p{sc=Han}。？）①-⑳] +)/gu, "\n"],
];

/** Starts a line at each label that belongs to a run of at least A, B and C. */
function breakBeforeOptions(prose: string): string {
  const runs: number[][] = [];
  for (const { 1: label, index } of prose.matchAll(OPTION_LABEL)) {
    const run = runs.at(-1);
    if (label === "A") runs.push([index]);
    else if (run && label === "ABCDEFG"[run.length]) run.push(index);
  }
  const labelIndexes = new Set(runs.filter((run) => run.length >= 3).flat());
  return prose.replace(OPTION_LABEL, (match, label: string, index: number) =>
    labelIndexes.has(index) ? `\n${label}. ` : match,
  );
}

/** Removes a stem's number and marks, and restores its blanks and the lines of its options. */
export function restoreStemLayout(prose: string): string {
  const lines = breakBeforeOptions(applyReplacements(prose, NUMBERING_REPLACEMENTS));
  return applyReplacements(lines, SPACING_REPLACEMENTS);
}
