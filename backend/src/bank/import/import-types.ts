import type { BankRecord, QuestionSource } from "@dogear/contract";

export interface SourceRecord extends BankRecord {
  /** Where the record is in its file, such as `line 12`. Reports use `id` when this is absent. */
  location?: string;
}

export interface RejectedRecord {
  location: string;
  /** `unexplained`: the record is well formed, but has no real explanation. */
  rejection: "invalid" | "unexplained";
  message: string;
}

/** A reader yields a `RejectedRecord` for input that it cannot turn into a record. */
export type ImportEntry = SourceRecord | RejectedRecord;
export type ImportEntries = Iterable<ImportEntry> | AsyncIterable<ImportEntry>;

export type ImportOutcome = "added" | "updated" | "unchanged" | "merged";

/** The number of records read, of those with each result, and of questions withdrawn. */
export type ImportCounts = Record<
  "read" | ImportOutcome | RejectedRecord["rejection"] | "withdrawn",
  number
>;

export interface ImportListeners {
  /** Called after each committed batch. */
  onProgress?: (counts: ImportCounts) => void;
  onRejected?: (record: RejectedRecord) => void;
}

export interface ImportOptions extends ImportListeners {
  source: QuestionSource;
  /** The directory of the files that `imageUrls` name. Without it, they are stored as given. */
  figureDirectory?: string;
  /** Withdraws the source's questions that this import lacks, unless a record is invalid. */
  replacesSource?: boolean;
}

/** A fault of one record, which is reported while the import continues. */
export class RecordError extends Error {
  constructor(
    message: string,
    readonly rejection: RejectedRecord["rejection"] = "invalid",
  ) {
    super(message);
  }
}

/** Converts a `RecordError` to its report, and rethrows any other error. */
export function convertToRejectedRecord(error: unknown, location: string): RejectedRecord {
  if (!(error instanceof RecordError)) throw error;
  return { location, rejection: error.rejection, message: error.message };
}

/** Returns the record that `createRecord` builds, or the report of its `RecordError`. */
export function createEntry(location: string, createRecord: () => BankRecord): ImportEntry {
  try {
    return { location, ...createRecord() };
  } catch (error) {
    return convertToRejectedRecord(error, location);
  }
}

export function isRejectedRecord(entry: object): entry is RejectedRecord {
  return "rejection" in entry;
}
