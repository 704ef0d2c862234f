import { defineStrings } from "../define-strings";

export const welcomeStrings = defineStrings({ en: {}, zh: {} });
