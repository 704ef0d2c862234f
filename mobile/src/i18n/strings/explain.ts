import { defineStrings } from "../define-strings";

export const explainStrings = defineStrings({ en: {}, zh: {} });
