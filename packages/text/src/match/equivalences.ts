import { splitSegments } from "../segments";
import type { Comparison } from "./comparison";
import type { Edit } from "./edits";
import { FUNCTION_NAME, isProseWord } from "./operands";
import { getWord, isGenotype, joinTokens, type Token, type TokenizedText } from "./tokens";

const WHOLE_FUNCTION_NAME = new RegExp(`^${FUNCTION_NAME}$`, "i");
const DEGREES = /^(?:°|度|degrees?)$/;
const SAME_SHAPE_IN_BOTH_CASES = /[cijkopsuvwxyz]/i;
/** Recognition has no character for it. */
const VECTOR_ARROW = "\u20d7";
const FOLLOWING_DIGIT_GROUP = /^[, ]\d{3}(?![\d/]|,\d{1,2}\b)/;
const PRECEDING_DIGIT_GROUPS = /(?<!\d|\d[.,])[1-9]\d{0,2}(?:[, ]\d{3})*$/;
const PRECEDING_UNIT = /\d ?([a-z]+|°)[ ,;]*$/i;
const FOLLOWING_UNIT = /^[\d.]+ ?([a-z]*°?)/i;

/** Chinese text does not group digits with a comma, so there `135,140` is two numbers. */
export function isThousandsSeparator(foldedText: string, offset: number): boolean {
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

function isInFormula(stemSource: string, token: Token): boolean {
  return splitSegments(stemSource).some(
    ({ kind, start, end }) => kind === "math" && start <= token.start && token.start < end,
  );
}

/** Case matters in a symbol: `Aa`, `CO`, `Mgh`, and `R` beside `r`. */
function isEquivalentCase(edit: Edit, { stem, stemSource, query }: Comparison): boolean {
  const [stemToken, queryToken] = [edit.stemTokens[0], edit.queryTokens[0]];
  const word = getWord(stem, stemToken);
  if (isGenotype(word) || !/[a-z]/i.test(stemToken.character)) return false;
  if (query.isPhoto && SAME_SHAPE_IN_BOTH_CASES.test(stemToken.character)) return true;
  const isArticle = /^A (?:[a-z]{2}|\d)/.test(
    stem.foldedText.slice(stemToken.offset, stemToken.offset + 4),
  );
  if (isArticle || WHOLE_FUNCTION_NAME.test(word)) return true;
  const queryWord = getWord(query, queryToken);
  // `at` in a formula is a product, and `NO` among lowercase words is a compound.
  const isCompound = /^[A-Z]{2}$/.test(queryWord) && /[a-z]/.test(query.foldedText);
  if (word.length === 2 && (isCompound || isInFormula(stemSource, stemToken))) return false;
  return isProseWord(word) && (query.isPhoto || !/[a-z][A-Z]/.test(queryWord));
}

/** A typed `x` is `×` only between numbers. */
function isEquivalentVariant(edit: Edit, comparison: Comparison): boolean {
  if (edit.stemText !== "×" && edit.queryText !== "×") return isEquivalentCase(edit, comparison);
  const hasSubscript = /^_[^_]/.test(
    comparison.stem.foldedText.slice(edit.stemTokens[0].offset + 1),
  );
  const isBetweenNumbers =
    /[\d)%]$/.test(joinTokens(edit.tokensBefore)) && /^\d/.test(joinTokens(edit.tokensAfter));
  return comparison.query.isPhoto || (isBetweenNumbers && !hasSubscript);
}

/** True when one measure, such as `2 m 50 cm`, may continue at `offset`. */
function mayContinueMeasure(foldedText: string, offset: number): boolean {
  const precedingUnit = PRECEDING_UNIT.exec(foldedText.slice(0, offset))?.[1];
  const followingUnit = FOLLOWING_UNIT.exec(foldedText.slice(offset))?.[1];
  return (
    precedingUnit !== undefined && followingUnit !== undefined && precedingUnit !== followingUnit
  );
}

/** A space separates as well as a comma does in `A B`, `5 cm 6 cm` and `x=2 y=3`, but not in `2 x`. */
function canSpaceSeparate(
  { tokensBefore, tokensAfter, queryText }: Edit,
  query: TokenizedText,
): boolean {
  if (tokensAfter.length > 0 && mayContinueMeasure(query.foldedText, tokensAfter[0].offset))
    return false;
  const [textBefore, textAfter] = [joinTokens(tokensBefore), joinTokens(tokensAfter)];
  const isBetweenEquations = textBefore.includes("=") && /^[a-zα-ω|][^+)-]*=/.test(textAfter);
  // No line ends inside a product.
  const isLineBreak = queryText.includes("\n") && /^[a-z]/.test(textAfter);
  return isBetweenEquations || isLineBreak || /^[A-Z\d{∠□○△☆]/.test(textAfter);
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
    text.replace(/\s/g, "").replace(/"/g, "''"),
  );
  if (stemGap === queryGap && /^[,;:'!()-]+$/.test(stemGap)) return true;
  if (DEGREES.test(stemText) && DEGREES.test(queryText)) return true;
  if (stemText + queryText === " " && canSpaceSeparate(edit, query)) {
    return edit.stemText !== "" && edit.queryText !== "";
  }
  // `48÷6` asks what `48÷6=` does.
  if (stemText + queryText === "=") return edit.stemRange.end === comparison.bodyTokenCount;
  if (stemText === "÷" && queryText === "/") {
    return !stem.keys.includes("/") && !query.keys.includes("÷");
  }
  return edit.kind === "edge" ? stemText.trim() === queryText.trim() : stemText === queryText;
}
