import type { RecordFields, RecordType, VersionVector } from "@dogear/contract";
import type { AnySQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import { documentRecords } from "./tables/document.schema";
import { exportRecords } from "./tables/export.schema";
import { favoriteRecords } from "./tables/favorite.schema";
import { mistakeMatchRecords, mistakeRecords } from "./tables/mistake.schema";
import { pageRecords } from "./tables/page.schema";
import { readingPositionRecords } from "./tables/reading-position.schema";
import { recognitionRecords } from "./tables/recognition.schema";
import { reviewRecords } from "./tables/review.schema";
import { searchRecords } from "./tables/search.schema";
import { textVersionRecords } from "./tables/text-version.schema";
import { translationRecords } from "./tables/translation.schema";

type RequiredColumn<Value> = AnySQLiteColumn<{ data: Value; notNull: true }>;

export interface RecordTable extends SQLiteTable {
  id: RequiredColumn<string>;
  parentId: AnySQLiteColumn<{ data: string }>;
  createdAt: RequiredColumn<number>;
  updatedAt: RequiredColumn<number>;
  version: RequiredColumn<VersionVector>;
  data: RequiredColumn<RecordFields>;
}

/** Each table holds the live records of its type. Deleted records are in `tombstones`. */
export const RECORD_TABLES: Record<RecordType, RecordTable> = {
  search: searchRecords,
  mistake: mistakeRecords,
  mistake_match: mistakeMatchRecords,
  favorite: favoriteRecords,
  document: documentRecords,
  page: pageRecords,
  translation: translationRecords,
  review: reviewRecords,
  reading_position: readingPositionRecords,
  recognition: recognitionRecords,
  export: exportRecords,
  text_version: textVersionRecords,
};
