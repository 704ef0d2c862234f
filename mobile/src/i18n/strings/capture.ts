import { defineStrings } from "../define-strings";

export const captureStrings = defineStrings({ en: {}, zh: {} });
