import { MAX_PAGE_QUESTION_COUNT, type Rectangle } from "@dogear/contract";
import { applyDecorators } from "@nestjs/common";
import { plainToInstance, Transform } from "class-transformer";
import {
  ArrayMaxSize,
  ArrayNotEmpty,
  IsObject,
  IsOptional,
  Max,
  Min,
  ValidateNested,
} from "class-validator";
import { JSONSchema } from "class-validator-jsonschema";
import { ApiError } from "../common/api-error";

function IsFraction(): PropertyDecorator {
  return applyDecorators(Min(0), Max(1));
}

class BoxDto implements Rectangle {
  @IsFraction()
  x!: number;

  @IsFraction()
  y!: number;

  @IsFraction()
  width!: number;

  @IsFraction()
  height!: number;
}

function parseBoxes(json: string): unknown {
  try {
    return plainToInstance(BoxDto, JSON.parse(json));
  } catch {
    throw new ApiError("INVALID_REQUEST", "boxes must be JSON.");
  }
}

export class PageSearchDto {
  @JSONSchema(() => ({
    type: "string",
    description: "A JSON array of Rectangle, in fractions of the photo's width and height.",
  }))
  @IsOptional()
  @ValidateNested()
  @IsObject({ each: true })
  @ArrayMaxSize(MAX_PAGE_QUESTION_COUNT)
  @ArrayNotEmpty()
  @Transform(({ value }) => parseBoxes(value))
  boxes?: BoxDto[];
}
