import type { VerdictReason } from "@dogear/contract";
import { BLANK } from "./blanks";
import type { Comparison } from "./comparison";
import { hasNumberWord } from "./deciding-words";
import { type Edit, getEditedWords } from "./edits";
import { isPrintedChange } from "./printed-changes";
import { isValue, sumWeights } from "./tokens";

export interface Finding {
  verdict: "differs" | "unsure";
  reason: VerdictReason;
}

/** Text this heavy (4 ideographs, 12 letters) on one side only is a part, not a changed word. */
const MIN_PART_WEIGHT = 12;

/** True when the edit continues a matched formula or number, as `5` does in `x=75` against `x=7`. */
function extendsFormula({ stemTokens, queryTokens, tokensBefore, tokensAfter }: Edit): boolean {
  const tokens = [...stemTokens, ...queryTokens];
  const adjacentTokens =
    tokensAfter.length > 0 ? [tokens.at(-1), tokensAfter[0]] : [tokensBefore.at(-1), tokens[0]];
  return adjacentTokens.every((token) => token && isValue(token) && token.kind !== "separator");
}

function fillsBlank({ stemTokens, stemText }: Edit): boolean {
  return stemTokens.length === 0 && BLANK.test(stemText);
}

function getReason(edit: Edit, comparison: Comparison): VerdictReason {
  const { kind, stemTokens, queryTokens } = edit;
  if (kind === "detached" || fillsBlank(edit)) return "extra_parts";
  const tokens = [...stemTokens, ...queryTokens];
  const isPart =
    sumWeights(tokens) >= MIN_PART_WEIGHT || (kind === "edge" && !extendsFormula(edit));
  if (isPart && stemTokens.length === 0) return "extra_parts";
  if (isPart && queryTokens.length === 0) return "missing_parts";
  const hasValue =
    tokens.some(isValue) || hasNumberWord(getEditedWords(edit, comparison).join(" "));
  return hasValue ? "values_differ" : "wording_differs";
}

/** Decides whether a material edit shows a different question, or only leaves room for one. */
export function classifyEdit(edit: Edit, comparison: Comparison): Finding {
  const reason = getReason(edit, comparison);
  const isPart = reason === "extra_parts" || reason === "missing_parts";
  if (!comparison.query.isPhoto) {
    // Text around the question or in a blank may be the student's, and letter case may be careless.
    const isInconclusive =
      edit.kind === "variant" || (isPart && edit.kind !== "inner") || fillsBlank(edit);
    return { verdict: isInconclusive ? "unsure" : "differs", reason };
  }
  if (isPart) return { verdict: "unsure", reason };
  return isPrintedChange(edit, comparison)
    ? { verdict: "differs", reason }
    : { verdict: "unsure", reason: "unreadable" };
}
