import type { Match } from "@dogear/contract";
import { rankCandidates, type SearchQuery } from "@dogear/text/match";
import { Injectable } from "@nestjs/common";
import { QuestionsService } from "../bank/questions.service";
import { CandidatesService } from "../bank/search-index/candidates.service";

@Injectable()
export class MatchesService {
  constructor(
    private readonly candidates: CandidatesService,
    private readonly questions: QuestionsService,
  ) {}

  /** Returns the bank's best matches for typed text, or for a query from `createPhotoQuery`. */
  async findMatches(query: SearchQuery): Promise<Match[]> {
    const rankedCandidates = rankCandidates(
      query,
      await this.candidates.findCandidates(query.text),
    );
    const details = await this.questions.getQuestionDetails(
      rankedCandidates.map(({ candidate }) => candidate.id),
    );
    return rankedCandidates.flatMap(({ candidate, ...assessment }) => {
      // An import can change a question between the two reads; its verdict then no longer holds.
      const detail = details.find(
        ({ question }) => question.id === candidate.id && question.stem === candidate.stem,
      );
      return detail ? [{ ...assessment, ...detail }] : [];
    });
  }
}
