import { defineStrings } from "../define-strings";

export const reviewStrings = defineStrings({ en: {}, zh: {} });
