import type { Token, TokenizedText } from "./tokens";

/** A reference that quotes its target, as in `the underlined word "it"`, needs no emphasis. */
const EMPHASIS_REFERENCE =
  /\b(?:underlined|circled|highlighted|italici[sz]ed)\b(?! \w+ ?["'])|\bin (?:bold|italics)\b|(?:[画划](?:横|波浪)?线|下划线|(?<![增添])[加带][点粗])的?(?:部分|[字词句数]|成语|语句|单词)/gi;

/** Lists the words that refer to underlined or bold text, which no query reproduces. */
export function listEmphasisTokens({ foldedText, tokens }: TokenizedText): Token[] {
  return Array.from(foldedText.matchAll(EMPHASIS_REFERENCE)).flatMap(({ 0: { length }, index }) =>
    tokens.filter(({ offset }) => offset >= index && offset < index + length),
  );
}
