import { defineStrings } from "../define-strings";

export const exportStrings = defineStrings({ en: {}, zh: {} });
