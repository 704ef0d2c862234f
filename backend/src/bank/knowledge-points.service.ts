import type { KnowledgePoint, QuestionListResponse } from "@dogear/contract";
import { Injectable } from "@nestjs/common";
import { and, eq, gt, inArray } from "drizzle-orm";
import { ApiError } from "../common/api-error";
import { DatabaseService } from "../database/database.service";
import { bankKnowledgePoints, bankQuestionPoints, bankQuestions } from "./bank.schema";

const PAGE_SIZE = 20;

@Injectable()
export class KnowledgePointsService {
  constructor(private readonly database: DatabaseService) {}

  /** Returns points in the order of `ids`, omitting unknown ones. */
  async getKnowledgePoints(ids: string[]): Promise<KnowledgePoint[]> {
    const points = await this.database.db
      .select()
      .from(bankKnowledgePoints)
      .where(inArray(bankKnowledgePoints.id, ids));
    return points.toSorted((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
  }

  async getKnowledgePoint(id: string): Promise<KnowledgePoint> {
    const [point] = await this.getKnowledgePoints([id]);
    if (!point) throw new ApiError("NOT_FOUND", "No knowledge point has this id.");
    return point;
  }

  /** Lists a point's questions in import order, starting after the question with key `cursor`. */
  async listQuestions(pointId: string, cursor = 0): Promise<QuestionListResponse> {
    await this.getKnowledgePoint(pointId);
    const { db } = this.database;
    const pageKeys = db
      .select({ key: bankQuestionPoints.questionKey })
      .from(bankQuestionPoints)
      .where(
        and(eq(bankQuestionPoints.pointId, pointId), gt(bankQuestionPoints.questionKey, cursor)),
      )
      .orderBy(bankQuestionPoints.questionKey)
      .limit(PAGE_SIZE + 1);
    const rows = await db
      .select({ key: bankQuestions.key, id: bankQuestions.id, stem: bankQuestions.stem })
      .from(bankQuestions)
      .where(inArray(bankQuestions.key, pageKeys))
      .orderBy(bankQuestions.key);
    return {
      questions: rows.slice(0, PAGE_SIZE).map(({ id, stem }) => ({ id, stem })),
      nextCursor: rows.length > PAGE_SIZE ? String(rows[PAGE_SIZE - 1].key) : null,
    };
  }
}
