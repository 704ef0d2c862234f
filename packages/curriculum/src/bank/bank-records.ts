import { type BankRecord, INTERFACE_LANGUAGES } from "@dogear/contract";
import { OPTION_LETTERS, type QuestionDefinition, type Wording } from "../data/definitions";
import { type CompiledPoint, loadCurriculum } from "../data/load-curriculum";
import { withErrorContext } from "../error-context";
import { expandFamily } from "../family/expand-family";
import { mapLanguages } from "../map-languages";

interface BilingualQuestion {
  id: string;
  zh: Wording;
  en: Wording;
}

/** Yields every question once in each language, expanding one family at a time. */
export function* listBankRecords(): Iterable<BankRecord> {
  for (const point of loadCurriculum()) yield* listPointRecords(point);
}

export function* listPointRecords(point: CompiledPoint): Iterable<BankRecord> {
  for (const family of point.families) {
    const context = `${point.path}: family ${family.id}`;
    const familyFields = { familyId: family.id, gradeBand: family.gradeBand ?? point.gradeBand };
    for (const question of withErrorContext(context, () => expandFamily(family))) {
      yield* buildRecords(question, point).map((record) => ({ ...record, ...familyFields }));
    }
  }
  for (const question of point.questions) {
    yield* buildRecords(renderSingleQuestion(question), point);
  }
}

function renderSingleQuestion(question: QuestionDefinition): BilingualQuestion {
  if (question.correct === undefined) return question;
  const correctIndex = OPTION_LETTERS.indexOf(question.correct);
  const wordings = mapLanguages((language) => {
    const { stem, options, steps } = question[language];
    const optionLines = options.map((option, index) => `${OPTION_LETTERS[index]}. ${option}`);
    return { stem: [stem, ...optionLines].join("\n"), steps, answer: optionLines[correctIndex] };
  });
  return { id: question.id, ...wordings };
}

function buildRecords(question: BilingualQuestion, point: CompiledPoint): BankRecord[] {
  return INTERFACE_LANGUAGES.map((language) => ({
    id: `${question.id}-${language}`,
    subject: point.subject,
    gradeBand: point.gradeBand,
    language,
    stem: question[language].stem,
    answer: question[language].answer,
    explanation: question[language].steps,
    knowledgePoints: [point[language].name],
  }));
}
