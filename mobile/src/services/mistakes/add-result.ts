import { type Answer, deriveRecordId, type Subject } from "@dogear/contract";
import { eq } from "drizzle-orm";
import type { RecordStore } from "../../offline/records/record-store";
import { mistakeRecords } from "../../offline/records/tables/mistake.schema";
import type { Scope } from "../../offline/scope";
import { getAnswerKey } from "../search/list-answers";
import type { StudyItem } from "../search/study-item";
import { getBankDetail, getConfirmedStem } from "./answers";
import { createAnswerFields, createMistake } from "./create-mistake";

/** Results for one bank question share a key, and so do the other answers of one searched text. */
export function getSourceKey({ search, answer }: StudyItem): string {
  const detail = getBankDetail(answer);
  if (detail && getConfirmedStem(answer)) return deriveRecordId("mistake", detail.question.id);
  return deriveRecordId("mistake", search?.id ?? "", search?.ocrText ?? "");
}

/** Returns null when the user has to choose. */
export function inferSubject({ search, answer }: StudyItem): Subject | null {
  if (answer?.kind === "solution") return "math";
  const detail = getBankDetail(answer) ?? search?.result?.matches.at(0);
  return detail?.question.subject ?? (search?.result?.solution ? "math" : null);
}

export async function findMistakeBySource(records: RecordStore, sourceKey: string) {
  const where = eq(mistakeRecords.sourceKey, sourceKey);
  return (await records.listRecords("mistake", { where, limit: 1 })).at(0) ?? null;
}

/** Whether `answer` would replace `savedAnswer`, such as an explanation generated after saving. */
export function isNewAnswer(answer: Answer | null, savedAnswer?: Answer | null): boolean {
  if (!answer) return false;
  return !savedAnswer || getAnswerKey(answer) !== getAnswerKey(savedAnswer);
}

/** A search from another phone has only its thumbnail. */
async function selectPhotoKeys(scope: Scope, { search }: StudyItem) {
  const { fullPhotoKey, photoKey: thumbnailKey } = search ?? {};
  const hasFullPhoto = fullPhotoKey && (await scope.media.findLocalFile(fullPhotoKey));
  return { photoKey: hasFullPhoto ? fullPhotoKey : thumbnailKey, thumbnailKey };
}

/** Adds `item` once and returns the entry's id. An existing entry takes the item's answer. */
export async function addResultToBook(
  scope: Scope,
  item: StudyItem,
  subject: Subject,
): Promise<string> {
  const { answer, search } = item;
  const recognizedText = search?.ocrText ?? "";
  const sourceKey = getSourceKey(item);
  const photoKeys = await selectPhotoKeys(scope, item);
  return scope.runTransaction(async ({ records }) => {
    const mistake = await findMistakeBySource(records, sourceKey);
    if (!mistake)
      return createMistake(records, { subject, recognizedText, answer, sourceKey, ...photoKeys });

    if (isNewAnswer(answer, mistake.answer)) {
      const fields = createAnswerFields(answer, recognizedText);
      const isTyped = mistake.stemText !== mistake.initialStemText;
      const stemText = isTyped ? mistake.stemText : fields.stemText;
      await records.updateRecord("mistake", mistake.id, { ...fields, stemText });
    }
    return mistake.id;
  });
}

/** Gives `target` the photo of a guest's search, which it lacks if History was not kept. */
export async function copyItemPhotos(source: Scope, target: Scope, { search }: StudyItem) {
  for (const key of [search?.fullPhotoKey, search?.photoKey]) {
    if (key && (await source.media.findLocalFile(key)))
      await target.media.saveBytes(await source.media.readBytes(key));
  }
}
