import type { Question, QuestionDetail } from "@dogear/contract";
import { Injectable } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";
import { DatabaseService, type Queryable } from "../database/database.service";
import { bankQuestionAliases, bankQuestions } from "./bank.schema";
import { KnowledgePointsService } from "./knowledge-points.service";
import { SimilarQuestionsService } from "./similar-questions.service";

function convertToQuestion(row: typeof bankQuestions.$inferSelect): Question {
  const { id, subject, gradeBand, language, stem, answer, explanation, imageUrls } = row;
  return {
    id,
    subject,
    gradeBand,
    language,
    stem,
    answer,
    explanation,
    steps: explanation.split("\n"),
    imageUrls,
    source: { name: row.sourceName, license: row.sourceLicense },
  };
}

function prepareQuestionQuery(db: Queryable) {
  const id = sql.placeholder("id");
  const aliasTarget = db
    .select({ questionId: bankQuestionAliases.questionId })
    .from(bankQuestionAliases)
    .where(eq(bankQuestionAliases.id, id));
  return db
    .select()
    .from(bankQuestions)
    .where(eq(bankQuestions.id, sql`coalesce(${aliasTarget}, ${id})`))
    .prepare("find_bank_question");
}

@Injectable()
export class QuestionsService {
  private readonly questionQuery: ReturnType<typeof prepareQuestionQuery>;

  constructor(
    database: DatabaseService,
    private readonly knowledgePoints: KnowledgePointsService,
    private readonly similarQuestions: SimilarQuestionsService,
  ) {
    this.questionQuery = prepareQuestionQuery(database.db);
  }

  /**
   * Returns details in the order of `ids`, omitting unknown ones. The id of a merged duplicate
   * resolves to the question that it was merged into.
   */
  async getQuestionDetails(ids: string[]): Promise<QuestionDetail[]> {
    const details = await Promise.all(ids.map((id) => this.findQuestionDetail(id)));
    return details.filter((detail) => detail !== null);
  }

  async findQuestionDetail(id: string): Promise<QuestionDetail | null> {
    const [row] = await this.questionQuery.execute({ id });
    if (!row) return null;
    const [knowledgePoints, similar] = await Promise.all([
      this.knowledgePoints.getKnowledgePoints(row.knowledgePointIds),
      this.similarQuestions.findSimilarQuestions(row),
    ]);
    return { question: convertToQuestion(row), knowledgePoints, similar };
  }
}
