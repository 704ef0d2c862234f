import { splitOptions } from "../options";
import { printMarkup } from "../plain-text";
import type { Boundary, BoundarySide } from "./boundaries";
import type { Comparison } from "./comparison";
import { findWordEnd, findWordStart, isProseWord } from "./operands";
import { tokenizeRuns } from "./tokens";

const ORTHOGRAPHY_TOPIC =
  /punctuat|apostrophe|\bcommas?\b|capital letter|capitali[sz](?:e|ation)|标点|断句|大小写/i;
/** `two hundred-thousandths` is not `two hundred thousandths`. */
const DECIMAL_PLACE_NAME = /^(?:hundred|thousand|million)th/;

/** True when the question asks about punctuation or case, or has options that differ only in them. */
export function isAboutOrthography({ stem, stemSource }: Comparison): boolean {
  const optionKeys = splitOptions(stemSource).options.map(
    ({ text }) => tokenizeRuns(printMarkup(text)).keys,
  );
  return ORTHOGRAPHY_TOPIC.test(stem.foldedText) || new Set(optionKeys).size < optionKeys.length;
}

function isBetweenWords({ foldedText, start, end }: BoundarySide): boolean {
  return (
    isProseWord(foldedText.slice(findWordStart(foldedText, start), start)) &&
    isProseWord(foldedText.slice(end, findWordEnd(foldedText, end)))
  );
}

/** An apostrophe may be left out, except from an option, but nobody adds one carelessly. */
function changesApostrophe({ stem, query }: Boundary, comparison: Comparison): boolean {
  if (!/[a-z]$/i.test(stem.textBefore) || /"/.test(stem.text + query.text)) return false;
  const [isInStem, isInQuery] = [stem.text.startsWith("'"), query.text.startsWith("'")];
  const firstOptionToken = comparison.stem.tokens.at(comparison.bodyTokenCount);
  if (firstOptionToken && stem.start > firstOptionToken.offset) return isInStem !== isInQuery;
  return !comparison.query.isPhoto && isInQuery && !isInStem;
}

/** True when the formatting at `boundary` may make other words: `every day`, `it's`. */
export function changesWord(boundary: Boundary, comparison: Comparison): boolean {
  const { stem, query } = boundary;
  if (changesApostrophe(boundary, comparison)) return true;
  if (DECIMAL_PLACE_NAME.test(stem.textAfter)) return (stem.text === "-") !== (query.text === "-");
  // Recognition often loses a space.
  if (comparison.query.isPhoto || stem.text + query.text !== " ") return false;
  return isBetweenWords(stem.text === " " ? stem : query);
}
