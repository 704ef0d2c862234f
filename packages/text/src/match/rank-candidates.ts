import { MAX_MATCH_COUNT, MIN_MATCH_SCORE, type Verdict } from "@dogear/contract";
import { type Comparison, compareStem } from "./comparison";
import { prepareQuery, type SearchQuery } from "./query";
import { getScore } from "./score";
import { selectShortlist } from "./shortlist";
import { sumWeights, sumWordWeights } from "./tokens";
import { assessComparison, type Assessment } from "./verdict";

const VERDICT_BONUSES: Record<Verdict, number> = { same: 0.1, unsure: 0.03, differs: 0 };
/** A photo also holds neighbors and working, whereas nearly all of typed text is the question. */
const QUERY_RATIO_FACTORS = { photo: 0.4, typed: 1 };
const CENTER_DISTANCE_FACTOR = 0.8;
const OFF_TARGET_PENALTY = 0.5;
/** Twelve ideographs or 36 letters. */
const MIN_SENTENCE_WEIGHT = 36;

export interface MatchCandidate {
  stem: string;
  /** `normalizeForSearch(stem)`. */
  normalizedStem: string;
  hasFigure: boolean;
}

export interface RankedCandidate<T> extends Assessment {
  candidate: T;
  score: number;
}

/** A bare calculation after a worded question is the student's working, not what was asked. */
function isProbablyWorking({ stem, query, block, runs }: Comparison): boolean {
  const matchStart = query.tokens[runs[0].queryStart].start;
  const precedingTokens = block.tokens.filter((token) => token.start < matchStart);
  const isMostlyMath = sumWordWeights(stem.tokens) < sumWeights(stem.tokens) / 2;
  return isMostlyMath && sumWordWeights(precedingTokens) >= MIN_SENTENCE_WEIGHT;
}

/** Of two stems that are equally well found, prefers the one that is more central and explains more. */
function getRank(comparison: Comparison, score: number, verdict: Verdict): number {
  const { block, query, matchedWeight } = comparison;
  const queryRatioFactor = QUERY_RATIO_FACTORS[query.isPhoto ? "photo" : "typed"];
  return (
    score +
    VERDICT_BONUSES[verdict] +
    (queryRatioFactor * matchedWeight) / sumWeights(query.tokens) -
    CENTER_DISTANCE_FACTOR * block.centerDistance -
    (block.isNeighbor || isProbablyWorking(comparison) ? OFF_TARGET_PENALTY : 0)
  );
}

/** Returns the candidates to show for `searchQuery`, best first, each with its score and verdict. */
export function rankCandidates<T extends MatchCandidate>(
  searchQuery: SearchQuery,
  candidates: T[],
): RankedCandidate<T>[] {
  const query = prepareQuery(searchQuery);
  const scoredCandidates = selectShortlist(searchQuery.text, query, candidates).flatMap(
    (candidate) => {
      const comparison = compareStem(candidate.stem, query);
      return comparison ? [{ candidate, comparison, score: getScore(comparison) }] : [];
    },
  );
  const comparisons = scoredCandidates.map(({ comparison }) => comparison);
  return scoredCandidates
    .filter(({ score }) => score >= MIN_MATCH_SCORE)
    .map(({ candidate, comparison, score }) => {
      const assessment = assessComparison(comparison, candidate.hasFigure, comparisons);
      const rank = getRank(comparison, score, assessment.verdict);
      return { rank, match: { candidate, score, ...assessment } };
    })
    .sort((first, second) => second.rank - first.rank)
    .slice(0, MAX_MATCH_COUNT)
    .map(({ match }) => match);
}
