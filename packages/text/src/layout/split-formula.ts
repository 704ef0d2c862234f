import type { Segment } from "../segments";

/** A formula with more printed characters than this may not fit on a phone's line. */
const MAX_UNBROKEN_LENGTH = 14;

const TEX_TOKEN = /\\[a-zA-Z]+|\\[^]|[^]/g;
const GROUP_START = /^(\{|\\left|\\begin)$/;
const GROUP_END = /^(\}|\\right|\\end)$/;
const RELATION =
  /^([=<>，；]|\\([lg]e(q|qslant)?|[lg]t|neq?|approx|equiv|(Right|Leftright)arrow|therefore|because))$/;
const OPERATOR = /^([-+]|\\(times|div|cdot|pm|cup|cap))$/;
/** A token that takes the next token as its argument, or makes it a unary sign. */
const PREFIX = /^([_^([,|]|\\(not|left|right|[bB]igg?[lr]?))$/;
/** A command that affects the remainder of its group. */
const GROUP_SCOPED_COMMAND = /^\\(over|choose|atop|rm|bf|it|cal|\\)$/;

function estimatePrintedLength(tex: string): number {
  return tex
    .replace(/\\(left|right|d?frac|text|mathrm)\b|[\s{}^_]/g, "")
    .replace(/\\[a-zA-Z]+/g, "x").length;
}

/** Returns the offsets of the top-level binary operators in `tex` that match `operator`. */
function findBreakOffsets(tex: string, operator: RegExp): number[] {
  const offsets: number[] = [];
  let depth = 0;
  let followsOperand = false;
  for (const { 0: token, index } of tex.matchAll(TEX_TOKEN)) {
    if (!token.trim()) continue;
    if (depth === 0 && GROUP_SCOPED_COMMAND.test(token)) return [];
    if (depth === 0 && followsOperand && operator.test(token)) offsets.push(index);
    if (GROUP_START.test(token)) depth += 1;
    if (GROUP_END.test(token)) depth -= 1;
    followsOperand = ![RELATION, OPERATOR, PREFIX].some((pattern) => pattern.test(token));
  }
  return offsets;
}

function splitBefore(formula: Segment, operator: RegExp): Segment[] {
  const offsets = [0, ...findBreakOffsets(formula.value, operator)];
  return offsets.map((offset, index) => {
    const value = formula.value.slice(offset, offsets[index + 1]);
    const start = formula.start + offset;
    return { kind: "math", value, start, end: start + value.length };
  });
}

/** Splits a formula longer than `maxLength` at relations, then at operators, so that it can wrap. */
export function splitFormula(formula: Segment, maxLength = MAX_UNBROKEN_LENGTH): Segment[] {
  const splitIfLong = (part: Segment, operator: RegExp) =>
    estimatePrintedLength(part.value) > maxLength ? splitBefore(part, operator) : [part];
  return (
    splitIfLong(formula, RELATION)
      .flatMap((part) => splitIfLong(part, OPERATOR))
      // The empty group keeps the spacing of a leading binary operator.
      .map((part, index) => (index === 0 ? part : { ...part, value: `{}${part.value}` }))
  );
}
