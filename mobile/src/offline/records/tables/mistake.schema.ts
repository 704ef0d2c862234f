import type { Subject } from "@dogear/contract";
import { type SQL, sql } from "drizzle-orm";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { createRecordColumns, extractField } from "../record-columns";
import { createQuestionColumns, DETAIL_PATH, NEEDS_DOWNLOAD } from "./question-columns";

function concatenateFields(...fields: string[]): SQL {
  return sql.raw(`concat_ws(' ', ${fields.map((field) => `data ->> '${field}'`).join(", ")})`);
}

export const mistakeRecords = sqliteTable(
  "mistake_records",
  {
    ...createRecordColumns<"mistake">(),
    ...createQuestionColumns(),
    subject: text().$type<Subject>().notNull().generatedAlwaysAs(extractField("subject")),
    mastered: integer({ mode: "boolean" }).notNull().generatedAlwaysAs(extractField("mastered")),
    /** A JSON array. */
    tags: text().notNull().generatedAlwaysAs(extractField("tags")),
    sourceKey: text().generatedAlwaysAs(extractField("sourceKey")),
    searchText: text().generatedAlwaysAs(
      concatenateFields("stemText", "myNote", "mySolution", "tags"),
    ),
  },
  (table) => [
    index("mistake_records_created").on(table.createdAt, table.id),
    // It has every column that a filter reads, so that filtering parses no record's JSON.
    index("mistake_records_filter").on(
      table.mastered,
      table.subject,
      table.createdAt,
      table.id,
      table.questionId,
      table.tags,
      table.searchText,
    ),
    index("mistake_records_source").on(table.sourceKey),
    index("mistake_records_download").on(table.questionId, table.imageUrls).where(NEEDS_DOWNLOAD),
  ],
);

export const mistakeMatchRecords = sqliteTable(
  "mistake_match_records",
  {
    ...createRecordColumns<"mistake_match">(),
    ...createQuestionColumns(),
    searchText: text().generatedAlwaysAs(
      concatenateFields("recognizedText", `${DETAIL_PATH}.question.stem`),
    ),
  },
  (table) => [
    index("mistake_match_records_created").on(table.createdAt),
    index("mistake_match_records_parent").on(table.parentId, table.searchText),
    index("mistake_match_records_download")
      .on(table.questionId, table.imageUrls)
      .where(NEEDS_DOWNLOAD),
  ],
);
