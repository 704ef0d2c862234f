import { defineStrings } from "../define-strings";

export const accountStrings = defineStrings({ en: {}, zh: {} });
