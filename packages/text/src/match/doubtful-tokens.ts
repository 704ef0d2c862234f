import type { Comparison } from "./comparison";
import { joinTokens, type Token } from "./tokens";

const MIN_DIGIT_CONFIDENCE = 0.5;
/** Exponents are small, and a 3 is often read as a 2. */
const MIN_EXPONENT_CONFIDENCE = 0.8;
/** Recognition can lose these without any drop in confidence. */
const FAINT_MARKS = /[.^/√()'-]/g;
const FLATTENED_POWER_OF_TEN = /(?<=\dx10)[1-9]/g;

function removeFaintMarks(text: string): string {
  return text.replace(FAINT_MARKS, "");
}

/** The query's token indexes before which `twin` has a faint mark that the query lacks. */
function listContestedIndexes(twin: Comparison): number[] {
  return twin.edits
    .filter(
      (edit) => edit.queryTokens.length === 0 && !removeFaintMarks(joinTokens(edit.stemTokens)),
    )
    .map((edit) => edit.queryRange.start);
}

/**
 * Lists the matched tokens, of both texts, whose agreement may be an accident of recognition: a
 * digit read with low confidence, or `104` where the paper may have `10⁴`.
 */
export function listDoubtfulTokens(
  { stem, query, runs }: Comparison,
  rivals: Comparison[],
): Token[] {
  if (!query.isPhoto) return [];
  const skeleton = removeFaintMarks(stem.keys);
  const twins = rivals.filter(
    (rival) => rival.stem.keys !== stem.keys && removeFaintMarks(rival.stem.keys) === skeleton,
  );
  const contestedIndexes = new Set([
    ...twins.flatMap(listContestedIndexes),
    ...Array.from(query.keys.matchAll(FLATTENED_POWER_OF_TEN), (match) => match.index),
  ]);
  const isDoubtful = (index: number) => {
    const { kind, confidence } = query.tokens[index];
    const minConfidence =
      query.keys[index - 1] === "^" ? MIN_EXPONENT_CONFIDENCE : MIN_DIGIT_CONFIDENCE;
    return contestedIndexes.has(index) || (kind === "digit" && confidence < minConfidence);
  };

  return runs.flatMap(({ stemStart, queryStart, length }) =>
    query.tokens
      .slice(queryStart, queryStart + length)
      .flatMap((token, offset) =>
        isDoubtful(queryStart + offset) ? [token, stem.tokens[stemStart + offset]] : [],
      ),
  );
}
