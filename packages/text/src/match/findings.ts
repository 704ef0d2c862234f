import type { VerdictReason } from "@dogear/contract";
import type { Comparison } from "./comparison";
import { hasDecidingWord, hasNumberWord } from "./deciding-words";
import { type Edit, getEditedWords } from "./edits";
import { joinTokens, sumWeights, type Token } from "./tokens";

export interface Finding {
  verdict: "differs" | "unsure";
  reason: VerdictReason;
}

/** Text this heavy (4 ideographs, 12 letters) on one side only is a part, not a changed word. */
const MIN_PART_WEIGHT = 12;
/** Text this heavy on both sides is more than one misread character. */
const MIN_REWORDING_WEIGHT = 4;
const MIN_CLEAR_CONFIDENCE = 0.9;
const MIN_CONTEXT_LENGTH = 3;
const NUMBER = /^[\d.]*$/;
const OPERATOR_SWAP = /^(?:[+\-×][+\-×÷]|÷×|[<≤][>≥]|[>≥][<≤])$/;
const NEGATION = /^(?:不|没有?|not|never)$/i;

function isValue({ kind }: Token): boolean {
  return kind !== "letter" && kind !== "ideograph";
}

/** True when the edit continues a matched formula or number, as `5` does in `x=75` against `x=7`. */
function extendsFormula({ stemTokens, queryTokens, tokensBefore, tokensAfter }: Edit): boolean {
  const tokens = [...stemTokens, ...queryTokens];
  const adjacentTokens =
    tokensAfter.length > 0 ? [tokens.at(-1), tokensAfter[0]] : [tokensBefore.at(-1), tokens[0]];
  return adjacentTokens.every((token) => token && isValue(token) && token.kind !== "separator");
}

function getReason(edit: Edit, comparison: Comparison): VerdictReason {
  const { kind, stemTokens, queryTokens } = edit;
  if (kind === "detached") return "extra_parts";
  const tokens = [...stemTokens, ...queryTokens];
  const isPart =
    sumWeights(tokens) >= MIN_PART_WEIGHT || (kind === "edge" && !extendsFormula(edit));
  if (isPart && stemTokens.length === 0) return "extra_parts";
  if (isPart && queryTokens.length === 0) return "missing_parts";
  const hasValue =
    tokens.some(isValue) || hasNumberWord(getEditedWords(edit, comparison).join(" "));
  return hasValue ? "values_differ" : "wording_differs";
}

function isClearlyRead({ queryTokens, tokensBefore, tokensAfter }: Edit): boolean {
  const tokens =
    queryTokens.length > 0 ? queryTokens : [...tokensBefore.slice(-2), ...tokensAfter.slice(0, 2)];
  const meanConfidence = tokens.reduce((sum, token) => sum + token.confidence, 0) / tokens.length;
  const contextLength = Math.max(tokensBefore.length, tokensAfter.length);
  return meanConfidence >= MIN_CLEAR_CONFIDENCE && contextLength >= MIN_CONTEXT_LENGTH;
}

/** True when a photo's edit is of a kind that neither recognition nor a pupil's pen produces. */
function isPrintedChange(edit: Edit, comparison: Comparison): boolean {
  const { stemTokens, queryTokens, tokensBefore, tokensAfter } = edit;
  const [stemText, queryText] = [joinTokens(stemTokens), joinTokens(queryTokens)];
  const isSubstitution = stemText !== "" && queryText !== "";
  if (NUMBER.test(stemText + queryText)) {
    const isInsideNumber = [tokensBefore.at(-1), tokensAfter[0]].some(
      (token) => token?.kind === "digit",
    );
    return (
      /\d/.test(stemText + queryText) &&
      (isSubstitution || (isInsideNumber && edit.kind === "inner"))
    );
  }
  if (!isSubstitution) return NEGATION.test(stemText + queryText);
  if (OPERATOR_SWAP.test(stemText + queryText)) return true;

  const wordWeights = [stemTokens, queryTokens].map((tokens) =>
    sumWeights(tokens.filter((token) => !isValue(token))),
  );
  if (Math.min(...wordWeights) >= MIN_REWORDING_WEIGHT) return true;
  return getEditedWords(edit, comparison).every(hasDecidingWord);
}

/** Decides whether a material edit shows a different question, or only leaves room for one. */
export function classifyEdit(edit: Edit, comparison: Comparison): Finding {
  const reason = getReason(edit, comparison);
  const isPart = reason === "extra_parts" || reason === "missing_parts";
  if (!comparison.query.isPhoto) {
    // Text around the question may be a note or working, and letter case may be careless.
    const isInconclusive = edit.kind === "variant" || (isPart && edit.kind !== "inner");
    return { verdict: isInconclusive ? "unsure" : "differs", reason };
  }
  if (isPart) return { verdict: "unsure", reason };
  const isChange =
    edit.kind !== "variant" && isClearlyRead(edit) && isPrintedChange(edit, comparison);
  return isChange ? { verdict: "differs", reason } : { verdict: "unsure", reason: "unreadable" };
}
