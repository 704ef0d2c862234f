import type { Comparison } from "./comparison";
import type { Edit } from "./edits";
import type { QueryToken } from "./query";
import { sumWeights } from "./tokens";

/** A lighter stem (16 ideographs, 48 letters) must also account for the text around it. */
const MIN_SPECIFIC_WEIGHT = 48;
/** This much of a long stem (26 ideographs, 80 letters) identifies it. */
const MIN_EXCERPT_WEIGHT = 80;
const EXCERPT_FACTOR = 0.9;
/** Illegible text scores at most this proportion of its weight, and of the matched weight. */
const MAX_ILLEGIBLE_CREDIT = 0.8;
const MAX_ILLEGIBLE_RATIO = 0.4;
const TWO_NUMBERS = /\d[^\d.]+\d/;

/** Illegible text beside a matched run probably says what the stem does, so it counts in part. */
function getIllegibleWeight({ stemTokens, queryTokens }: Edit): number {
  const weight = queryTokens.reduce(
    (sum, token) => sum + token.weight * (1 - token.confidence ** 2),
    0,
  );
  return Math.min(weight, MAX_ILLEGIBLE_CREDIT * sumWeights(stemTokens));
}

/** The query's tokens that a short stem has to account for. */
function listContextTokens({ stem, block }: Comparison): QueryToken[] {
  // Numbers make even a short stem specific, so the lines of working below it do not count.
  const isSpecific = TWO_NUMBERS.test(stem.keys);
  return block.tokens.filter(
    // On other lines, digits are the labels of a figure as often as they are another question.
    ({ lineIndex, kind }) =>
      block.matchedLineIndexes.has(lineIndex) || (!isSpecific && kind !== "digit"),
  );
}

/**
 * Returns a similarity from 0 to 1: the proportion of the stem that the query holds or, slightly
 * discounted, the proportion of the query that is an excerpt of the stem.
 */
export function getScore(comparison: Comparison): number {
  const { stem, bodyTokenCount, block, edits, matchedWeight } = comparison;
  const illegibleWeight = edits.reduce((sum, edit) => sum + getIllegibleWeight(edit), 0);
  const foundWeight =
    matchedWeight + Math.min(illegibleWeight, MAX_ILLEGIBLE_RATIO * matchedWeight);
  const getRatioOf = (...weights: number[]) => foundWeight / Math.max(foundWeight, ...weights);

  const contextWeight = Math.min(MIN_SPECIFIC_WEIGHT, sumWeights(listContextTokens(comparison)));
  const stemRatio = getRatioOf(sumWeights(stem.tokens), contextWeight);

  const bodyWeight = sumWeights(stem.tokens.slice(0, bodyTokenCount));
  const excerptRatio = getRatioOf(
    sumWeights(block.tokens),
    Math.min(bodyWeight, MIN_EXCERPT_WEIGHT),
  );
  return Math.max(stemRatio, EXCERPT_FACTOR * excerptRatio);
}
