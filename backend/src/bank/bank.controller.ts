import type { KnowledgePoint, QuestionDetail, QuestionListResponse } from "@dogear/contract";
import { Controller, Get, Param, Query, Res, StreamableFile } from "@nestjs/common";
import type { Response } from "express";
import { ApiError } from "../common/api-error";
import { Access } from "../common/caller";
import { BankIdParams, QuestionListQuery } from "./bank.dto";
import { FiguresService } from "./figures.service";
import { KnowledgePointsService } from "./knowledge-points.service";
import { QuestionsService } from "./questions.service";

@Controller()
@Access("guest")
export class BankController {
  constructor(
    private readonly questions: QuestionsService,
    private readonly knowledgePoints: KnowledgePointsService,
    private readonly figures: FiguresService,
  ) {}

  @Get("questions/:id")
  async getQuestion(@Param() { id }: BankIdParams): Promise<QuestionDetail> {
    const detail = await this.questions.findQuestionDetail(id);
    if (!detail) throw new ApiError("NOT_FOUND", "No question has this id.");
    return detail;
  }

  @Get("knowledge-points/:id")
  getKnowledgePoint(@Param() { id }: BankIdParams): Promise<KnowledgePoint> {
    return this.knowledgePoints.getKnowledgePoint(id);
  }

  @Get("knowledge-points/:id/questions")
  listKnowledgePointQuestions(
    @Param() { id }: BankIdParams,
    @Query() { cursor }: QuestionListQuery,
  ): Promise<QuestionListResponse> {
    return this.knowledgePoints.listQuestions(id, Number(cursor ?? 0));
  }

  @Get("figures/:id")
  @Access("public")
  async getFigure(
    @Param() { id }: BankIdParams,
    @Res({ passthrough: true }) response: Response,
  ): Promise<StreamableFile> {
    const { content, mimeType } = await this.figures.getFigure(id);
    // Set after the look-up, so that a 404 is not cached.
    response.set("Cache-Control", "public, max-age=31536000, immutable");
    return new StreamableFile(content, { type: mimeType });
  }
}
