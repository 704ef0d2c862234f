import type { VerdictReason } from "@dogear/contract";
import { listChangedBlanks } from "./blanks";
import { type Boundary, listBoundaries, listTokenPairs, type TokenPair } from "./boundaries";
import type { Comparison } from "./comparison";
import { changesFormula, listChangedProducts } from "./formula-formatting";
import type { Token } from "./tokens";
import { changesWord, isAboutOrthography } from "./word-formatting";

export interface Doubt {
  reason: VerdictReason;
  tokens: Token[];
}

function createDoubt(reason: VerdictReason, boundaries: Boundary[], pairs: TokenPair[]): Doubt {
  const adjacentPairs = boundaries.flatMap(({ before, after }) => [before, after]);
  const tokens = [...adjacentPairs, ...pairs].flatMap((pair) =>
    pair ? [pair.stemToken, pair.queryToken] : [],
  );
  return { reason, tokens };
}

function changesPunctuation({ before, stem, query }: Boundary): boolean {
  return before !== undefined && stem.text.replace(/\s/g, "") !== query.text.replace(/\s/g, "");
}

function changesCase({ stemToken, queryToken }: TokenPair): boolean {
  return stemToken.character !== queryToken.character;
}

/** Compares what tokens omit, for two texts whose tokens agree: spacing, punctuation and blanks. */
export function listFormattingDoubts(comparison: Comparison): Doubt[] {
  const { isPhoto } = comparison.query;
  const pairs = listTokenPairs(comparison);
  const boundaries = listBoundaries(comparison, pairs);
  const isVerbatim = isAboutOrthography(comparison);
  return [
    createDoubt(
      isPhoto ? "unreadable" : "values_differ",
      boundaries.filter((boundary) => changesFormula(boundary, comparison)),
      listChangedProducts(pairs, comparison),
    ),
    createDoubt(
      isPhoto ? "unreadable" : "wording_differs",
      boundaries.filter(
        (boundary) =>
          changesWord(boundary, comparison) || (isVerbatim && changesPunctuation(boundary)),
      ),
      isVerbatim ? pairs.filter(changesCase) : [],
    ),
    createDoubt("missing_parts", listChangedBlanks(boundaries, isPhoto), []),
  ];
}
