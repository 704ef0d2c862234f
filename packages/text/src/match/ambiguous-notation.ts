import type { Comparison } from "./comparison";
import type { QueryToken } from "./query";

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const VARIABLES = "(?![cdkm]m|[km]g|m[lL]|lb|ft|oz|in|st|nd|rd|th)[a-zα-ω]{1,2}(?![a-z])";
/** Each matches an operator that may or may not extend over the last operand shown. */
const UNDELIMITED_OPERATORS = [
  // `1/2x`, `1/2(x+1)`, `1/2√3`
  String.raw`(?<=\d ?)/(?= ?${NUMBER}(?:${VARIABLES}|[(√]))`,
  // `√2x`, `√xy`, `√x+1`, `√4/9`, `√9+16`
  String.raw`[√∛](?= ?(?:(?:${NUMBER}|[a-z])${VARIABLES}|[a-z] ?[+-] ?[\da-z]|${NUMBER}[/+-]\d))`,
  // `e^2x`, `2^xy`. After a power of ten, the letters are a unit.
  String.raw`(?<=[\de])(?<!10)\^(?=(?:\d+|[a-z])${VARIABLES})`,
  // `a^2n`
  String.raw`(?<=[a-z)])\^(?=\d+[kmn](?![a-z]))`,
  // `2^4√16`, where 4 may be the root's degree.
  String.raw`\^(?=\d+√)`,
  // `log2x`, where 2 may be the base.
  String.raw`(?<=log)\d(?=\d*${VARIABLES})`,
];
const UNDELIMITED_OPERATOR = new RegExp(UNDELIMITED_OPERATORS.join("|"), "g");
/** An operator that is printed from TeX has a command as its source. */
const TYPED_OPERATOR = /^(?:[/√∛^\d]|sqrt|根号)$/;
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
  const { query, stemSource, block, runs } = comparison;
  const operatorOffsets = new Set(
    Array.from(query.foldedText.matchAll(UNDELIMITED_OPERATOR), (match) => match.index),
  );
  const isTyped = ({ start, end }: QueryToken) =>
    TYPED_OPERATOR.test(query.source.slice(start, end).normalize("NFKC"));
  // A photo shows where a bar or a radical ends.
  const isLinear = !query.isPhoto && query.source !== stemSource;
  const tokens = block.tokens.filter(
    (token) => isLinear && operatorOffsets.has(token.offset) && isTyped(token),
  );
  return mayStartInsideDecimal(comparison) ? [query.tokens[runs[0].queryStart], ...tokens] : tokens;
}
