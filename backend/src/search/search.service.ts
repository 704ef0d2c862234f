import {
  type InterfaceLanguage,
  MAX_SEARCH_TEXT_LENGTH,
  MIN_QUESTION_LENGTH,
  type SearchResponse,
} from "@dogear/contract";
import { normalizeForSearch } from "@dogear/text";
import { Injectable } from "@nestjs/common";
import { maxLength } from "class-validator";
import { ApiError } from "../common/api-error";
import type { Caller } from "../common/caller";
import { RecognitionService } from "../recognition/recognition.service";
import { AllowanceService, type PhotoSearchRequest } from "./allowance/allowance.service";
import { findSolution } from "./find-solution";
import { MatchesService } from "./matches.service";
import { createPhotoQuery } from "./photo-query";

@Injectable()
export class SearchService {
  constructor(
    private readonly allowance: AllowanceService,
    private readonly matches: MatchesService,
    private readonly recognition: RecognitionService,
  ) {}

  searchPhoto(request: PhotoSearchRequest, language: InterfaceLanguage): Promise<SearchResponse> {
    return this.allowance.runCountedSearch(request, async () => {
      const page = await this.recognition.recognizeQuestionPhoto(request.photo);
      const query = createPhotoQuery(page.lines, {
        x: 0,
        y: 0,
        width: page.width,
        height: page.height,
      });
      if (normalizeForSearch(query.text).length < MIN_QUESTION_LENGTH) {
        throw new ApiError(
          "NO_QUESTION_FOUND",
          `Fewer than ${MIN_QUESTION_LENGTH} characters were recognized in the photo.`,
        );
      }
      return {
        ocrText: query.text,
        photoRotation: page.rotation,
        matches: await this.matches.findMatches(query),
        solution: findSolution(query.text, language, page),
      };
    });
  }

  async searchText(
    caller: Caller,
    text: string,
    language: InterfaceLanguage,
  ): Promise<SearchResponse> {
    if (!maxLength(text, MAX_SEARCH_TEXT_LENGTH)) {
      throw new ApiError("TEXT_TOO_LONG", `text exceeds ${MAX_SEARCH_TEXT_LENGTH} characters.`);
    }
    // Typed text is deliberate, so `7×8` is a question although it is below a photo's minimum.
    if (normalizeForSearch(text) === "") {
      throw new ApiError("NO_QUESTION_FOUND", "text has no letter, digit or operator.");
    }
    const [matches, { remainingToday }] = await Promise.all([
      this.matches.findMatches({ text }),
      this.allowance.getAllowance(caller),
    ]);
    const solution = findSolution(text, language);
    return { ocrText: text, photoRotation: 0, matches, solution, remainingToday };
  }
}
