import type { Rectangle, TextRange } from "@dogear/contract";
import { printQuery } from "../plain-text";
import { type AnchorIndex, createAnchorIndex } from "./anchors";
import { type Token, type TokenizedText, tokenizeRuns } from "./tokens";

/** One recognized line. `start` and `end` locate it in the query's text. */
export interface PhotoLine extends TextRange {
  /** In fractions of the crop's width and height. */
  box: Rectangle;
  /** One for each UTF-16 code unit of the line. */
  confidences: number[];
}

export interface SearchQuery {
  text: string;
  /** The lines that make up `text`, in its order. Undefined for typed text. */
  photoLines?: PhotoLine[];
}

export interface QueryLine extends TextRange {
  /** The number of the question that the line seems to begin, such as 12 for `12. Find…`. */
  questionNumber: number | null;
  /** True for `2)`, which below `1.` is a part or a condition rather than the next question. */
  hasBracketedNumber: boolean;
  /** The offset at which the text after that number starts. */
  contentStart: number;
  /** From the crop's center to the nearest point of the line, in fractions of the crop. */
  centerDistance: number;
}

export interface QueryToken extends Token {
  confidence: number;
  lineIndex: number;
}

export interface PreparedQuery extends TokenizedText {
  source: string;
  isPhoto: boolean;
  tokens: QueryToken[];
  lines: QueryLine[];
  anchorIndex: AnchorIndex;
}

const QUESTION_NUMBER =
  /^\s*(?:Q|例|第)?([\d０-９]{1,3})\s*(?:[.．](?![\d０-９])|[.．](?=\d{4}年|\d\d世纪)|[、，,)）题](?!\s*[\d０-９]))/;
/** The 2 of `2, -4, 8` or `2，x，8` is an item of the list. */
const LEADING_LIST =
  /^\s*\d+\s*[、，,]\s*(?![a-z]{4})[-−+√|(a-zα-ω][-−+√|()a-zα-ω\d./^²³]*\s*[、，,]/;

function getCenterDistance({ x, y, width, height }: Rectangle): number {
  const horizontalGap = Math.max(0, x - 0.5, 0.5 - x - width);
  // A question owns the working space below it, so a line above the center counts as nearer.
  const verticalGap = Math.max(0, y - 0.5, (0.5 - y - height) / 2);
  return Math.hypot(horizontalGap / 2, verticalGap);
}

/** Lays typed text out as a photo of it would be, read with full confidence. */
function splitTypedLines(text: string): PhotoLine[] {
  return Array.from(text.matchAll(/.+/g), ({ 0: { length }, index }) => ({
    start: index,
    end: index + length,
    box: { x: 0, y: index / text.length, width: 1, height: length / text.length },
    confidences: [],
  }));
}

function createQueryLine(text: string, { start, end, box }: PhotoLine): QueryLine {
  const lineText = text.slice(start, end);
  const numberMatch = LEADING_LIST.test(lineText) ? null : QUESTION_NUMBER.exec(lineText);
  return {
    start,
    end,
    questionNumber: numberMatch ? Number(numberMatch[1].normalize("NFKC")) : null,
    hasBracketedNumber: /[)）]$/.test(numberMatch?.[0] ?? ""),
    contentStart: start + (numberMatch?.[0].length ?? 0),
    centerDistance: getCenterDistance(box),
  };
}

export function prepareQuery({ text, photoLines }: SearchQuery): PreparedQuery {
  const lines = photoLines ?? splitTypedLines(text);
  const runs = photoLines ? [{ text, start: 0, end: text.length }] : printQuery(text);
  const { foldedText, tokens, keys } = tokenizeRuns(runs);

  let lineIndex = 0;
  const queryTokens = tokens.map((token) => {
    while (lineIndex + 1 < lines.length && token.start >= lines[lineIndex + 1].start) lineIndex++;
    const { confidences, start } = lines[lineIndex];
    return Object.assign(token, { confidence: confidences[token.start - start] ?? 1, lineIndex });
  });
  return {
    source: text,
    isPhoto: photoLines !== undefined,
    foldedText,
    keys,
    tokens: queryTokens,
    lines: lines.map((line) => createQueryLine(text, line)),
    anchorIndex: createAnchorIndex(keys),
  };
}
