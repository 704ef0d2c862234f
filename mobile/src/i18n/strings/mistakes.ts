import { defineStrings } from "../define-strings";

export const mistakesStrings = defineStrings({ en: {}, zh: {} });
