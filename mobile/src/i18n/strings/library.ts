import { defineStrings } from "../define-strings";

export const libraryStrings = defineStrings({ en: {}, zh: {} });
