import { applyReplacements, type Replacement, transformProse } from "../../markup/prose";

const HEADING_REPLACEMENTS: Replacement[] = [
  // These sections are an editor's remarks on the question, not steps of its solution.
  [/【(?:点评|考点|专题|命题意图)】[^【\n]*/g, "\n"],
  [/【(\d+)题详解】\s*/g, "\n$1. "],
  [/【小问 ?(\d+) ?详解】\s*/g, "\n（$1）"],
  [/(?<=^\d+\. ?)【\p{sc=Han}{2,4}】/gmu, ""],
  [/【(?:解析|解答|分析|详解|答案|点[睛晴]|导语|解|解题思路|思路点拨|名师点睛)】[：:]?/g, "\n"],
  [/^\s*(?:(?:解[析答]?|答案|分析|详解|试题分析)(?:[：:]|$)\s*)+/gm, ""],
  [/(?<=^(?:\d+\. ?|[(（]\w+[)）] ?))解[：:]/gm, ""],
];

/** Removes the headings that Chinese answer keys put around a solution. */
export function removeHeadings(markup: string): string {
  return transformProse(markup, (prose) => applyReplacements(prose, HEADING_REPLACEMENTS)).trim();
}
