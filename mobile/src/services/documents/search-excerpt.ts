import { foldCharacters } from "@dogear/text";

const LEADING_LENGTH = 12;
const TRAILING_LENGTH = 100;

/** Folds case and character width without changing any index. */
function foldText(text: string): string {
  return Array.from(text, (character) => {
    const folded = foldCharacters(character).toLowerCase();
    return folded.length === character.length ? folded : character;
  }).join("");
}

/** Returns the first search term that `pageText` contains, with the text around it. */
export function createExcerpt(pageText: string, searchText: string) {
  const text = pageText.replace(/\s+/g, " ").trim();
  const foldedText = foldText(text);
  const terms = foldText(searchText).trim().split(/\s+/);
  const term = terms.find((candidate) => foldedText.includes(candidate)) ?? "";
  const termStart = foldedText.indexOf(term);
  const termEnd = termStart + term.length;
  const excerptStart = Math.max(0, termStart - LEADING_LENGTH);
  return {
    before: (excerptStart > 0 ? "…" : "") + text.slice(excerptStart, termStart),
    term: text.slice(termStart, termEnd),
    after: text.slice(termEnd, termEnd + TRAILING_LENGTH),
  };
}
