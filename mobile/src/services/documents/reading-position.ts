import { deriveRecordId } from "@dogear/contract";
import type { Scope } from "../../offline/scope";

/** Returns the id of the page where reading stopped, on any of the user's phones. */
export async function readReadingPosition(
  scope: Scope,
  documentId: string,
): Promise<string | null> {
  const id = deriveRecordId("reading_position", documentId);
  return (await scope.records.getRecord("reading_position", id))?.pageId ?? null;
}

export async function saveReadingPosition(
  scope: Scope,
  documentId: string,
  pageId: string,
): Promise<void> {
  const id = deriveRecordId("reading_position", documentId);
  await scope.records.createRecord("reading_position", { documentId, pageId }, id);
}
