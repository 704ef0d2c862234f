import { INTERFACE_LANGUAGES } from "@dogear/contract";
import type { CurriculumKnowledgePoint } from "@dogear/curriculum";
import { listFragments, tokenizeText } from "./tokenize";

const NAME_WEIGHT = 1.5;
const KEYWORD_WEIGHT = 1;
const NAME_FRAGMENT_WEIGHT = 0.4;
const KEYWORD_FRAGMENT_WEIGHT = 0.15;
const SUMMARY_FRAGMENT_WEIGHT = 0.1;

/** Returns how strongly each term, as space-separated tokens, indicates `point`. */
export function getPointTerms(point: CurriculumKnowledgePoint): Map<string, number> {
  const weightByTerm = new Map<string, number>();
  const addTerms = (phrases: string[], weight: number) => {
    for (const phrase of phrases) {
      const term = tokenizeText(phrase).join(" ");
      if (term) weightByTerm.set(term, Math.max(weight, weightByTerm.get(term) ?? 0));
    }
  };
  for (const language of INTERFACE_LANGUAGES) {
    addTerms([point.name[language]], NAME_WEIGHT);
    addTerms(point.keywords[language], KEYWORD_WEIGHT);
    addTerms(listFragments(point.name[language]), NAME_FRAGMENT_WEIGHT);
    addTerms(point.keywords[language].flatMap(listFragments), KEYWORD_FRAGMENT_WEIGHT);
    addTerms(listFragments(point.summary[language]), SUMMARY_FRAGMENT_WEIGHT);
  }
  return weightByTerm;
}
