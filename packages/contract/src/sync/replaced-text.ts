import { deriveRecordId } from "./record-data";
import { RECORD_DEFINITIONS, type RecordFields, type RecordIdentity } from "./record-types";

interface ReplacedRecord extends RecordIdentity {
  updatedAt: Date;
  data: RecordFields;
}

/** Returns a `text_version` for each typed text of `replaced` that `newData` does not keep. */
export function createTextVersions(replaced: ReplacedRecord, newData: RecordFields) {
  const recordId = replaced.id;
  const createdAt = replaced.updatedAt.toISOString();
  return (RECORD_DEFINITIONS[replaced.type].typedTextFields ?? []).flatMap((field) => {
    const text = replaced.data[field];
    if (typeof text !== "string" || text.trim() === "" || text === newData[field]) return [];
    const id = deriveRecordId("text_version", recordId, field, createdAt, text);
    return { type: "text_version" as const, id, data: { recordId, field, text, createdAt } };
  });
}
