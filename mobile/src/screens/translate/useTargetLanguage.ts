import type { Language } from "@dogear/contract";
import { useSettingsStore } from "../../stores/settings";

/** The language that the user last picked to translate into, or else the interface language. */
export function useTargetLanguage(): Language {
  return useSettingsStore((settings) => settings.translationTargetLang ?? settings.language);
}
