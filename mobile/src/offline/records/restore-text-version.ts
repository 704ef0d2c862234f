import type { RecordType } from "@dogear/contract";
import type { Scope } from "../scope";
import type { LocalRecord } from "./local-record";
import type { RecordPatch } from "./record-store";

/** Returns the other fields that must change with the text, such as its highlights. */
export type RestorePatchFactory<Type extends RecordType> = (
  current: LocalRecord<Type>,
  restoredText: string,
) => RecordPatch<Type>;

/**
 * Puts the text of `version` back into its record, whose current text becomes a version in turn.
 * Returns the updated record, or null when it has been deleted.
 */
export function restoreTextVersion<Type extends RecordType>(
  scope: Scope,
  type: Type,
  version: LocalRecord<"text_version">,
  createPatch?: RestorePatchFactory<Type>,
): Promise<LocalRecord<Type> | null> {
  const textPatch = { [version.field]: version.text } as RecordPatch<Type>;
  return scope.runTransaction(async ({ records }) => {
    const updatedRecord = await records.updateRecord(
      type,
      version.recordId,
      (current) => ({ ...createPatch?.(current, version.text), ...textPatch }),
      textPatch,
    );
    if (updatedRecord) await records.deleteRecords("text_version", [version.id]);
    return updatedRecord;
  });
}
