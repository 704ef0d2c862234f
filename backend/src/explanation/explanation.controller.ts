import {
  type ExplainResponse,
  EXPLANATION_TIMEOUT_MS,
  type InterfaceLanguage,
} from "@dogear/contract";
import { Body, Controller, HttpCode, Post } from "@nestjs/common";
import { Access, type Caller, CurrentCaller } from "../common/caller";
import { PreferredLanguage } from "../search/preferred-language";
import { RequestSignal } from "../model-server/request-signal";
import { ExplainDto } from "./explanation.dto";
import { ExplanationService } from "./explanation.service";

@Controller("explain")
@Access("guest")
export class ExplanationController {
  constructor(private readonly explanation: ExplanationService) {}

  @Post()
  @HttpCode(200)
  explainQuestion(
    @Body() { text }: ExplainDto,
    @PreferredLanguage() language: InterfaceLanguage,
    @CurrentCaller() caller: Caller,
    @RequestSignal(EXPLANATION_TIMEOUT_MS) signal: AbortSignal,
  ): Promise<ExplainResponse> {
    return this.explanation.explainQuestion(text, language, { caller, signal });
  }
}
