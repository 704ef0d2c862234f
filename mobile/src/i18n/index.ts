// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import type { InterfaceLanguage } from "@dogear/contract";
import { createInstance } from "i18next";
import moment from "moment";
import "moment/locale/zh-cn";
import { initReactI18next } from "react-i18next";
import { namespaces } from "./namespaces";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]["en"] };
  }
}

const MOMENT_LOCALES = { en: "en", zh: "zh-cn" };

function collectResources(language: InterfaceLanguage) {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, strings]) => [name, strings[language]]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: collectResources("en"), zh: collectResources("zh") },
  defaultNS: "common",
  initAsync: false,
  showSupportNotice: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});
applyLanguage("en");

export function applyLanguage(language: InterfaceLanguage): void {
  moment.locale(MOMENT_LOCALES[language]);
  void i18n.changeLanguage(language);
}
