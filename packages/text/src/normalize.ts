import { foldCharacters } from "./fold-characters";
import { convertToPlainText } from "./plain-text";

const IGNORED_CHARACTERS = /[^\p{L}\p{N}+\-÷/=<>≤≥≠%.]+|(?<!\d)\.|\.(?!\d)/gu;

/**
 * Reduces a stem or a query to lowercase letters, digits, operators and decimal points.
 * The result is for finding candidates only: `10⁴` and `104` normalize alike.
 */
export function normalizeForSearch(text: string): string {
  return (
    foldCharacters(convertToPlainText(text))
      .toLowerCase()
      // Recognition and keyboards both confuse these two.
      .replace(/×/g, "x")
      .replace(IGNORED_CHARACTERS, "")
  );
}
