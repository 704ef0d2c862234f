import {
  type Language,
  LANGUAGES,
  SOURCE_LANGUAGES,
  type SourceLanguage,
  type TranslateRequest,
} from "@dogear/contract";
import { IsIn } from "class-validator";
import { IsStorableText } from "../common/validation";

export class TranslateDto implements TranslateRequest {
  @IsIn(SOURCE_LANGUAGES)
  sourceLang: SourceLanguage = "auto";

  @IsIn(LANGUAGES)
  targetLang!: Language;

  @IsStorableText()
  text!: string;
}
