import { Matches } from "class-validator";
import { IsStorableText } from "../common/validation";

export class FeedbackDto {
  @Matches(/\S/, { message: "text must not be blank" })
  @IsStorableText()
  text!: string;
}
