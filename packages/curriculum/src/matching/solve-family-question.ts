import { INTERFACE_LANGUAGES, type InterfaceLanguage, type Solution } from "@dogear/contract";
import { convertQueryToPlainText, convertToPlainText } from "@dogear/text";
import { loadCurriculum } from "../data/load-curriculum";
import { computeIfDefined } from "../expression/exact-numbers";
import type { Family } from "../family/compile-family";
import type { Variant } from "../family/compile-variant";
import { pickParameters, renderWording, workFamily } from "../family/work-family";
import { removeQuestionNumbers } from "../solver/reading/question-number";
import { UnsupportedProblemError } from "../solver/unsupported-problem";
import { canonicalizeText } from "./canonical-text";
import { compileStemPattern, type StemPattern } from "./stem-pattern";

type FamilySolution = Omit<Solution, "needsConfirmation">;

interface FamilyStem {
  family: Family;
  variant: Variant;
  language: InterfaceLanguage;
  readValues: StemPattern;
}

/** Several times the length of any family's stem, even with a space after every character. */
const MAX_TEXT_LENGTH = 1_000;
/** `1. 5千米` is question 1 about 5 km, or 1.5 km with a spurious space. */
const QUESTION_NUMBER_OR_DECIMAL = /^\s*\d+\s*\.\s+\d/;

let cachedStems: FamilyStem[] | undefined;

/**
 * Works `text` if it is a family's stem, word for word, with numbers that make sense for that
 * family and an answer that passes its check. The first call loads the curriculum.
 */
export function solveFamilyQuestion(text: string): FamilySolution | null {
  const canonicalText = readQuestion(text);
  if (canonicalText === null) return null;
  cachedStems ??= listFamilyStems();
  for (const stem of cachedStems) {
    const solution = solveWithStem(stem, canonicalText);
    if (solution) return solution;
  }
  return null;
}

function readQuestion(text: string): string | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  if (QUESTION_NUMBER_OR_DECIMAL.test(text.normalize("NFKC"))) return null;
  try {
    return canonicalizeText(removeQuestionNumbers(convertQueryToPlainText(text)));
  } catch (error) {
    if (error instanceof UnsupportedProblemError) return null;
    throw error;
  }
}

function listFamilyStems(): FamilyStem[] {
  const families = loadCurriculum().flatMap((point) => point.families);
  return families.flatMap((family) =>
    family.variants.flatMap((variant) =>
      INTERFACE_LANGUAGES.map((language) => {
        const readValues = compileStemPattern(variant.templates[language].stem);
        return { family, variant, language, readValues };
      }),
    ),
  );
}

function solveWithStem(stem: FamilyStem, canonicalText: string): FamilySolution | null {
  const { family, variant, language } = stem;
  const values = stem.readValues(canonicalText);
  if (!values) return null;

  const scope = workFamily(family, variant, pickParameters(family, values));
  if (!scope || !computeIfDefined(() => family.passesCheck(scope))) return null;

  const wording = renderWording(variant, language, scope);
  // This also compares the stem's constants and derived numbers, which are not parameters.
  if (!wording || canonicalizeText(convertToPlainText(wording.stem)) !== canonicalText) return null;
  return { readAs: wording.stem, answer: wording.answer, steps: wording.steps.split("\n") };
}
