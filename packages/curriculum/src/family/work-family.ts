import type { InterfaceLanguage } from "@dogear/contract";
import type { Wording } from "../data/definitions";
import { computeIfDefined, type Scope } from "../expression/exact-numbers";
import { renderTemplate } from "../template/template";
import type { Family } from "./compile-family";
import type { Variant } from "./compile-variant";

/** Keeps only the values that `family` declares as parameters. */
export function pickParameters(family: Family, values: Scope): Scope {
  return Object.fromEntries(family.parameterNames.map((name) => [name, values[name]]));
}

/** Computes every value of one question. Returns null if `parameters` make no sense for `family`. */
export function workFamily(family: Family, variant: Variant, parameters: Scope): Scope | null {
  if (!family.isWithinLimits(parameters)) return null;
  return computeIfDefined(() => {
    const scope = { ...variant.constants, ...parameters };
    for (const [name, formula] of family.formulas) scope[name] = formula(scope);
    return family.meetsRequirements(scope) ? scope : null;
  });
}

/** Returns null if a value can't be printed exactly in the format that its placeholder names. */
export function renderWording(
  variant: Variant,
  language: InterfaceLanguage,
  scope: Scope,
): Wording | null {
  const { stem, steps, answer } = variant.templates[language];
  return computeIfDefined(() => ({
    stem: renderTemplate(stem, scope),
    steps: renderTemplate(steps, scope),
    answer: renderTemplate(answer, scope),
  }));
}
