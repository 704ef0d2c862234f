import { defineStrings } from "../define-strings";

export const knowledgeStrings = defineStrings({ en: {}, zh: {} });
