import { defineStrings } from "../define-strings";

export const membershipStrings = defineStrings({ en: {}, zh: {} });
