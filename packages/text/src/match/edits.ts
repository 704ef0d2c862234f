import type { TextRange } from "@dogear/contract";
import { type Alignment, createGap, type Gap } from "./alignment";
import { findWordEnd, findWordStart } from "./operands";
import type { PreparedQuery, QueryToken } from "./query";
import type { QuestionBlock } from "./question-block";
import { joinTokens, type Token, type TokenizedText } from "./tokens";

export interface AlignedTexts extends Alignment {
  stem: TokenizedText;
  query: PreparedQuery;
  block: QuestionBlock;
}

/** One position at which the query and the stem disagree. Either side may be empty. */
export interface Edit {
  /**
   * `inner` lies between matched runs, and `edge` before the first or after the last. `detached`
   * is whole lines without a match. `variant` is a matched token in another case or form.
   */
  kind: "inner" | "edge" | "detached" | "variant";
  queryTokens: QueryToken[];
  stemTokens: Token[];
  /** The token indexes between the matched tokens on each side. */
  queryRange: TextRange;
  stemRange: TextRange;
  /** The matched tokens on each side, from the query. */
  tokensBefore: QueryToken[];
  tokensAfter: QueryToken[];
  /** The folded text between those tokens, with its punctuation and blanks. */
  queryText: string;
  stemText: string;
}

const CONTEXT_LENGTH = 6;

/** Returns the folded text after the token at `start - 1` and before the token at `end`. */
export function getTextBetween(
  { foldedText, tokens }: TokenizedText,
  start: number,
  end: number,
): string {
  return foldedText.slice((tokens[start - 1]?.offset ?? -1) + 1, tokens[end]?.offset);
}

function listGapEdits({ stem, query, block }: AlignedTexts, gap: Gap): Edit[] {
  const gapTokens = query.tokens
    .slice(gap.queryStart, gap.queryEnd)
    .filter((token) => token.start >= block.start && token.start < block.end);
  const isInline = (token: QueryToken) => block.matchedLineIndexes.has(token.lineIndex);
  const queryTokens = gapTokens.filter(isInline);
  const isWholeGap = queryTokens.length === gap.queryEnd - gap.queryStart;
  const lengthBefore = Math.min(gap.before?.length ?? 0, CONTEXT_LENGTH);
  const lengthAfter = Math.min(gap.after?.length ?? 0, CONTEXT_LENGTH);
  const edit: Edit = {
    kind: gap.before && gap.after ? "inner" : "edge",
    queryTokens,
    stemTokens: stem.tokens.slice(gap.stemStart, gap.stemEnd),
    queryRange: { start: gap.queryStart, end: gap.queryEnd },
    stemRange: { start: gap.stemStart, end: gap.stemEnd },
    tokensBefore: query.tokens.slice(gap.queryStart - lengthBefore, gap.queryStart),
    tokensAfter: query.tokens.slice(gap.queryEnd, gap.queryEnd + lengthAfter),
    queryText: isWholeGap
      ? getTextBetween(query, gap.queryStart, gap.queryEnd)
      : joinTokens(queryTokens),
    stemText: getTextBetween(stem, gap.stemStart, gap.stemEnd),
  };
  const detachedTokens = gapTokens.filter((token) => !isInline(token));
  return [edit, { ...edit, kind: "detached", queryTokens: detachedTokens, stemTokens: [] }];
}

function listVariantEdits({ stem, query, runs }: AlignedTexts): Edit[] {
  const edits: Edit[] = [];
  for (const { stemStart, queryStart, length } of runs) {
    for (let offset = 0; offset < length; offset++) {
      const [stemToken, queryIndex] = [stem.tokens[stemStart + offset], queryStart + offset];
      if (stemToken.character === query.tokens[queryIndex].character) continue;
      edits.push({
        kind: "variant",
        queryTokens: [query.tokens[queryIndex]],
        stemTokens: [stemToken],
        queryRange: { start: queryIndex, end: queryIndex + 1 },
        stemRange: { start: stemStart + offset, end: stemStart + offset + 1 },
        tokensBefore: query.tokens.slice(Math.max(0, queryIndex - CONTEXT_LENGTH), queryIndex),
        tokensAfter: query.tokens.slice(queryIndex + 1, queryIndex + 1 + CONTEXT_LENGTH),
        queryText: query.tokens[queryIndex].character,
        stemText: stemToken.character,
      });
    }
  }
  return edits;
}

/** Lists every disagreement inside the question's block. */
export function listEdits(texts: AlignedTexts): Edit[] {
  const { stem, query, runs } = texts;
  const gaps = [...runs, undefined].map((run, index) =>
    createGap(stem, query, runs[index - 1], run),
  );
  return [...gaps.flatMap((gap) => listGapEdits(texts, gap)), ...listVariantEdits(texts)].filter(
    (edit) => edit.queryTokens.length + edit.stemTokens.length > 0,
  );
}

/** Returns the stem's and the query's side of `edit`, each extended to the stem's word boundaries. */
export function getEditedWords(edit: Edit, { stem }: AlignedTexts): [string, string] {
  const start = (stem.tokens[edit.stemRange.start - 1]?.offset ?? -1) + 1;
  const end = stem.tokens[edit.stemRange.end]?.offset ?? stem.foldedText.length;
  const prefix = stem.foldedText.slice(findWordStart(stem.foldedText, start), start);
  const suffix = stem.foldedText.slice(end, findWordEnd(stem.foldedText, end));
  const extendText = (text: string) =>
    (/^[a-z]/i.test(text + suffix) ? prefix : "") +
    text +
    (/[a-z]$/i.test(prefix + text) ? suffix : "");
  return [extendText(edit.stemText), extendText(edit.queryText)];
}
