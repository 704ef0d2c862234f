import { defineStrings } from "../define-strings";

export const historyStrings = defineStrings({ en: {}, zh: {} });
