import type { Comparison } from "./comparison";
import type { Edit } from "./edits";
import { getWord, isGenotype, joinTokens, type Token, type TokenizedText } from "./tokens";

const ORDINARY_WORD =
  /^(?:[A-Za-z][a-z]{2,}|[Ii][fnst]?|[Aa][nst]|[Oo][fn]|[HW]e|[DST]o|[BM]y|M[rs])$/;
const SAME_SHAPE_IN_BOTH_CASES = /[cijkopsuvwxyz]/i;
/** Recognition has no character for it. */
const VECTOR_ARROW = "\u20d7";
const FOLLOWING_DIGIT_GROUP = /^[, ]\d{3}(?![\d/]|,\d{1,2}\b)/;
const PRECEDING_DIGIT_GROUPS = /(?<!\d|\d[.,])[1-9]\d{0,2}(?:[, ]\d{3})*$/;

/** Chinese text does not group digits with a comma, so there `135,140` is two numbers. */
function isThousandsSeparator(foldedText: string, offset: number): boolean {
  if (foldedText[offset] === "," && /\p{Script=Han}/u.test(foldedText)) return false;
  return (
    FOLLOWING_DIGIT_GROUP.test(foldedText.slice(offset)) &&
    PRECEDING_DIGIT_GROUPS.test(foldedText.slice(0, offset))
  );
}

/** A dollar sign may be left out, and so may the separator in `1,000`. */
function isOptionalToken({ foldedText }: TokenizedText, { character, kind, offset }: Token) {
  return kind === "separator" ? isThousandsSeparator(foldedText, offset) : character === "$";
}

/** Case matters in a symbol (`Aa`, `CO`, `R` beside `r`), and `x` is `×` only between numbers. */
function isEquivalentVariant(edit: Edit, { stem, query }: Comparison): boolean {
  const [stemToken, queryToken] = [edit.stemTokens[0], edit.queryTokens[0]];
  if (stemToken.character === "×" || queryToken.character === "×") {
    const isBetweenNumbers =
      /[\d)%]$/.test(joinTokens(edit.tokensBefore)) && /^\d/.test(joinTokens(edit.tokensAfter));
    return query.isPhoto || isBetweenNumbers;
  }
  const word = getWord(stem, stemToken);
  if (isGenotype(word)) return false;
  const isArticle = /^A [a-z\d]{2}/.test(
    stem.foldedText.slice(stemToken.offset, stemToken.offset + 4),
  );
  if (isArticle || ORDINARY_WORD.test(word)) return true;
  return query.isPhoto && SAME_SHAPE_IN_BOTH_CASES.test(stemToken.character);
}

/** True when the two sides of `edit` are two ways to write the same thing. */
export function isEquivalentNotation(edit: Edit, comparison: Comparison): boolean {
  if (edit.kind === "variant") return isEquivalentVariant(edit, comparison);
  const { stem, query } = comparison;
  const readableTokens = edit.stemTokens.filter(
    ({ character }) => !query.isPhoto || character !== VECTOR_ARROW,
  );
  const stemText = joinTokens(readableTokens.filter((token) => !isOptionalToken(stem, token)));
  const queryText = joinTokens(edit.queryTokens.filter((token) => !isOptionalToken(query, token)));
  // The same punctuation can be masked on one side only, when the spacing around it differs.
  const [stemGap, queryGap] = [edit.stemText, edit.queryText].map((text) =>
    text.replace(/\s/g, ""),
  );
  if (stemGap === queryGap && /^[,;:'!()-]+$/.test(stemGap)) return true;
  // A space keeps `A B` apart as well as a comma does.
  const isBeforeCapital = /^[A-Z]/.test(joinTokens(edit.tokensAfter));
  if (stemText + queryText === " " && isBeforeCapital) {
    return edit.stemText !== "" && edit.queryText !== "";
  }
  // `48÷6` asks what `48÷6=` does.
  if (stemText + queryText === "=") return edit.stemRange.end === comparison.bodyTokenCount;
  if (stemText === "÷" && queryText === "/") {
    return !stem.keys.includes("/") && !query.keys.includes("÷");
  }
  return edit.kind === "edge" ? stemText.trim() === queryText.trim() : stemText === queryText;
}
