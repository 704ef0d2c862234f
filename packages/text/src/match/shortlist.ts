import { normalizeForSearch } from "../normalize";
import { hashShingles } from "../shingles";
import type { PreparedQuery } from "./query";

const MOST_RELEVANT_COUNT = 6;
/** The index also knows how rare a shingle is, which counts most when few were read. */
const TOP_VOTED_COUNT = 3;
/** Keeps a very short stem from ranking first merely because all of it was found. */
const MIN_SHINGLE_COUNT = 8;
/** Typed text is nearly all question, so a stem that explains only a part of it is less relevant. */
const QUERY_RATIO_FACTORS = { photo: 0.5, typed: 2 };

/** Weighs each shingle of the query from 1 at the crop's center down to about 0.5 at its edge. */
function weighShingles(text: string, query: PreparedQuery): Map<number, number> {
  const weights = new Map<number, number>();
  for (const hash of hashShingles(normalizeForSearch(text))) weights.set(hash, 0.5);
  for (const { start, end, centerDistance } of query.lines) {
    for (const hash of hashShingles(normalizeForSearch(text.slice(start, end)))) {
      weights.set(hash, Math.max(weights.get(hash) ?? 0, 1 - centerDistance));
    }
  }
  return weights;
}

function estimateRelevance(
  normalizedStem: string,
  queryWeights: Map<number, number>,
  queryRatioFactor: number,
): number {
  const stemHashes = hashShingles(normalizedStem);
  const sharedHashes = new Set<number>();
  let sharedWeight = 0;
  for (const hash of stemHashes) {
    const weight = queryWeights.get(hash);
    if (weight === undefined) continue;
    sharedWeight += weight;
    sharedHashes.add(hash);
  }
  const stemRatio = sharedWeight / Math.max(stemHashes.length, MIN_SHINGLE_COUNT);
  return stemRatio + (queryRatioFactor * sharedHashes.size) / queryWeights.size;
}

/** Selects, by shared shingles alone, the few of the index's ranked `candidates` that are worth aligning. */
export function selectShortlist<T extends { normalizedStem: string }>(
  text: string,
  query: PreparedQuery,
  candidates: T[],
): T[] {
  const queryWeights = weighShingles(text, query);
  const queryRatioFactor = QUERY_RATIO_FACTORS[query.isPhoto ? "photo" : "typed"];
  const mostRelevant = candidates
    .map((candidate) => ({
      candidate,
      relevance: estimateRelevance(candidate.normalizedStem, queryWeights, queryRatioFactor),
    }))
    .sort((first, second) => second.relevance - first.relevance)
    .slice(0, MOST_RELEVANT_COUNT)
    .map(({ candidate }) => candidate);
  return [...new Set([...mostRelevant, ...candidates.slice(0, TOP_VOTED_COUNT)])];
}
