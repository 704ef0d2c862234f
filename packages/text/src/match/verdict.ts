import type { MatchDifferences, Verdict, VerdictReason } from "@dogear/contract";
import { listAmbiguousTokens } from "./ambiguous-notation";
import type { Comparison } from "./comparison";
import { listDoubtfulTokens } from "./doubtful-tokens";
import type { Edit } from "./edits";
import { listEmphasisTokens } from "./emphasis";
import { isEquivalentNotation } from "./equivalences";
import { hasFigureReference } from "./figure-reference";
import { classifyEdit, type Finding } from "./findings";
import { type Doubt, listFormattingDoubts } from "./formatting-doubts";
import { markDifferences } from "./marks";
import { isIgnorableMisreading } from "./misreadings";

export interface Assessment {
  verdict: Verdict;
  reason: VerdictReason | null;
  differences: MatchDifferences;
}

/** The first of these that applies is the reason given. */
const REASON_PRIORITY: VerdictReason[] = [
  "values_differ",
  "wording_differs",
  "figure",
  "emphasis",
  "extra_parts",
  "missing_parts",
  "unreadable",
];

function compareFindings(first: Finding, second: Finding): number {
  if (first.verdict !== second.verdict) return first.verdict === "differs" ? -1 : 1;
  return REASON_PRIORITY.indexOf(first.reason) - REASON_PRIORITY.indexOf(second.reason);
}

function listMaterialEdits(comparison: Comparison): Edit[] {
  return comparison.edits.filter(
    (edit) => !isEquivalentNotation(edit, comparison) && !isIgnorableMisreading(edit, comparison),
  );
}

/** Lists what may distinguish the two questions where their tokens agree. */
function listDoubts(comparison: Comparison, otherComparisons: Comparison[]): Doubt[] {
  const { stem, query, block } = comparison;
  return [
    { reason: "unreadable", tokens: listDoubtfulTokens(comparison, otherComparisons) },
    { reason: "extra_parts", tokens: block.instructionTokens },
    {
      reason: query.isPhoto ? "unreadable" : "values_differ",
      tokens: listAmbiguousTokens(comparison),
    },
    { reason: "emphasis", tokens: listEmphasisTokens(stem) },
  ];
}

/** The verdict is `same` only when no material edit remains, and nothing else is in doubt. */
export function assessComparison(
  comparison: Comparison,
  hasFigure: boolean,
  otherComparisons: Comparison[],
): Assessment {
  const edits = listMaterialEdits(comparison);
  const findings = edits.map((edit) => classifyEdit(edit, comparison));
  if (hasFigure || hasFigureReference(comparison.stem.foldedText)) {
    findings.push({ verdict: "unsure", reason: "figure" });
  }
  if (comparison.block.isNeighbor) findings.push({ verdict: "unsure", reason: "extra_parts" });
  const doubts = [
    ...listDoubts(comparison, otherComparisons),
    ...(edits.length === 0 ? listFormattingDoubts(comparison) : []),
  ].filter(({ tokens }) => tokens.length > 0);
  for (const { reason } of doubts) findings.push({ verdict: "unsure", reason });
  const doubtfulTokens = doubts.flatMap(({ tokens }) => tokens);

  const decidingFinding = findings.sort(compareFindings).at(0) ?? { verdict: "same", reason: null };
  return { ...decidingFinding, differences: markDifferences(comparison, edits, doubtfulTokens) };
}
