import { IsOptional } from "class-validator";
import { IsStorableText } from "../common/validation";

export class SearchDto {
  @IsOptional()
  @IsStorableText()
  text?: string | null;
}
