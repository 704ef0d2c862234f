import { splitSegments } from "./segments";
import { printFormula } from "./tex/formula-printer";
import { createRun, joinRuns, type PrintedRun } from "./tex/printed-runs";

/** Prints `$…$` markup, keeping the source range of each run. */
export function printMarkup(markup: string): PrintedRun[] {
  return splitSegments(markup).flatMap((segment) =>
    segment.kind === "math"
      ? printFormula(segment.value, segment.start)
      : createRun(segment.value, segment),
  );
}

/** Converts `$…$` markup to its printed form on one line: `(x+1)/2`, `x²`, `2^(n+1)`, `√3`. */
export function convertToPlainText(markup: string): string {
  return joinRuns(printMarkup(markup));
}

/** Distinguishes pasted markup from plain text whose dollar signs are money. */
function isMarkup(query: string): boolean {
  if (query.includes("\\$")) return true;
  const formulas = splitSegments(query).filter((segment) => segment.kind === "math");
  if (formulas.some(({ value }) => /\\[a-zA-Z]|[_^]\{/.test(value))) return true;
  const hasUnpairedDollarSign = query.split("$").length % 2 === 0;
  return !hasUnpairedDollarSign && formulas.every(({ end }) => !/\d/.test(query.charAt(end + 1)));
}

/** Prints a query, which is plain text (`$5` is money) or a stem pasted with its markup. */
export function printQuery(query: string): PrintedRun[] {
  return isMarkup(query) ? printMarkup(query) : [{ text: query, start: 0, end: query.length }];
}

export function convertQueryToPlainText(query: string): string {
  return joinRuns(printQuery(query));
}
