/** An English word, or one Chinese character or mathematical symbol. */
const TOKEN = /[a-z]+|[\p{Script=Han}\p{Script=Greek}%°√∠△⊙⊥∥∈∩∪≤≥|$]/gu;
const PLURAL_ENDING = /(?<=..[^su])s$/;

/** Splits text into the units that terms are made of, in lower case and in the singular. */
export function tokenizeText(text: string): string[] {
  const tokens = text.toLowerCase().match(TOKEN) ?? [];
  return tokens.map((token) =>
    token.endsWith("s") ? token.replace(/ies$/, "y").replace(PLURAL_ENDING, "") : token,
  );
}

/** Returns the English words and the pairs of adjacent Chinese characters in `text`. */
export function listFragments(text: string): string[] {
  const words = text.match(/(?<!\\)\b[a-z]{3,}/gi) ?? [];
  const pairs = Array.from(text.matchAll(/(?=(\p{Script=Han}{2}))/gu), (match) => match[1]);
  return [...words, ...pairs];
}
