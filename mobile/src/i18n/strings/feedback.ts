import { defineStrings } from "../define-strings";

export const feedbackStrings = defineStrings({ en: {}, zh: {} });
