import { foldCharacters } from "@dogear/text";

const FULL_WIDTH_OFFSET = 0xfee0;
/** Square brackets would end a GLOB character class, so they separate terms like spaces. */
const TERM_SEPARATOR = /[\s[\]［］【】〔〕]+/;

function createCharacterClass(character: string): string {
  const folded = foldCharacters(character);
  const variants = [folded.toLowerCase(), folded.toUpperCase()].filter(
    ({ length }) => length === 1,
  );
  const fullWidthVariants = variants
    .filter((variant) => /[!-~]/.test(variant))
    .map((variant) => String.fromCharCode(variant.charCodeAt(0) + FULL_WIDTH_OFFSET));
  // In this order `^` is never first and `-` is always last, so both are literal.
  return `[${[...new Set([...fullWidthVariants, character, ...variants])].join("")}]`;
}

/**
 * Returns one SQLite GLOB pattern for each term of `searchText`. The patterns ignore case and
 * character width; LIKE ignores the case of ASCII letters only.
 */
export function createSearchPatterns(searchText: string): string[] {
  const terms = searchText.split(TERM_SEPARATOR).filter(Boolean);
  return terms.map((term) => `*${Array.from(term, createCharacterClass).join("")}*`);
}
