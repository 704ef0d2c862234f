import { type Subject, SUBJECTS } from "@dogear/contract";
import { and, count, desc, eq, exists, inArray, or, type SQL, sql } from "drizzle-orm";
import { mistakeMatchRecords, mistakeRecords } from "../../offline/records/tables/mistake.schema";
import type { Scope } from "../../offline/scope";
import { listMistakeEntries, type MistakeEntry } from "./mistake-entry";
import { createSearchPatterns } from "../../offline/database/search-pattern";
import { storedQuestions } from "./stored-questions.schema";

const MASTERED_VALUES = { unmastered: [false], mastered: [true], all: [false, true] };
export type MistakeStatus = keyof typeof MASTERED_VALUES;

export interface MistakeFilter {
  status: MistakeStatus;
  subject: Subject | null;
  /** An entry must have all of them. */
  tags: string[];
  searchText: string;
}

export const EMPTY_FILTER: MistakeFilter = {
  status: "all",
  subject: null,
  tags: [],
  searchText: "",
};

export interface MistakePage {
  /** Grouped by subject, and newest first in each group. */
  entries: MistakeEntry[];
  /** Counts every entry that meets the filter, including those after the page. */
  countBySubject: Partial<Record<Subject, number>>;
}

function matchTag(tag: string): SQL {
  return sql`exists (select 1 from json_each(${mistakeRecords.tags}) where value = ${tag})`;
}

function matchPattern({ db }: Scope, pattern: string): SQL | undefined {
  const { parentId, searchText } = mistakeMatchRecords;
  const attachedMatches = db
    .select({ parentId })
    .from(mistakeMatchRecords)
    .where(and(eq(parentId, mistakeRecords.id), sql`${searchText} glob ${pattern}`));
  const storedQuestionIds = db
    .select({ id: storedQuestions.questionId })
    .from(storedQuestions)
    .where(sql`${storedQuestions.detail} ->> '$.question.stem' glob ${pattern}`);
  return or(
    sql`${mistakeRecords.searchText} glob ${pattern}`,
    exists(attachedMatches),
    inArray(mistakeRecords.questionId, storedQuestionIds),
  );
}

/** Reads one row for each subject, since every row has a cost on the JavaScript thread. */
async function listSubjectGroups(scope: Scope, filter: MistakeFilter) {
  const { id, subject, mastered, createdAt } = mistakeRecords;
  const condition = and(
    inArray(mastered, MASTERED_VALUES[filter.status]),
    filter.subject ? eq(subject, filter.subject) : undefined,
    ...filter.tags.map(matchTag),
    ...createSearchPatterns(filter.searchText).map((pattern) => matchPattern(scope, pattern)),
  );
  const ids = sql`group_concat(${id} order by ${createdAt} desc, ${id} desc)`.mapWith(
    (joinedIds: string) => joinedIds.split(","),
  );
  const groups = await scope.db
    .select({ subject, ids })
    .from(mistakeRecords)
    .where(condition)
    .groupBy(subject);
  return SUBJECTS.flatMap((name) => groups.find((group) => group.subject === name) ?? []);
}

/** Lists the ids of the entries that meet `filter`, in the book's order. */
export async function listMistakeIds(scope: Scope, filter: MistakeFilter): Promise<string[]> {
  return (await listSubjectGroups(scope, filter)).flatMap(({ ids }) => ids);
}

export async function loadMistakePage(
  scope: Scope,
  filter: MistakeFilter,
  limit: number,
): Promise<MistakePage> {
  const groups = await listSubjectGroups(scope, filter);
  const pageIds = groups.flatMap(({ ids }) => ids.slice(0, limit)).slice(0, limit);
  return {
    entries: await listMistakeEntries(scope, pageIds),
    countBySubject: Object.fromEntries(groups.map(({ subject, ids }) => [subject, ids.length])),
  };
}

/** Lists the subjects that have an entry. It is empty only for an empty book. */
export async function listMistakeSubjects(scope: Scope): Promise<Subject[]> {
  const rows = await scope.db
    .selectDistinct({ subject: mistakeRecords.subject })
    .from(mistakeRecords)
    .where(inArray(mistakeRecords.mastered, MASTERED_VALUES.all));
  return SUBJECTS.filter((name) => rows.some(({ subject }) => subject === name));
}

/** Lists the tags in the book, most used first. */
export async function listMistakeTags(scope: Scope): Promise<string[]> {
  const tag = sql<string>`tag.value`;
  const rows = await scope.db
    .select({ tag })
    .from(mistakeRecords)
    .crossJoin(sql`json_each(${mistakeRecords.tags}) as tag`)
    .where(inArray(mistakeRecords.mastered, MASTERED_VALUES.all))
    .groupBy(tag)
    .orderBy(desc(count()), tag);
  return rows.map((row) => row.tag);
}
