import type { RecognizedCharacter } from "../recognized-page";

/** Han, kana, and CJK and full-width punctuation. */
const UNSPACED_CHARACTER = /[\p{Script=Han}\u3001-\u30ff\uff01-\uff0f\uff1a-\uff1f]/u;

export function isUnspacedCharacter(character: string): boolean {
  return UNSPACED_CHARACTER.test(character);
}

export function isSpace({ text }: RecognizedCharacter): boolean {
  return text.trim() === "";
}

/** Drops leading, trailing and repeated spaces, and those between Chinese or Japanese characters. */
export function removeExtraSpaces(characters: RecognizedCharacter[]): RecognizedCharacter[] {
  const collapsed = characters.filter(
    (character, index) => !isSpace(character) || (index > 0 && !isSpace(characters[index - 1])),
  );
  return collapsed.filter((character, index) => {
    if (!isSpace(character)) return true;
    if (index === collapsed.length - 1) return false;
    return ![collapsed[index - 1].text, collapsed[index + 1].text].every(isUnspacedCharacter);
  });
}
