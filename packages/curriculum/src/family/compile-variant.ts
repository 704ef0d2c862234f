import type { InterfaceLanguage } from "@dogear/contract";
import { Fraction } from "../fraction";
import type { FamilyDefinition, Wording } from "../data/definitions";
import { withErrorContext } from "../error-context";
import type { Names } from "../expression/compile-expression";
import type { Scope } from "../expression/exact-numbers";
import { mapLanguages } from "../map-languages";
import { compileTemplate, listPlaceholders, type Template } from "../template/template";

/** One setting of a family: its own words and constants, with the family's mathematics. */
export interface Variant {
  id: string;
  constants: Scope;
  templates: Record<InterfaceLanguage, Record<keyof Wording, Template>>;
}

type VariantDefinition = FamilyDefinition["variants"][string];

/** Lists the names that are numbers in every variant, which formulas may therefore use. */
export function listConstantNames(family: FamilyDefinition): string[] {
  const variants = Object.values(family.variants);
  return [...new Set(variants.flatMap(Object.keys))].filter((name) =>
    variants.every((variant) => typeof variant[name] === "number"),
  );
}

export function compileVariant(family: FamilyDefinition, id: string, names: Names): Variant {
  const definition = family.variants[id];
  const constants = Object.fromEntries(
    listConstantNames(family).map((name) => [name, new Fraction(String(definition[name]))]),
  );
  const templates = mapLanguages((language) => {
    const compileField = (field: keyof Wording) =>
      withErrorContext(`${language}.${field}`, () =>
        compileTemplate(insertWords(family[language][field], definition, language), names),
      );
    const stem = compileField("stem");
    withErrorContext(`${language}.stem`, () => assertShowsParameters(stem, family));
    return { stem, steps: compileField("steps"), answer: compileField("answer") };
  });
  return { id, constants, templates };
}

function insertWords(source: string, variant: VariantDefinition, language: InterfaceLanguage) {
  return source.replace(/<(\w+)>/g, (placeholder, name: string) => {
    const value = variant[name];
    if (typeof value === "object") return value[language];
    return typeof value === "string" ? value : placeholder;
  });
}

/** A parameter that the stem omits could not be read back from a student's question. */
function assertShowsParameters(stem: Template, family: FamilyDefinition): void {
  const shownSources = listPlaceholders(stem).map(({ source }) => source);
  const missingName = Object.keys(family.given).find((name) => !shownSources.includes(name));
  if (missingName) throw new Error(`parameter <${missingName}> is missing`);
}
