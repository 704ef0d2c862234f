import { defineStrings } from "../define-strings";

export const searchStrings = defineStrings({ en: {}, zh: {} });
