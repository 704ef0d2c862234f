import { MAX_MATCH_COUNT, MIN_MATCH_SCORE, type Verdict } from "@dogear/contract";
import { type Comparison, compareStem } from "./comparison";
import { prepareQuery, type SearchQuery } from "./query";
import { getScore } from "./score";
import { selectShortlist } from "./shortlist";
import { sumWeights } from "./tokens";
import { assessComparison, type Assessment } from "./verdict";

const VERDICT_BONUSES: Record<Verdict, number> = { same: 0.1, unsure: 0.03, differs: 0 };
const QUERY_SHARE_FACTOR = 0.4;
const CENTER_DISTANCE_FACTOR = 0.8;
const NEIGHBOR_PENALTY = 0.5;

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

/** Of two stems that are equally well found, prefers the one that is more central and explains more. */
function getRank({ block, query, matchedWeight }: Comparison, score: number, verdict: Verdict) {
  return (
    score +
    VERDICT_BONUSES[verdict] +
    (QUERY_SHARE_FACTOR * matchedWeight) / sumWeights(query.tokens) -
    CENTER_DISTANCE_FACTOR * block.centerDistance -
    (block.isNeighbor ? NEIGHBOR_PENALTY : 0)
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
