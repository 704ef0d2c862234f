import { type ArgumentMetadata, ValidationPipe } from "@nestjs/common";
import { ValidateBy, type ValidationError } from "class-validator";
import { ApiError } from "./api-error";

const MAX_INPUT_DEPTH = 8;
const MAX_INPUT_VALUE_COUNT = 2_000;

export function listValidationMessages(errors: ValidationError[]): string[] {
  return errors.flatMap((error) => [
    ...Object.values(error.constraints ?? {}),
    ...listValidationMessages(error.children ?? []),
  ]);
}

export function isWithinDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== "object" || value === null) return true;
  return maxDepth > 0 && Object.values(value).every((child) => isWithinDepth(child, maxDepth - 1));
}

function countValues(value: unknown): number {
  if (typeof value !== "object" || value === null) return 1;
  return Object.values(value).reduce((count: number, child) => count + countValues(child), 1);
}

/** class-transformer recurses without a limit, and takes quadratic time in an object's key count. */
class BoundedValidationPipe extends ValidationPipe {
  override async transform(value: unknown, metadata: ArgumentMetadata): Promise<unknown> {
    if (!this.toValidate(metadata)) return super.transform(value, metadata);
    if (!isWithinDepth(value, MAX_INPUT_DEPTH) || countValues(value) > MAX_INPUT_VALUE_COUNT) {
      throw new ApiError(
        "INVALID_REQUEST",
        `The ${metadata.type} must have at most ${MAX_INPUT_DEPTH} levels and ${MAX_INPUT_VALUE_COUNT} values.`,
      );
    }
    return super.transform(value, metadata);
  }
}

export function createValidationPipe(): ValidationPipe {
  return new BoundedValidationPipe({
    whitelist: true,
    transform: true,
    stopAtFirstError: true,
    exceptionFactory: (errors) =>
      new ApiError("INVALID_REQUEST", listValidationMessages(errors).join("; ")),
  });
}

/** PostgreSQL rejects NUL in text, and lone surrogates in jsonb. */
export function isStorableText(value: unknown): value is string {
  return typeof value === "string" && !value.includes("\0") && !/\p{Surrogate}/u.test(value);
}

export function IsStorableText(): PropertyDecorator {
  return ValidateBy({
    name: "isStorableText",
    validator: {
      validate: isStorableText,
      defaultMessage: () => "$property must be a string without NUL or lone surrogates",
    },
  });
}
