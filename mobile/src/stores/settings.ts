import type { InterfaceLanguage, Language, PageFilter } from "@dogear/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { applyLanguage } from "../i18n";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;

interface Settings {
  themePreference: (typeof THEME_PREFERENCES)[number];
  language: InterfaceLanguage;
  /** Reveals a solution one step at a time. */
  isHintFirst: boolean;
  hasSeenWelcome: boolean;
  /** Absent until the user picks one; `language` applies meanwhile. */
  translationTargetLang?: Language;
  isEdgeOverlayOn: boolean;
  /** The filter of newly scanned pages. */
  pageFilter: PageFilter;
}

export const useSettingsStore = create<Settings>()(
  persist(
    (): Settings => ({
      themePreference: "system",
      language: getLocales()[0].languageCode === "zh" ? "zh" : "en",
      isHintFirst: false,
      hasSeenWelcome: false,
      isEdgeOverlayOn: true,
      pageFilter: "clean",
    }),
    { name: "settings", storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);

export async function restoreSettings(): Promise<void> {
  await useSettingsStore.persist.rehydrate();
  applyLanguage(useSettingsStore.getState().language);
}

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
  if (changes.language) applyLanguage(changes.language);
}
