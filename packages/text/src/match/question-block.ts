import type { TextRange } from "@dogear/contract";
import type { CommonRun } from "./anchors";
import type { PreparedQuery, QueryLine, QueryToken } from "./query";

/** The part of the query that is the matched question, without its number and its neighbors. */
export interface QuestionBlock extends TextRange {
  tokens: QueryToken[];
  /** The lines that hold a matched token. */
  matchedLineIndexes: Set<number>;
  /** From the crop's center to the nearest matched line. */
  centerDistance: number;
  /** True when the center of the crop is on another question. */
  isNeighbor: boolean;
  /** Text outside the block that applies to it, such as "Round to the nearest ten". */
  instructionTokens: QueryToken[];
}

function getMinCenterDistance(lines: QueryLine[]): number {
  return Math.min(...lines.map((line) => line.centerDistance));
}

function isLaterQuestion(line: QueryLine, firstLine: QueryLine): boolean {
  const isPart = line.hasBracketedNumber && !firstLine.hasBracketedNumber;
  return !isPart && (line.questionNumber ?? 0) > (firstLine.questionNumber ?? 0);
}

/**
 * Text above question 1 is an instruction for every question. Above a higher number it may be the
 * end of the previous question in a photo, but nobody types that.
 */
function listInstructionTokens(query: PreparedQuery, blockStart: number): QueryToken[] {
  const listStartLine = query.lines.find(({ questionNumber, start }) => {
    const isListStart = query.isPhoto ? questionNumber === 1 : questionNumber !== null;
    return isListStart && start < blockStart;
  });
  return query.tokens.filter((token) => token.start < (listStartLine?.start ?? 0));
}

/**
 * Only question numbers separate a question from its neighbors. Without them, all of the query
 * belongs to the question, since any line could be a further condition.
 */
export function findQuestionBlock(query: PreparedQuery, runs: CommonRun[]): QuestionBlock {
  const { lines, tokens } = query;
  const matchedTokens = runs.flatMap((run) =>
    tokens.slice(run.queryStart, run.queryStart + run.length),
  );
  const [firstToken, lastToken] = [matchedTokens[0], matchedTokens[matchedTokens.length - 1]];

  const firstLine = lines
    .filter((line) => line.questionNumber !== null && line.contentStart <= firstToken.start)
    .at(-1);
  const nextQuestionLine = lines
    .slice(lastToken.lineIndex + 1)
    .find((line) => firstLine && isLaterQuestion(line, firstLine));
  // No neighbor precedes question 1, so the text above it is part of it.
  const hasInstruction = firstLine?.questionNumber === 1 && firstLine !== lines[0];
  const start = firstLine && !hasInstruction ? firstLine.contentStart : 0;
  const end = nextQuestionLine?.start ?? Infinity;

  const matchedLineIndexes = new Set(matchedTokens.map((token) => token.lineIndex));
  const blockLines = lines.filter((line) => line.end >= start && line.start < end);
  return {
    start,
    end,
    tokens: tokens.filter((token) => token.start >= start && token.start < end),
    matchedLineIndexes,
    centerDistance: getMinCenterDistance([...matchedLineIndexes].map((index) => lines[index])),
    isNeighbor: getMinCenterDistance(blockLines) > getMinCenterDistance(lines),
    instructionTokens: listInstructionTokens(query, start),
  };
}
