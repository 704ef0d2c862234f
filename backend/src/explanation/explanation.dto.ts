import type { ExplainRequest } from "@dogear/contract";
import { IsStorableText } from "../common/validation";

export class ExplainDto implements ExplainRequest {
  @IsStorableText()
  text!: string;
}
