import type { Comparison } from "./comparison";
import type { Token, TokenizedText } from "./tokens";

const CONTEXT_LENGTH = 12;

export interface TokenPair {
  stemToken: Token;
  queryToken: Token;
}

/** One text's view of a boundary. `start` and `end` are offsets of `foldedText`. */
export interface BoundarySide {
  foldedText: string;
  start: number;
  end: number;
  /** The spacing, punctuation and blanks from `start` to `end`, which alignment ignores. */
  text: string;
  textBefore: string;
  textAfter: string;
}

/** The position between two matched tokens, before the first or after the last. */
export interface Boundary {
  before?: TokenPair;
  after?: TokenPair;
  stem: BoundarySide;
  query: BoundarySide;
}

/** Lists the matched tokens other than separators. */
export function listTokenPairs({ stem, query, runs }: Comparison): TokenPair[] {
  return runs
    .flatMap(({ stemStart, queryStart, length }) =>
      Array.from({ length }, (_, index) => ({
        stemToken: stem.tokens[stemStart + index],
        queryToken: query.tokens[queryStart + index],
      })),
    )
    .filter(({ stemToken }) => stemToken.kind !== "separator");
}

/** Without `before` or `after`, the side extends to the nearest token outside `questionTokens`. */
function createSide(
  { foldedText, tokens }: TokenizedText,
  questionTokens: Token[],
  before: Token | undefined,
  after: Token | undefined,
): BoundarySide {
  const getFirstIndex = () => tokens.indexOf(questionTokens[0]);
  const start = ((before ?? tokens[getFirstIndex() - 1])?.offset ?? -1) + 1;
  const end =
    (after ?? tokens[getFirstIndex() + questionTokens.length])?.offset ?? foldedText.length;
  return {
    foldedText,
    start,
    end,
    text: foldedText.slice(start, end),
    textBefore: foldedText.substring(start - CONTEXT_LENGTH, start),
    textAfter: foldedText.slice(end, end + CONTEXT_LENGTH),
  };
}

export function listBoundaries({ stem, query, block }: Comparison, pairs: TokenPair[]): Boundary[] {
  return [...pairs, undefined].map((after, index) => {
    const before: TokenPair | undefined = pairs[index - 1];
    return {
      before,
      after,
      stem: createSide(stem, stem.tokens, before?.stemToken, after?.stemToken),
      query: createSide(query, block.tokens, before?.queryToken, after?.queryToken),
    };
  });
}
