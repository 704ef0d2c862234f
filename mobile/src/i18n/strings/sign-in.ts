import { defineStrings } from "../define-strings";

export const signInStrings = defineStrings({ en: {}, zh: {} });
