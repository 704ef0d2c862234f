import type { TranslationRecord } from "../../services/translate/translation-request";
import { TranslateScreen } from "./TranslateScreen";

export type TranslateParamList = {
  /** `photoKey` is read and translated, and `translation` is reopened. Otherwise the user types. */
  Translate: { photoKey?: string; translation?: TranslationRecord } | undefined;
};

export const translateScreens = { Translate: () => TranslateScreen };
