import {
  findTranslateError,
  MAX_TRANSLATION_LENGTH,
  type TranslateRequest,
  type TranslateResponse,
} from "@dogear/contract";
import { Injectable } from "@nestjs/common";
import { ApiError } from "../common/api-error";
import { type ModelCall, ModelServerService } from "../model-server/model-server.service";
import { detectTextLanguage } from "./text-language";
import { translateInBatches } from "./translate-in-batches";

const ERROR_MESSAGES = {
  SAME_LANGUAGE: "The source language equals targetLang.",
  TEXT_TOO_LONG: `text exceeds ${MAX_TRANSLATION_LENGTH} characters.`,
  NO_TEXT_FOUND: "text has no words.",
};

function assertValidRequest(request: TranslateRequest): void {
  const errorCode = findTranslateError(request);
  if (errorCode) throw new ApiError(errorCode, ERROR_MESSAGES[errorCode]);
}

@Injectable()
export class TranslationService {
  constructor(private readonly modelServer: ModelServerService) {}

  async translateText(request: TranslateRequest, call: ModelCall): Promise<TranslateResponse> {
    assertValidRequest(request);
    // Some keyboards and PDFs write Vietnamese and French accents as separate code points.
    const text = request.text.normalize().trim();
    const sourceLang =
      request.sourceLang === "auto" ? await detectTextLanguage(text) : request.sourceLang;
    if (!sourceLang)
      throw new ApiError("UNSUPPORTED_LANGUAGE", "text is in none of the supported scripts.");
    assertValidRequest({ ...request, sourceLang });

    const resultText = await this.modelServer.runTask(
      call,
      "TRANSLATION_UNAVAILABLE",
      (generateText) => translateInBatches({ ...request, text }, generateText),
    );
    return { sourceLang, resultText };
  }
}
