import { defineStrings } from "../define-strings";

export const pickStrings = defineStrings({ en: {}, zh: {} });
