import type { Comparison } from "./comparison";
import type { QueryToken } from "./query";

/** The bar of `1/2x` and the radical of `√2x` may or may not extend over the letter. */
const UNDELIMITED_OPERATOR = /(?:(?<=\d)\/|√)(?=\d+[a-z](?![a-z]))/g;
const NUMBER_WITH_PERIOD = /(?:^|\n)\s*\d+\.\s+$/;
const YEAR_OR_CENTURY = /^(?:\d{4}年|\d\d世纪)/;

/** Some books print 9.4 with a gap, so `9. 4千克` on its own may not be question 9. */
function mayStartInsideDecimal({ stem, query, runs }: Comparison): boolean {
  const { kind, offset } = query.tokens[runs[0].queryStart];
  return (
    kind === "digit" &&
    !YEAR_OR_CENTURY.test(stem.keys) &&
    query.lines.filter((line) => line.questionNumber !== null).length === 1 &&
    NUMBER_WITH_PERIOD.test(query.foldedText.slice(0, offset))
  );
}

/** Lists the query's tokens that agree with the stem in only one of their two readings. */
export function listAmbiguousTokens(comparison: Comparison): QueryToken[] {
  const { query, block, runs } = comparison;
  const operatorOffsets = new Set(
    Array.from(query.foldedText.matchAll(UNDELIMITED_OPERATOR), (match) => match.index),
  );
  // A photo shows where a bar or a radical ends.
  const tokens = block.tokens.filter(({ offset }) => !query.isPhoto && operatorOffsets.has(offset));
  return mayStartInsideDecimal(comparison) ? [query.tokens[runs[0].queryStart], ...tokens] : tokens;
}
