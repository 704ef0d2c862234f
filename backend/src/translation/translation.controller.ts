import { type TranslateResponse, TRANSLATION_TIMEOUT_MS } from "@dogear/contract";
import { Body, Controller, HttpCode, Post } from "@nestjs/common";
import { type Caller, CurrentCaller } from "../common/caller";
import { RequestSignal } from "../model-server/request-signal";
import { TranslateDto } from "./translation.dto";
import { TranslationService } from "./translation.service";

@Controller("translate")
export class TranslationController {
  constructor(private readonly translation: TranslationService) {}

  @Post()
  @HttpCode(200)
  translateText(
    @Body() request: TranslateDto,
    @CurrentCaller() caller: Caller,
    @RequestSignal(TRANSLATION_TIMEOUT_MS) signal: AbortSignal,
  ): Promise<TranslateResponse> {
    return this.translation.translateText(request, { caller, signal });
  }
}
