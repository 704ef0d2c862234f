import { SOURCE_LANGUAGES, type SourceLanguage } from "@dogear/contract";
import { IsIn } from "class-validator";

export class OcrRequestDto {
  @IsIn(SOURCE_LANGUAGES)
  lang: SourceLanguage = "auto";
}
