import type { Language } from "@dogear/contract";
import { SERVER_ONLY_LANGUAGES } from "../../device/recognizer/protocol";
import { i18n } from "../../i18n";
import { StoredValue } from "../../offline/database/stored-value";
import type { Scope } from "../../offline/scope";

const storedLanguage = new StoredValue<Language>("recognitionLanguage");

export function isServerOnlyLanguage(language: Language): boolean {
  return SERVER_ONLY_LANGUAGES.includes(language);
}

/** Returns the language for new pages. Until the user picks one, it is the interface's. */
export async function readRecognitionLanguage({ db }: Pick<Scope, "db">): Promise<Language> {
  return (await storedLanguage.readValue(db)) ?? (i18n.language === "zh" ? "zh" : "en");
}

export function writeRecognitionLanguage({ db }: Pick<Scope, "db">, language: Language) {
  return storedLanguage.writeValue(db, language);
}
