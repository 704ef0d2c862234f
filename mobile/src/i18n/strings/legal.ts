import { defineStrings } from "../define-strings";

export const legalStrings = defineStrings({ en: {}, zh: {} });
