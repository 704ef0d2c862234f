import type { Language } from "@dogear/contract";

/** One match is about one word, also in the scripts that are written without spaces. */
const WORD_PATTERNS = {
  cjk: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]{1,2}/gu,
  thai: /\p{sc=Thai}{1,5}/gu,
  cyrillic: /\p{sc=Cyrillic}+/gu,
  latin: /\p{sc=Latin}{2,}/gu,
  other:
    /[^\P{L}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Cyrillic}\p{sc=Latin}\p{sc=Common}]{2,}/gu,
};
type Script = keyof typeof WORD_PATTERNS;

const LANGUAGE_SCRIPTS: Record<Language, Script> = {
  zh: "cjk",
  ja: "cjk",
  th: "thai",
  ru: "cyrillic",
  en: "latin",
  vi: "latin",
  fr: "latin",
  de: "latin",
};
/** English is first, so it wins a tie. */
const LATIN_LANGUAGES: Language[] = ["en", "vi", "fr", "de"];

const HAN = /\p{sc=Han}/gu;
const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/gu;
const MIN_KANA_PER_HAN = 0.1;
/** Vietnamese is written one syllable a word, so even a short text has a word of this form. */
const VIETNAMESE_SYLLABLE =
  /\b(?:ngh?|[cgknpt]h|tr|[bcdghklmnpqrstvx])?[aeiouy]{1,3}(?:ch|n[gh]|[cmnpt])?\b/i;

/** Fewer words do not tell the languages of one script apart: "nation", "東京大学". */
const MIN_LATIN_WORD_COUNT = 3;
const MIN_CJK_WORD_COUNT = 5;
/** Related languages share words, so any that scores this ratio of the best is a candidate. */
const MIN_SCORE_RATIO = 0.5;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function countWordsByScript(text: string) {
  return Object.entries(WORD_PATTERNS).map(([script, pattern]) => ({
    script: script as Script,
    wordCount: countMatches(text, pattern),
  }));
}

export function countWords(text: string): number {
  return countWordsByScript(text).reduce((sum, { wordCount }) => sum + wordCount, 0);
}

function findMainScript(text: string): Script {
  const [main] = countWordsByScript(text).sort((a, b) => b.wordCount - a.wordCount);
  return main.wordCount > 0 ? main.script : "other";
}

function removeAccents(text: string): string {
  return text.normalize("NFD").replace(/\p{M}/gu, "");
}

function isJapanese(text: string): boolean {
  return countMatches(text, KANA) > MIN_KANA_PER_HAN * countMatches(text, HAN);
}

/** Returns the Latin-script languages that `text` may be in, the likeliest first. */
async function listLatinCandidates(text: string): Promise<Language[]> {
  // Imported on first use: the large profiles are better on a few words, but slow to load.
  const { detectAll } = await import("tinyld/heavy");
  const results = detectAll(text.replace(/\s+/g, " "), { only: LATIN_LANGUAGES });
  const getScore = (language: Language) =>
    results.find(({ lang }) => lang === language)?.accuracy ?? 0;
  const languages = LATIN_LANGUAGES.toSorted((a, b) => getScore(b) - getScore(a));
  const minScore = MIN_SCORE_RATIO * getScore(languages[0]);
  return languages.filter((language) => getScore(language) >= minScore);
}

/** Returns the main language of `text`, or null when its script is that of no supported one. */
export async function detectTextLanguage(text: string): Promise<Language | null> {
  switch (findMainScript(text)) {
    case "cjk":
      return isJapanese(text) ? "ja" : "zh";
    case "thai":
      return "th";
    case "cyrillic":
      return "ru";
    case "latin":
      return (await listLatinCandidates(text))[0];
    case "other":
      return null;
  }
}

/** False when `text` is evidently in another language. */
export async function mayBeInLanguage(text: string, language: Language): Promise<boolean> {
  const script = findMainScript(text);
  if (script !== LANGUAGE_SCRIPTS[language]) return false;
  if (language === "zh") return !isJapanese(text);
  if (language === "ja") return isJapanese(text) || countWords(text) < MIN_CJK_WORD_COUNT;
  if (language === "vi" && !VIETNAMESE_SYLLABLE.test(removeAccents(text))) return false;
  if (script !== "latin" || countWords(text) < MIN_LATIN_WORD_COUNT) return true;
  return (await listLatinCandidates(text)).includes(language);
}

/** True when `text` has a script that is not Latin, that of `language` or one of `sourceText`. */
export function hasForeignScript(text: string, language: Language, sourceText: string): boolean {
  return Object.entries(WORD_PATTERNS)
    .filter(([script]) => script !== "latin" && script !== LANGUAGE_SCRIPTS[language])
    .some(([, pattern]) => countMatches(text, pattern) > 0 && !countMatches(sourceText, pattern));
}
