import { loadDefaultThaiParser, type Parser } from "budoux";

const THAI_PHRASE = /\p{Script=Thai}+/gu;
/** Vowels that are written before their consonant. */
const LEADING_VOWEL = /[เแโใไ]/;
/** Vowels, tone marks and signs that belong to the preceding syllable. */
const TRAILING_SIGN = /[ะาำๅๆฯ]|\p{Mark}/u;

let parser: Parser | undefined;

/** Returns the offsets between Thai words, which are written without spaces. */
export function findThaiWordOffsets(text: string): number[] {
  return Array.from(text.matchAll(THAI_PHRASE)).flatMap(({ 0: phrase, index }) => {
    // Hermes has no Intl.Segmenter.
    parser ??= loadDefaultThaiParser();
    return parser
      .parseBoundaries(phrase)
      .filter((offset) => !LEADING_VOWEL.test(phrase[offset - 1]))
      .filter((offset) => !TRAILING_SIGN.test(phrase[offset]))
      .map((offset) => index + offset);
  });
}
