import { IsOptional, Matches } from "class-validator";
import { IsStorableText } from "../common/validation";

export class BankIdParams {
  @IsStorableText()
  id!: string;
}

export class QuestionListQuery {
  @IsOptional()
  @Matches(/^\d{0,9}$/, { message: "cursor must be the nextCursor of an earlier response" })
  cursor?: string;
}
