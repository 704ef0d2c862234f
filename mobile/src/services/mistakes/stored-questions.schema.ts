import type { QuestionDetail } from "@dogear/contract";
import { sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The bank questions that this phone has downloaded for offline use. */
export const storedQuestions = sqliteTable("stored_questions", {
  questionId: text().primaryKey(),
  detail: text({ mode: "json" }).$type<QuestionDetail>().notNull(),
});
