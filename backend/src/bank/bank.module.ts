import { Module } from "@nestjs/common";
import { BankController } from "./bank.controller";
import { FiguresService } from "./figures.service";
import { BankImportService } from "./import/bank-import.service";
import { KnowledgePointsService } from "./knowledge-points.service";
import { QuestionsService } from "./questions.service";
import { CandidatesService } from "./search-index/candidates.service";
import { SimilarQuestionsService } from "./similar-questions.service";

@Module({
  controllers: [BankController],
  providers: [
    BankImportService,
    CandidatesService,
    FiguresService,
    KnowledgePointsService,
    QuestionsService,
    SimilarQuestionsService,
  ],
  exports: [BankImportService, CandidatesService, QuestionsService],
})
export class BankModule {}
