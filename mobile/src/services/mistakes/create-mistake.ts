import { type Answer, deriveRecordId, type Subject } from "@dogear/contract";
import { convertToPlainText } from "@dogear/text";
import type { RecordStore } from "../../offline/records/record-store";
import { getBankDetail, getConfirmedStem } from "./answers";

export interface NewMistake {
  subject: Subject;
  photoKey?: string | null;
  thumbnailKey?: string | null;
  /** The text that was recognized or searched for. */
  recognizedText?: string;
  answer?: Answer | null;
  sourceKey?: string;
}

/** Returns the fields of a mistake that follow from its answer. */
export function createAnswerFields(answer: Answer | null, recognizedText: string) {
  const confirmedStem = getConfirmedStem(answer);
  const stemText = confirmedStem ? convertToPlainText(confirmedStem) : recognizedText;
  const questionId = getBankDetail(answer)?.question.id ?? null;
  return { answer, questionId, stemText, initialStemText: stemText };
}

/** Returns the mistake's id. `records` is a scope's or a transaction's. */
export function createMistake(
  records: RecordStore,
  { answer = null, recognizedText = "", ...fields }: NewMistake,
  id?: string,
): Promise<string> {
  const input = { ...fields, ...createAnswerFields(answer, recognizedText) };
  return records.createRecord("mistake", input, id);
}

/**
 * Stores the result of searching a mistake's photo, without changing the mistake's own record.
 * The `differences` of a match refer to `recognizedText`. It does nothing for a deleted mistake.
 */
export async function attachMatch(
  records: RecordStore,
  mistakeId: string,
  { recognizedText, answer }: { recognizedText: string; answer: Answer | null },
): Promise<void> {
  if (!(await records.getRecord("mistake", mistakeId))) return;
  const questionId = getBankDetail(answer)?.question.id;
  await records.createRecord(
    "mistake_match",
    { mistakeId, recognizedText, questionId, answer },
    deriveRecordId("mistake_match", mistakeId),
  );
}
