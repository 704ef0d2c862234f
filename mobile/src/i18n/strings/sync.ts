import { defineStrings } from "../define-strings";

export const syncStrings = defineStrings({ en: {}, zh: {} });
