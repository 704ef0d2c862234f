import type { Comparison } from "./comparison";
import { MIN_CLEAR_CONFIDENCE } from "./confidence";
import type { Edit } from "./edits";
import { joinTokens, type Token } from "./tokens";

const MIN_DIGIT_CONFIDENCE = 0.5;
/** Recognition can lose these without any drop in confidence. */
const FAINT_MARKS = /[.^/√()'-]/g;
const FLATTENED_POWER_OF_TEN = /(?<=\dx10)[1-9](?![\d.])/g;

/** Near-duplicates have the same pattern: they differ only in digits and faint marks. */
function getStemPattern({ stem }: Comparison): string {
  return stem.keys.replace(FAINT_MARKS, "").replace(/\d/g, "0");
}

function couldBeMisreading({ stemTokens, queryTokens }: Edit): boolean {
  return queryTokens.length === 0
    ? joinTokens(stemTokens).replace(FAINT_MARKS, "") === ""
    : queryTokens.every((token) => token.confidence < MIN_CLEAR_CONFIDENCE);
}

/** Lists the token indexes at which the query could be a misreading of `nearDuplicate`. */
function listAmbiguousIndexes(nearDuplicate: Comparison): number[] {
  const edits = nearDuplicate.edits.filter(
    ({ kind, stemTokens }) => kind === "inner" || (kind === "edge" && stemTokens.length > 0),
  );
  const hasClearlyOtherNumber = edits.some(
    (edit) =>
      /\d/.test(joinTokens([...edit.stemTokens, ...edit.queryTokens])) && !couldBeMisreading(edit),
  );
  return hasClearlyOtherNumber
    ? []
    : edits.filter(couldBeMisreading).map((edit) => edit.queryRange.start);
}

/**
 * Lists the matched tokens, of both texts, whose agreement may be an accident of recognition: a
 * digit read with low confidence, or `104` where the paper may have `10⁴`.
 */
export function listDoubtfulTokens(
  comparison: Comparison,
  otherComparisons: Comparison[],
): Token[] {
  const { stem, query, runs } = comparison;
  if (!query.isPhoto) return [];
  const stemPattern = getStemPattern(comparison);
  const nearDuplicates = otherComparisons.filter(
    (other) => other.stem.keys !== stem.keys && getStemPattern(other) === stemPattern,
  );
  const ambiguousIndexes = new Set([
    ...nearDuplicates.flatMap(listAmbiguousIndexes),
    ...Array.from(query.keys.matchAll(FLATTENED_POWER_OF_TEN), (match) => match.index),
  ]);
  const isDoubtful = (index: number) => {
    const { kind, confidence } = query.tokens[index];
    // An exponent is small, and a raised 3 is often read as a 2.
    const isSquare = index > 0 && query.keys.startsWith("^2", index - 1);
    const minConfidence = isSquare ? MIN_CLEAR_CONFIDENCE : MIN_DIGIT_CONFIDENCE;
    return ambiguousIndexes.has(index) || (kind === "digit" && confidence < minConfidence);
  };

  return runs.flatMap(({ stemStart, queryStart, length }) =>
    query.tokens
      .slice(queryStart, queryStart + length)
      .flatMap((token, offset) =>
        isDoubtful(queryStart + offset) ? [token, stem.tokens[stemStart + offset]] : [],
      ),
  );
}
