import { namespaces } from "./namespaces";

/** Names that Chinese also writes in Latin letters. */
const LATIN_NAMES = /\b(A4|Letter|PDF|Word)\b/g;
const PLACEHOLDER = /\{\{(\w+)[^}]*\}\}/g;

function flattenStrings(value, key: string): [string, string][] {
  if (typeof value === "string") return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => flattenStrings(child, `${key}.${name}`));
}

function collectStrings(language: "en" | "zh") {
  return Object.fromEntries(
    Object.entries(namespaces).flatMap(([name, strings]) =>
      flattenStrings(strings[language], name),
    ),
  );
}

function listPlaceholders(text = "") {
  return [...new Set(Array.from(text.matchAll(PLACEHOLDER), ([, name]) => name))].sort();
}

const hasChinese = (text: string) => /\p{Script=Han}/u.test(text);
const hasLatinWords = (text: string) =>
  /[a-z]/i.test(text.replace(PLACEHOLDER, "").replace(LATIN_NAMES, ""));

const english = collectStrings("en");
const chinese = collectStrings("zh");
const chineseKeys = Object.keys(chinese).sort();

test("Chinese has every English key except the singular forms", () => {
  const expectedKeys = Object.keys(english).filter((key) => !key.endsWith("_one"));
  expect(chineseKeys).toEqual(expectedKeys.sort());
});

test("no Chinese string is left in English", () => {
  const isUntranslated = (key) => hasLatinWords(chinese[key]) && !hasChinese(chinese[key]);
  expect(chineseKeys.filter(isUntranslated)).toEqual([]);
});

test("no English string contains Chinese", () => {
  expect(Object.values(english).filter(hasChinese)).toEqual([]);
});

test("both languages use the same placeholders", () => {
  const mapPlaceholders = (strings) =>
    Object.fromEntries(chineseKeys.map((key) => [key, listPlaceholders(strings[key])]));
  expect(mapPlaceholders(chinese)).toEqual(mapPlaceholders(english));
});
