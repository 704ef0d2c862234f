import { convertToPlainText } from "@dogear/text";
import type { Scope } from "../../offline/scope";
import type { MistakeEntry } from "./mistake-entry";

export const MAX_MISTAKE_TEXT_LENGTH = 10_000;

const FORM_FIELDS = ["subject", "stemText", "mySolution", "myNote"] as const;
export type MistakeFormValues = Pick<MistakeEntry, (typeof FORM_FIELDS)[number]>;

export function getFormValues(entry: MistakeEntry): MistakeFormValues {
  const { subject, question, mySolution, myNote } = entry;
  const stemText = question.origin === "answer" ? convertToPlainText(question.text) : question.text;
  return { subject, stemText, mySolution, myNote };
}

/**
 * Saves the fields of `values` that differ from `openedEntry`, so a change that synced in while the
 * editor was open is kept. An entry that was deleted meanwhile is created again.
 */
export function saveMistakeEdit(
  scope: Scope,
  openedEntry: MistakeEntry,
  values: MistakeFormValues,
): Promise<void> {
  const { id, updatedAt: _updatedAt, question: _question, ...openedFields } = openedEntry;
  const initialValues = getFormValues(openedEntry);
  const changedFields = FORM_FIELDS.filter((field) => values[field] !== initialValues[field]);
  const patch = Object.fromEntries(changedFields.map((field) => [field, values[field]]));
  return scope.runTransaction(async ({ records }) => {
    const updatedMistake = await records.updateRecord("mistake", id, patch, openedFields);
    if (!updatedMistake) await records.createRecord("mistake", { ...openedFields, ...patch }, id);
  });
}

/** `getTags` receives the stored tags, so quick successive changes all apply. */
export async function updateTags(
  scope: Scope,
  id: string,
  getTags: (currentTags: string[]) => string[],
): Promise<void> {
  await scope.records.updateRecord("mistake", id, ({ tags }) => ({
    tags: [...new Set(getTags(tags))],
  }));
}
