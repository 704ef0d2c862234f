import { loadCurriculum } from "../data/load-curriculum";
import { computeIfDefined } from "../expression/exact-numbers";
import { listPlaceholders } from "../template/template";
import { expandVariant } from "./expand-family";

const families = loadCurriculum().flatMap((point) => point.families);

/** The computed values that a variant's answer prints, in either language. */
function listAnswerSources(family, variant) {
  const placeholders = Object.values(variant.templates).flatMap(({ answer }) =>
    listPlaceholders(answer),
  );
  const sources = new Set(placeholders.map(({ source }) => source));
  return [...sources].filter((source) => !family.parameterNames.includes(source));
}

function listAcceptedWrongValues(family, scope, name) {
  const value = scope[name];
  return [value.add(1), value.sub(1), value.mul(2), value.div(10), value.neg()]
    .filter((wrongValue) => !wrongValue.equals(value))
    .filter((wrongValue) =>
      computeIfDefined(() => family.passesCheck({ ...scope, [name]: wrongValue })),
    )
    .map((wrongValue) => `${family.id}: ${name} = ${wrongValue} in place of ${value}`);
}

test("there are at least 120 families", () => {
  expect(families.length).toBeGreaterThanOrEqual(120);
});

test("an answer prints only named values, which the check can see", () => {
  const offendingFamilies = families.filter((family) =>
    family.variants.some((variant) => {
      const sources = listAnswerSources(family, variant);
      return sources.length === 0 || sources.some((source) => !family.formulas.has(source));
    }),
  );
  expect(offendingFamilies.map(({ id }) => id)).toEqual([]);
});

test("every family's check rejects a wrong value for each part of its answer", () => {
  const acceptedValues = families.flatMap((family) =>
    family.variants.flatMap((variant) =>
      expandVariant(family, variant, 5).flatMap(({ scope }) =>
        listAnswerSources(family, variant).flatMap((name) =>
          listAcceptedWrongValues(family, scope, name),
        ),
      ),
    ),
  );
  expect(acceptedValues).toEqual([]);
});
