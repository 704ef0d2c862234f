import { i18n } from ".";
import { errorsStrings } from "./strings/errors";

export type DescribedErrorCode = keyof typeof errorsStrings.en;

export interface ErrorDescription {
  code: DescribedErrorCode;
  /** What happened. */
  title: string;
  /** Why, and what to do next. */
  message: string;
}

function getErrorCode(error: unknown): DescribedErrorCode {
  const code = error instanceof Object && "code" in error ? String(error.code) : "";
  return Object.hasOwn(errorsStrings.en, code) ? (code as DescribedErrorCode) : "UNEXPECTED";
}

/** Maps the `code` property of `error` to text for the user. */
export function describeError(error: unknown): ErrorDescription {
  const code = getErrorCode(error);
  return {
    code,
    title: i18n.t(`${code}.title`, { ns: "errors" }),
    message: i18n.t(`${code}.message`, { ns: "errors" }),
  };
}
