import { getColumnWidth, transformProse } from "../../markup/prose";

/** Widths are in columns. About 40 fit on one line of a phone. */
const MAX_STEP_WIDTH = 120;
const MIN_STEP_WIDTH = 24;
const ESTIMATED_FORMULA_WIDTH = 10;

const SENTENCE_BOUNDARY =
  /(?<=[。；？！])(?![”’"）)。])|(?<=[^A-Z][.?!])(?<!\b(?:Mrs?|Ms|Dr|St|No|vs|i\.e|e\.g)\.|^\d+\.) (?=[A-Z])/;
const LIST_MARKER = /^(?:[①-⑳]|[(（]\w{1,3}[)）]|[A-H][.．、]|\d+[.．、](?!\d))/;
const DANGLING_MARKER = new RegExp(`${LIST_MARKER.source}$|[∴∵]$`);

function getStepWidth(prose: string): number {
  return getColumnWidth(prose.replace(/\p{Co}/gu, " ".repeat(ESTIMATED_FORMULA_WIDTH)));
}

function hasOpenQuotation(prose: string): boolean {
  return /“[^”]*$|（[^）)]*$/.test(prose) || prose.split('"').length % 2 === 0;
}

/** Joins each part to the text before it when `shouldJoin` says so. */
export function joinParts(
  parts: string[],
  shouldJoin: (joined: string, part: string, previousPart: string) => boolean,
): string[] {
  const results: string[] = [];
  parts.forEach((part, index) => {
    const joined = results.at(-1);
    if (joined === undefined || !shouldJoin(joined, part, parts[index - 1])) {
      results.push(part);
      return;
    }
    const separator = /[\p{sc=Han}，。；：？！、]/u.test(joined.slice(-1) + part[0]) ? "" : " ";
    results[results.length - 1] = joined + separator + part;
  });
  return results;
}

function splitLongLine(line: string): string[] {
  if (getStepWidth(line) <= MAX_STEP_WIDTH) return [line];
  return joinParts(line.split(SENTENCE_BOUNDARY), (joined) => {
    const width = getStepWidth(joined);
    return width < MIN_STEP_WIDTH || (hasOpenQuotation(joined) && width < 3 * MAX_STEP_WIDTH);
  });
}

/** Splits each long line of `explanation` at its sentence boundaries. */
export function splitLongSteps(explanation: string): string {
  return transformProse(explanation, (prose) =>
    prose.split("\n").flatMap(splitLongLine).join("\n"),
  );
}

/** Joins the lines of one calculation or one sentence, and splits long paragraphs. */
export function arrangeSteps(explanation: string): string {
  const joinedLines = transformProse(explanation, (prose, restoreFormulas) =>
    joinParts(prose.split("\n").filter(Boolean), (joined, line) => {
      if (/^\$?\s*[=＝]/.test(restoreFormulas(line)) || DANGLING_MARKER.test(joined)) return true;
      const isContinuation = /[,，:：]$/.test(joined) && !LIST_MARKER.test(line);
      return isContinuation && getStepWidth(joined + line) <= MAX_STEP_WIDTH / 2;
    }).join("\n"),
  );
  return splitLongSteps(joinedLines).replace(/(?<!\\)\$ \$(?==)/g, " ");
}
