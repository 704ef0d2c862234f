import type { z } from "zod";
import { documentRecord } from "./document-record";
import { exportRecord } from "./export-record";
import { favoriteRecord } from "./favorite-record";
import { mistakeMatchRecord, mistakeRecord } from "./mistake-record";
import { pageRecord } from "./page-record";
import { readingPositionRecord } from "./reading-position-record";
import { recognitionRecord } from "./recognition-record";
import { reviewRecord } from "./review-record";
import { searchRecord } from "./search-record";
import { textVersionRecord } from "./text-version-record";
import { translationRecord } from "./translation-record";

export const RECORD_DEFINITIONS = {
  search: searchRecord,
  mistake: mistakeRecord,
  mistake_match: mistakeMatchRecord,
  favorite: favoriteRecord,
  document: documentRecord,
  page: pageRecord,
  translation: translationRecord,
  review: reviewRecord,
  reading_position: readingPositionRecord,
  recognition: recognitionRecord,
  export: exportRecord,
  text_version: textVersionRecord,
};

export type RecordType = keyof typeof RECORD_DEFINITIONS;
export const RECORD_TYPES = Object.keys(RECORD_DEFINITIONS) as RecordType[];

type RecordSchema<Type extends RecordType> = (typeof RECORD_DEFINITIONS)[Type]["schema"];

/** A record's fields, with defaults applied. */
export type RecordData<Type extends RecordType> = z.output<RecordSchema<Type>>;

/** A record's fields as a writer supplies them. Every type accepts `createdAt`. */
export type RecordInput<Type extends RecordType> = z.input<RecordSchema<Type>> & {
  createdAt?: string;
};

/** The fields of a record of any type. */
export type RecordFields = Record<string, unknown>;

export interface RecordIdentity {
  type: RecordType;
  id: string;
}
