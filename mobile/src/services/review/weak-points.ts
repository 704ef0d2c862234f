import type { KnowledgePoint } from "@dogear/contract";
import { and, count, desc, eq, sql } from "drizzle-orm";
import { mistakeMatchRecords, mistakeRecords } from "../../offline/records/tables/mistake.schema";
import { DETAIL_PATH } from "../../offline/records/tables/question-columns";
import { reviewRecords } from "../../offline/records/tables/review.schema";
import type { Scope } from "../../offline/scope";
import { storedQuestions } from "../mistakes/stored-questions.schema";
import { RATINGS } from "./schedule";

const WEAK_POINT_COUNT = 5;
const KNOWLEDGE_POINTS_PATH = `${DETAIL_PATH}.knowledgePoints`;

export interface WeakPoint {
  knowledgePoint: KnowledgePoint;
  /** Its unmastered entries. */
  mistakeCount: number;
  /** The reviews of those entries that were graded "again". */
  lapseCount: number;
}

/** Lists the knowledge points with the highest sum of `mistakeCount` and `lapseCount`. */
export function listWeakPoints({ db }: Scope): Promise<WeakPoint[]> {
  const knowledgePoints = sql`coalesce(
    ${mistakeRecords.data} -> ${KNOWLEDGE_POINTS_PATH},
    ${mistakeMatchRecords.data} -> ${KNOWLEDGE_POINTS_PATH},
    ${storedQuestions.detail} -> 'knowledgePoints')`;
  const isLapse = and(
    eq(reviewRecords.parentId, mistakeRecords.id),
    eq(reviewRecords.rating, RATINGS.again),
  );
  const lapses = db.select({ lapseCount: count() }).from(reviewRecords).where(isLapse);
  const lapseCount = sql<number>`sum(${lapses})`;
  const pointId = sql`point.value ->> 'id'`;
  return db
    .select({
      knowledgePoint: sql`point.value`.mapWith((json: string): KnowledgePoint => JSON.parse(json)),
      mistakeCount: count(),
      lapseCount,
    })
    .from(mistakeRecords)
    .leftJoin(mistakeMatchRecords, eq(mistakeMatchRecords.parentId, mistakeRecords.id))
    .leftJoin(storedQuestions, eq(storedQuestions.questionId, mistakeRecords.questionId))
    .crossJoin(sql`json_each(${knowledgePoints}) as point`)
    .where(eq(mistakeRecords.mastered, false))
    .groupBy(pointId)
    .orderBy(desc(sql`${count()} + ${lapseCount}`), pointId)
    .limit(WEAK_POINT_COUNT);
}
