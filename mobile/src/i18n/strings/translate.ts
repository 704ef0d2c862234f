import { defineStrings } from "../define-strings";

export const translateStrings = defineStrings({ en: {}, zh: {} });
