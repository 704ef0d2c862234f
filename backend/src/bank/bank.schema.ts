import type { InterfaceLanguage, Subject } from "@dogear/contract";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
} from "drizzle-orm/pg-core";

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const bankQuestions = pgTable(
  "bank_questions",
  {
    /** Internal. An edited question gets a new key and keeps its `id`. */
    key: integer().primaryKey().generatedAlwaysAsIdentity(),
    id: text().notNull().unique(),
    subject: text().$type<Subject>().notNull(),
    gradeBand: text().notNull(),
    language: text().$type<InterfaceLanguage>().notNull(),
    stem: text().notNull(),
    normalizedStem: text().notNull(),
    answer: text().notNull(),
    explanation: text().notNull(),
    imageUrls: text().array().notNull(),
    knowledgePointIds: text().array().notNull(),
    sourceName: text().notNull(),
    sourceLicense: text(),
    /** See similarity-key.ts. */
    similarityKey: bigint({ mode: "number" }).notNull(),
    /** Hash of the stem, figures and answer. Equal for duplicates. */
    fingerprint: bigint({ mode: "bigint" }).notNull(),
    /** Hash of every other column, by which a repeated import skips unchanged questions. */
    contentHash: integer().notNull(),
    /** A withdrawn question opens by its id, for saved references, but is in no search or list. */
    isWithdrawn: boolean().notNull().default(false),
  },
  (table) => [
    index("bank_questions_fingerprint_index").on(table.fingerprint),
    index("bank_questions_similarity_index")
      .on(table.language, table.subject, table.similarityKey, table.key)
      .where(sql`not is_withdrawn`),
  ],
);

/** The ids of duplicates that were merged into another question. */
export const bankQuestionAliases = pgTable(
  "bank_question_aliases",
  {
    id: text().primaryKey(),
    questionId: text().notNull(),
    sourceName: text().notNull(),
    sourceLicense: text(),
    fingerprint: bigint({ mode: "bigint" }).notNull(),
  },
  (table) => [index("bank_question_aliases_question_index").on(table.questionId)],
);

/**
 * The inverted index, read by index-only scans of its primary key. Like `bankQuestionPoints`, it has
 * no foreign key, whose per-row check would cost more than the insert.
 */
export const bankShingles = pgTable(
  "bank_shingles",
  {
    hash: integer().notNull(),
    questionKey: integer().notNull(),
    /** A range of question keys. An import writes to one segment, however large the bank is. */
    segment: smallint().notNull(),
    /** The number of hashes under which the question is indexed. */
    hashCount: smallint().notNull(),
  },
  (table) => [
    primaryKey({
      name: "bank_shingles_pk",
      columns: [table.segment, table.hash, table.questionKey, table.hashCount],
    }),
  ],
);

/** One row for each language of a curriculum point. */
export const bankKnowledgePoints = pgTable("bank_knowledge_points", {
  id: text().primaryKey(),
  subject: text().$type<Subject>().notNull(),
  name: text().notNull(),
  summary: text().notNull(),
});

export const bankQuestionPoints = pgTable(
  "bank_question_points",
  {
    pointId: text().notNull(),
    questionKey: integer().notNull(),
    similarityKey: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    primaryKey({ name: "bank_question_points_pk", columns: [table.pointId, table.questionKey] }),
    index("bank_question_points_similarity_index").on(
      table.pointId,
      table.similarityKey,
      table.questionKey,
    ),
  ],
);

export const bankFigures = pgTable("bank_figures", {
  /** SHA-256 of the imported file. */
  id: text().primaryKey(),
  mimeType: text().notNull(),
  content: bytea().notNull(),
});

/** The version of each bundled source that was last loaded in full. */
export const bankSourceVersions = pgTable("bank_source_versions", {
  sourceName: text().primaryKey(),
  version: text().notNull(),
});
