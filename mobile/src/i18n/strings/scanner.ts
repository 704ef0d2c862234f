import { defineStrings } from "../define-strings";

export const scannerStrings = defineStrings({ en: {}, zh: {} });
