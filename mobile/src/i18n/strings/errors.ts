import type { ErrorCode } from "@dogear/contract";
import { defineStrings } from "../define-strings";
import { englishErrors } from "./errors.en";
import { chineseErrors } from "./errors.zh";

export const errorsStrings = defineStrings({
  en: englishErrors satisfies Record<ErrorCode, { title: string; message: string }>,
  zh: chineseErrors,
});
