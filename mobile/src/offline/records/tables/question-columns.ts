import { type SQL, sql } from "drizzle-orm";
import { text } from "drizzle-orm/sqlite-core";
import { extractField } from "../record-columns";

/** The JSON path of the `QuestionDetail` in a record that has an `answer` from the bank. */
export const DETAIL_PATH = "$.answer.detail";

/** The columns of a record that names a bank question. */
export function createQuestionColumns() {
  return {
    questionId: text().generatedAlwaysAs(extractField("questionId")),
    /** Null when the record has no snapshot of the question. */
    imageUrls: text({ mode: "json" })
      .$type<string[]>()
      .generatedAlwaysAs(extractField(`${DETAIL_PATH}.question.imageUrls`)),
  };
}

/** The condition of a partial index: the record's question has figures or no snapshot. */
export const NEEDS_DOWNLOAD: SQL = sql.raw("question_id <> '' and image_urls is not '[]'");
