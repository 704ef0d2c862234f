import { Fraction } from "../fraction";
import { computeIfDefined, type Scope } from "../expression/exact-numbers";
import type { Family } from "./compile-family";
import type { Variant } from "./compile-variant";
import { pickParameters } from "./work-family";

const MAX_SAMPLE_COUNT = 20_000;
const GOLDEN_RATIO_CONJUGATE = 0.6180339887;

/**
 * Yields combinations of the family's `bank` choices in a fixed order that is spread over all of
 * them, so that any prefix varies in every parameter.
 */
export function* sampleParameters(family: Family, variant: Variant): Generator<Scope> {
  const combinationCount = [...family.bankChoices.values()].reduce(
    (product, choices) => product * choices.length,
    1,
  );
  const stride = findCoprimeStride(combinationCount);
  let combinationIndex = 0;
  for (let count = 0; count < Math.min(combinationCount, MAX_SAMPLE_COUNT); count++) {
    combinationIndex = (combinationIndex + stride) % combinationCount;
    const parameters = computeIfDefined(() => decodeCombination(family, variant, combinationIndex));
    if (parameters) yield parameters;
  }
}

/** A stride that is coprime to `count` visits every index once before it repeats. */
function findCoprimeStride(count: number): number {
  let stride = Math.ceil(count * GOLDEN_RATIO_CONJUGATE);
  while (!new Fraction(stride).gcd(count).equals(1)) stride++;
  return stride;
}

/** Reads `combinationIndex` as a mixed-radix number with one digit for each `bank` entry. */
function decodeCombination(family: Family, variant: Variant, combinationIndex: number): Scope {
  const scope = { ...variant.constants };
  let remainingIndex = combinationIndex;
  for (const [name, choices] of family.bankChoices) {
    scope[name] = choices[remainingIndex % choices.length](scope);
    remainingIndex = Math.floor(remainingIndex / choices.length);
  }
  return pickParameters(family, scope);
}
