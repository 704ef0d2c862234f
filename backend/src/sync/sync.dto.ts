import { Matches, ValidateIf } from "class-validator";
import { CURSOR_PATTERN } from "./sync-cursor";

export class PullQueryDto {
  @ValidateIf((_query, since) => since !== undefined && since !== "")
  @Matches(CURSOR_PATTERN, { message: "since must be a cursor that GET /sync returned" })
  since?: string;
}
