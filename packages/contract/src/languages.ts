/** Languages that recognition and translation support. */
export const LANGUAGES = ["zh", "en", "ja", "th", "vi", "ru", "fr", "de"] as const;
export type Language = (typeof LANGUAGES)[number];

export const SOURCE_LANGUAGES = ["auto", ...LANGUAGES] as const;
export type SourceLanguage = (typeof SOURCE_LANGUAGES)[number];

/** Languages of the interface and of the question bank. */
export const INTERFACE_LANGUAGES = ["en", "zh"] as const;
export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];

export type LocalizedText = Record<InterfaceLanguage, string>;
