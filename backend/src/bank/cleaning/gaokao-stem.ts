import { applyReplacements, BLANK, type Replacement } from "./prose";

const OPTION_LABEL = /(?<![A-Za-z\d])([A-G]) ?[.．]/g;

const STEM_REPLACEMENTS: Replacement[] = [
  // A section heading with its marks, such as "（一）论述类文本阅读（本题共3小题，9分）".
  [/^[^\n]{0,20}?[(（][^()（）]*\d ?分 ?[)）]/, ""],
  [/^\s*\d{1,2} ?(?:[．、]|\.(?!\d{1,3}(?!\d)))/, ""],
  [/[(（〔] ?(?:本小?题满分)? ?\d+ ?分 ?[)）〕]/g, ""],
  [/^\s*[A-E] *\n/, ""],
  [/(?<=\S) {5,}(?=[^\s①-⑳])(?![A-G] ?[.．])/g, ` ${BLANK} `],
  [/____ (\d{1,2}) ____|(?<=[^\s.．]) {2,}(\d\d) {2,}/g, " __$1$2__ "],
  [/(?<![A-G] ?[.．] *) {2,}(?=[①-⑳])/g, "\n"],
  [/(?<=[\p{sc=Han}。？）①-⑳]) +(?=\d+．(?!\d)|（\d）)/gu, "\n"],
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
  return breakBeforeOptions(applyReplacements(prose, STEM_REPLACEMENTS));
}
