import type { TextRange } from "@dogear/contract";

/** Printed text, with the range of the source that produced it. */
export interface PrintedRun extends TextRange {
  text: string;
}

const SCRIPT_CHARACTERS = "0123456789+-";
const UNICODE_SCRIPTS = { "^": "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻", _: "₀₁₂₃₄₅₆₇₈₉₊₋" };
const SINGLE_OPERAND = /^(?:\d+(?:\.\d+)?|[^\d]|\([^()]*\))$/u;
const FRACTION_OPERAND = /^√?(?:\d+(?:\.\d+)?|[^\d]|\([^()]*\))[⁰¹²³⁴-⁹₀-₉]*$/u;

export function joinRuns(runs: PrintedRun[]): string {
  return runs.map((run) => run.text).join("");
}

export function createRun(text: string, { start, end }: TextRange): PrintedRun {
  return { text, start, end };
}

export function addParentheses(runs: PrintedRun[], source: TextRange): PrintedRun[] {
  return [createRun("(", source), ...runs, createRun(")", runs.at(-1) ?? source)];
}

function printOperand(runs: PrintedRun[], source: TextRange, barePattern = SINGLE_OPERAND) {
  return barePattern.test(joinRuns(runs)) ? runs : addParentheses(runs, source);
}

export function printFraction(
  numerator: PrintedRun[],
  denominator: PrintedRun[],
  source: TextRange,
): PrintedRun[] {
  return [
    ...printOperand(numerator, source, FRACTION_OPERAND),
    createRun("/", source),
    ...printOperand(denominator, source, FRACTION_OPERAND),
  ];
}

export function printRoot(
  degree: PrintedRun[],
  radicand: PrintedRun[],
  source: TextRange,
): PrintedRun[] {
  const sign =
    joinRuns(degree) === "3"
      ? [createRun("∛", source)]
      : [...printScript("^", degree, source), createRun("√", source)];
  return [...sign, ...printOperand(radicand, source)];
}

/** Prints digits as Unicode superscripts or subscripts, and any other script after its marker. */
export function printScript(
  marker: "^" | "_",
  script: PrintedRun[],
  source: TextRange,
): PrintedRun[] {
  const text = joinRuns(script);
  if (/^(?:[°′']*|st|nd|rd|th)$/.test(text)) return script;
  if (!/^[+-]?\d*[+-]?$/.test(text)) {
    return [createRun(marker, source), ...printOperand(script, source)];
  }
  const convertCharacter = (character: string) =>
    UNICODE_SCRIPTS[marker][SCRIPT_CHARACTERS.indexOf(character)];
  return script.map((run) => createRun(run.text.replace(/./g, convertCharacter), run));
}
