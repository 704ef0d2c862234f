import { defineStrings } from "../define-strings";

export const favoritesStrings = defineStrings({ en: {}, zh: {} });
