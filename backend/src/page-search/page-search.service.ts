import {
  type InterfaceLanguage,
  type Match,
  MAX_PAGE_QUESTION_COUNT,
  MIN_QUESTION_LENGTH,
  type PageQuestion,
  type PageSearchResponse,
  type Rectangle,
} from "@dogear/contract";
import { normalizeForSearch } from "@dogear/text";
import type { RecognizedLine, RecognizedPage } from "@dogear/vision";
import { getPhotoBox } from "@dogear/vision/ocr";
import type { QuestionRegion } from "@dogear/vision/questions";
import { Injectable } from "@nestjs/common";
import pLimit from "p-limit";
import { ApiError } from "../common/api-error";
import { RecognitionService } from "../recognition/recognition.service";
import { AllowanceService, type PhotoSearchRequest } from "../search/allowance/allowance.service";
import { findSolution } from "../search/find-solution";
import { MatchesService } from "../search/matches.service";
import { createPhotoQuery } from "../search/photo-query";

/** Leaves database connections to other requests while a page's questions are looked up. */
const MAX_CONCURRENT_LOOKUPS = 3;

function getUprightBounds(page: RecognizedPage, lines: RecognizedLine[]): Rectangle {
  const { x, y, width, height } = getPhotoBox({ ...page, rotation: 0 }, lines);
  return {
    x: x * page.width,
    y: y * page.height,
    width: width * page.width,
    height: height * page.height,
  };
}

function isSearchable(text: string): boolean {
  return normalizeForSearch(text).length >= MIN_QUESTION_LENGTH;
}

/** A figure may hold values of its own, even where the text does not mention it. */
function applyFigureVerdict(match: Match): Match {
  return match.verdict === "same" ? { ...match, verdict: "unsure", reason: "figure" } : match;
}

@Injectable()
export class PageSearchService {
  constructor(
    private readonly allowance: AllowanceService,
    private readonly matches: MatchesService,
    private readonly recognition: RecognitionService,
  ) {}

  /** Searches each numbered question of the photo, or the text inside each of `boxes`. */
  searchPage(
    request: PhotoSearchRequest,
    language: InterfaceLanguage,
    boxes?: Rectangle[],
  ): Promise<PageSearchResponse> {
    return this.allowance.runCountedSearch(request, async () => {
      const { page, regions } = await this.recognition.recognizePaperPhoto(request.photo, boxes);
      const limitConcurrency = pLimit(MAX_CONCURRENT_LOOKUPS);
      const questions = await Promise.all(
        regions
          .slice(0, MAX_PAGE_QUESTION_COUNT)
          .map((region) => limitConcurrency(() => this.searchRegion(page, region, language))),
      );
      if (!questions.some(({ text }) => isSearchable(text)))
        throw new ApiError("NO_QUESTION_FOUND", "No question was recognized in the photo.");
      return { photoRotation: page.rotation, questions };
    });
  }

  private async searchRegion(
    page: RecognizedPage,
    { label, box, lines, hasFigure }: QuestionRegion,
    language: InterfaceLanguage,
  ): Promise<PageQuestion> {
    const query = createPhotoQuery(lines, getUprightBounds(page, lines));
    const question = { label, box, text: query.text, solution: null, matches: [] };
    if (!isSearchable(query.text)) return question;

    const matches = await this.matches.findMatches(query);
    if (hasFigure) return { ...question, matches: matches.map(applyFigureVerdict) };
    return {
      ...question,
      matches,
      solution: findSolution(query.text, language, { ...page, lines }),
    };
  }
}
