import type { MatchDifferences, TextRange } from "@dogear/contract";
import type { Comparison } from "./comparison";
import type { Edit } from "./edits";
import type { Token } from "./tokens";

/** True when two consecutive tokens are in the same word or number. */
function areJoined(first: Token | undefined, second: Token | undefined): boolean {
  if (!first || !second || second.offset !== first.offset + 1) return false;
  return /^(?:[a-z]{2}|[\d.^]{2})$/i.test(first.character + second.character);
}

/** The numbers of matched tokens before and after an edit that share a word or number with it. */
function measureMargins(tokens: Token[], { start, end }: TextRange): [number, number] {
  let [before, after] = [0, 0];
  while (areJoined(tokens[start - before - 1], tokens[start - before])) before++;
  while (areJoined(tokens[end + after - 1], tokens[end + after])) after++;
  return [before, after];
}

function mergeRanges(tokens: Token[], markedTokens: Set<Token>): TextRange[] {
  const ranges: TextRange[] = [];
  tokens.forEach((token, index) => {
    if (!markedTokens.has(token)) return;
    const range = { start: token.start, end: token.end };
    if (markedTokens.has(tokens[index - 1])) {
      range.start = Math.min(range.start, tokens[index - 1].start);
    }
    // The bar of a fraction has its source before the numerator, so a range can reach backward.
    for (let last = ranges.at(-1); last && last.end >= range.start; last = ranges.at(-1)) {
      range.start = Math.min(range.start, last.start);
      range.end = Math.max(range.end, last.end);
      ranges.pop();
    }
    ranges.push(range);
  });
  return ranges;
}

/** Marks whole words and numbers on both sides: `15` against `150`, not just the `0`. */
export function markDifferences(
  { stem, query }: Comparison,
  edits: Edit[],
  doubtfulTokens: Token[],
): MatchDifferences {
  const markedTokens = new Set(doubtfulTokens);
  for (const edit of edits) {
    const stemMargins = measureMargins(stem.tokens, edit.stemRange);
    const queryMargins = measureMargins(query.tokens, edit.queryRange);
    const before = Math.max(stemMargins[0], queryMargins[0]);
    const after = Math.max(stemMargins[1], queryMargins[1]);
    const listMarginTokens = (tokens: Token[], { start, end }: TextRange) => [
      ...tokens.slice(Math.max(0, start - before), start),
      ...tokens.slice(end, end + after),
    ];
    const marginTokens =
      edit.kind === "detached"
        ? []
        : [
            ...listMarginTokens(stem.tokens, edit.stemRange),
            ...listMarginTokens(query.tokens, edit.queryRange),
          ];
    for (const token of [...edit.stemTokens, ...edit.queryTokens, ...marginTokens]) {
      markedTokens.add(token);
    }
  }
  return {
    query: mergeRanges(query.tokens, markedTokens),
    stem: mergeRanges(stem.tokens, markedTokens),
  };
}
