import type { Comparison } from "./comparison";
import { MIN_CLEAR_CONFIDENCE, MIN_LEGIBLE_CONFIDENCE } from "./confidence";
import type { QueryToken } from "./query";
import { getWord, type Token, type TokenizedText } from "./tokens";

/** Parses groups that each hold a printed character followed by its misreadings. */
function parseLookalikes(groups: string): Map<string, string> {
  return new Map(groups.split(" ").map((group) => [group[0], group.slice(1)]));
}

/** Readings that would make no sense where the printed character stands. */
const IMPLAUSIBLE_READINGS = parseLookalikes(
  "+十 -一 一- →一 0Oo O0 o0 1lI Il1| lI| °o √V ∠LZ< ⊙O $S £f …×. " +
    "①0OD ∪Uu ∩n ∀V 干千于 于干 入人 已己 己已 几儿 丁JT 乙Z 像象 象像",
);
/** Readings of a variable that are ignored unless the stem has both letters. */
const GREEK_READINGS = parseLookalikes("aα ρp");
/** Readings of an italic variable that could also be another variable or a digit. */
const ITALIC_READINGS = parseLookalikes("xcra∞α z2 b6 αa θ0 ωw πT元");

function hasVariable(stem: TokenizedText, letter: string): boolean {
  return stem.tokens.some((token) => token.character === letter && getWord(stem, token).length < 3);
}

/** True when `reading` is a known misreading of `stemToken`, and not a plausible change to it. */
export function isLookalike(
  { stem, stemSource }: Comparison,
  stemToken: Token,
  reading: QueryToken,
): boolean {
  const { character, kind, confidence } = reading;
  // Folding has turned `①` into `1`, so the source character is looked up too.
  const printedForms = [stemToken.character, stemSource[stemToken.start]];
  if (printedForms.some((form) => IMPLAUSIBLE_READINGS.get(form)?.includes(character))) return true;
  if (GREEK_READINGS.get(stemToken.character) === character) return !hasVariable(stem, character);
  if (!ITALIC_READINGS.get(stemToken.character)?.includes(character)) return false;
  return kind === "digit" || hasVariable(stem, character)
    ? confidence < MIN_LEGIBLE_CONFIDENCE
    : confidence < MIN_CLEAR_CONFIDENCE;
}
