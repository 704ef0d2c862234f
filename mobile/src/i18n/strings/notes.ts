import { defineStrings } from "../define-strings";

export const notesStrings = defineStrings({ en: {}, zh: {} });
