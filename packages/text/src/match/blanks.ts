import type { Comparison } from "./comparison";
import { getTextBetween } from "./edits";
import { joinTokens, type Token, type TokenizedText } from "./tokens";

export const BLANK = /\(\s*\)|__/;
/** A whole line of a poem, as in `举头望明月，____。`. The other line could be asked for instead. */
const CLAUSE_BLANK = /,\s*_{2,}\s*(?:[,。;"]|$)|[:"。]\s*_{2,}\s*,/;
const CONTEXT_LENGTH = 2;

interface Blank {
  /** The characters on each side, either of which identifies the blank in the other text. */
  textBefore: string;
  textAfter: string;
  adjacentTokens: Token[];
  isClause: boolean;
}

/** Lists the blanks before, between and after `tokens`, which are consecutive in `text`. */
function listBlanks(text: TokenizedText, tokens: Token[]): Blank[] {
  const firstIndex = text.tokens.indexOf(tokens[0]);
  const blanks: Blank[] = [];
  for (let index = 0; index <= tokens.length; index++) {
    const gapText = getTextBetween(text, firstIndex + index, firstIndex + index);
    if (!BLANK.test(gapText)) continue;
    const before = tokens.slice(Math.max(0, index - CONTEXT_LENGTH), index);
    const after = tokens.slice(index, index + CONTEXT_LENGTH);
    const isChinese = [...before, ...after].every(({ kind }) => kind === "ideograph");
    blanks.push({
      textBefore: joinTokens(before),
      textAfter: joinTokens(after),
      adjacentTokens: [...before, ...after],
      isClause: isChinese && CLAUSE_BLANK.test(index === 0 ? `。${gapText}` : gapText),
    });
  }
  return blanks;
}

function listUnpairedBlanks(blanks: Blank[], otherBlanks: Blank[]): Blank[] {
  return blanks.filter(({ textBefore, textAfter }) =>
    otherBlanks.every((other) => other.textBefore !== textBefore && other.textAfter !== textAfter),
  );
}

/** A blank has no token, and may be left out. Lists the tokens beside one that may have moved. */
export function listMovedBlankTokens({ stem, query, block }: Comparison): Token[] {
  const stemBlanks = listBlanks(stem, stem.tokens);
  if (stemBlanks.length === 0) return [];
  const queryBlanks = listBlanks(query, block.tokens);
  const missingBlanks = listUnpairedBlanks(stemBlanks, queryBlanks);
  const extraBlanks = listUnpairedBlanks(queryBlanks, stemBlanks);
  const mayHaveMoved = missingBlanks.some(({ isClause }) => isClause || extraBlanks.length > 0);
  return mayHaveMoved
    ? [...missingBlanks, ...extraBlanks].flatMap(({ adjacentTokens }) => adjacentTokens)
    : [];
}
