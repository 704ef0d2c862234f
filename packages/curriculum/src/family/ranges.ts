import { Fraction, isInteger } from "../fraction";
import { compileFormula, type Formula, type Names } from "../expression/compile-expression";

const NUMBER = String.raw`-?\d+(?:\.\d+)?`;
const LIMITS = new RegExp(String.raw`^(integer|decimal) (${NUMBER})\.\.(${NUMBER})$`);
const RANGE = new RegExp(String.raw`^(${NUMBER})\.\.(${NUMBER})(?: by (${NUMBER}))?$`);
const MAX_RANGE_LENGTH = 10_000;

/** Compiles a parameter's limits, such as `integer 2..100`, to a membership test. */
export function compileLimits(source: string): (value: Fraction) => boolean {
  const match = LIMITS.exec(source);
  if (!match) throw new Error(`expected "integer 1..9" or "decimal 0.5..9", found "${source}"`);
  const allowsDecimals = match[1] === "decimal";
  const [minimum, maximum] = match.slice(2).map((bound) => new Fraction(bound));
  return (value) =>
    (allowsDecimals || isInteger(value)) && value.gte(minimum) && value.lte(maximum);
}

/** Compiles a `bank` entry (a list, a range such as `10..90 by 5`, or a formula) to its choices. */
export function compileChoices(source: string | number[], names: Names): Formula[] {
  if (Array.isArray(source)) return source.map((value) => compileFormula(String(value), names));
  const match = RANGE.exec(source);
  if (!match) return [compileFormula(source, names)];

  const [first, last, step] = match.slice(1).map((field = "1") => new Fraction(field));
  const length = step.gt(0) ? last.sub(first).div(step).floor().valueOf() + 1 : 0;
  if (length < 1 || length > MAX_RANGE_LENGTH) {
    throw new Error(`range "${source}" must ascend and hold at most ${MAX_RANGE_LENGTH} values`);
  }
  return Array.from({ length }, (_, index) => () => first.add(step.mul(index)));
}
