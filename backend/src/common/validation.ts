import { ValidationPipe } from "@nestjs/common";
import { ValidateBy, type ValidationError } from "class-validator";
import { ApiError } from "./api-error";

export function listValidationMessages(errors: ValidationError[]): string[] {
  return errors.flatMap((error) => [
    ...Object.values(error.constraints ?? {}),
    ...listValidationMessages(error.children ?? []),
  ]);
}

export function createValidationPipe(): ValidationPipe {
  return new ValidationPipe({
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
