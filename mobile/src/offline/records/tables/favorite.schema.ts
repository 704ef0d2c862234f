import type { Subject } from "@dogear/contract";
import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { createRecordColumns, extractField } from "../record-columns";
import { createQuestionColumns, DETAIL_PATH, NEEDS_DOWNLOAD } from "./question-columns";

export const favoriteRecords = sqliteTable(
  "favorite_records",
  {
    ...createRecordColumns<"favorite">(),
    ...createQuestionColumns(),
    /** Null when the record has no snapshot of the question. */
    subject: text()
      .$type<Subject>()
      .generatedAlwaysAs(extractField(`${DETAIL_PATH}.question.subject`)),
  },
  (table) => [
    index("favorite_records_created").on(table.createdAt, table.id),
    index("favorite_records_question").on(
      table.questionId,
      table.createdAt,
      table.id,
      table.subject,
    ),
    index("favorite_records_download").on(table.questionId, table.imageUrls).where(NEEDS_DOWNLOAD),
  ],
);
