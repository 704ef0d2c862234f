import {
  type Grade,
  GRADES,
  MAX_DISPLAY_NAME_LENGTH,
  type UpdateProfileRequest,
} from "@dogear/contract";
import { Transform } from "class-transformer";
import { IsIn, Length, ValidateIf } from "class-validator";
import { IsStorableText } from "../common/validation";

/** Unlike `IsOptional`, refuses null. */
function IsOmittable(): PropertyDecorator {
  return ValidateIf((_body, value) => value !== undefined);
}

export class UpdateProfileDto implements UpdateProfileRequest {
  @IsOmittable()
  @Length(1, MAX_DISPLAY_NAME_LENGTH)
  @IsStorableText()
  @Transform(({ value }) => (typeof value === "string" ? value.trim() : value))
  displayName?: string;

  @IsOmittable()
  @IsIn(GRADES)
  grade?: Grade;
}
