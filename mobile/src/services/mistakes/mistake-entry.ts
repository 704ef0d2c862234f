import type { Answer, QuestionDetail, RecordData } from "@dogear/contract";
import { convertQueryToPlainText } from "@dogear/text";
import { eq } from "drizzle-orm";
import { isInList } from "../../offline/database/bulk-sql";
import { type LocalRecord, toLocalRecord } from "../../offline/records/local-record";
import { mistakeMatchRecords, mistakeRecords } from "../../offline/records/tables/mistake.schema";
import type { Scope } from "../../offline/scope";
import { getBankDetail, getConfirmedStem, reassessAnswer } from "./answers";
import { storedQuestions } from "./stored-questions.schema";

/** The sources of a live query that reads entries. */
export const MISTAKE_ENTRY_SOURCES = [mistakeRecords, mistakeMatchRecords, storedQuestions];

export interface DisplayText {
  text: string;
  /** False when `text` has TeX between `$…$`. */
  isPlainText: boolean;
}

/** The student's own question, never a bank question that only resembles it. */
export interface MistakeQuestion extends DisplayText {
  /** `recognized` text was read from the photo, so it may include the student's working. */
  origin: "answer" | "typed" | "recognized";
  imageUrls: string[];
}

/** A mistake with the question and the answer to show for it. */
export interface MistakeEntry extends Omit<LocalRecord<"mistake">, "answer"> {
  question: MistakeQuestion;
  mySolution: string;
  /** The verdict of a match compares it with `question`. */
  answer: Answer | null;
}

/** A user's text is plain (`$5` is money) unless it was written or pasted with formulas. */
export function createDisplayText(text: string): DisplayText {
  return { text, isPlainText: convertQueryToPlainText(text) === text };
}

function resolveEntry(
  mistake: LocalRecord<"mistake">,
  attachedMatch: RecordData<"mistake_match"> | null,
  storedDetail: QuestionDetail | null,
): MistakeEntry {
  const { stemText, initialStemText, photoKey, mySolution = "" } = mistake;
  const storedAnswer: Answer | null = storedDetail && { kind: "question", detail: storedDetail };
  const savedAnswer = mistake.answer ?? attachedMatch?.answer ?? storedAnswer;
  const isTyped = stemText !== "" && stemText !== initialStemText;
  const answer = isTyped ? reassessAnswer(savedAnswer, stemText) : savedAnswer;
  const confirmedStem = getConfirmedStem(answer);
  const imageUrls = confirmedStem ? (getBankDetail(answer)?.question.imageUrls ?? []) : [];

  const selectText = (): Omit<MistakeQuestion, "imageUrls"> => {
    if (isTyped) return { ...createDisplayText(stemText), origin: "typed" };
    if (confirmedStem) return { text: confirmedStem, isPlainText: false, origin: "answer" };
    if (!photoKey) return { ...createDisplayText(stemText), origin: "typed" };
    const text = attachedMatch?.recognizedText || stemText;
    return { text, isPlainText: true, origin: "recognized" };
  };
  return { ...mistake, mySolution, answer, question: { ...selectText(), imageUrls } };
}

/** Returns the entries that exist among `ids`, in the order of `ids`. */
export async function listMistakeEntries(scope: Scope, ids: string[]): Promise<MistakeEntry[]> {
  const { id, createdAt, updatedAt, data, questionId } = mistakeRecords;
  const rows = await scope.db
    .select({
      mistake: { id, createdAt, updatedAt, data },
      attachedMatch: mistakeMatchRecords.data,
      storedDetail: storedQuestions.detail,
    })
    .from(mistakeRecords)
    .leftJoin(mistakeMatchRecords, eq(mistakeMatchRecords.parentId, id))
    .leftJoin(storedQuestions, eq(storedQuestions.questionId, questionId))
    .where(isInList(id, ids));
  const rowsById = new Map(rows.map((row) => [row.mistake.id, row]));
  return ids
    .flatMap((mistakeId) => rowsById.get(mistakeId) ?? [])
    .map((row) => resolveEntry(toLocalRecord(row.mistake), row.attachedMatch, row.storedDetail));
}

export async function getMistakeEntry(scope: Scope, id: string): Promise<MistakeEntry | null> {
  return (await listMistakeEntries(scope, [id])).at(0) ?? null;
}

/** Returns the photo for review and print: the covered version, if the student made one. */
export function getCoveredPhotoKey(entry: MistakeEntry): string | null {
  return entry.coveredPhotoKey || entry.photoKey || null;
}
