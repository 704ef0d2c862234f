import type { TextRange } from "@dogear/contract";
import { getCharacterWeight } from "../shingles";
import type { PrintedRun } from "../tex/printed-runs";
import { foldRuns } from "./folded-text";
import { maskFormatting } from "./mask-formatting";
import { findWordEnd, findWordStart, isOperandEnd, isOperandStart } from "./operands";

const MIXED_NUMBER = /^\d {1,2}\d+\/\d/;
/** Chinese writes this between the parts of a mixed number. */
const MIXED_NUMBER_SEPARATOR = "又";
const GENOTYPE = /^(?:([a-z])\1)+$/i;

/** A `separator` stands between two operands, so that `1, 2` is not `12` and `x, y` is not `xy`. */
export type TokenKind = "digit" | "separator" | "sign" | "letter" | "ideograph";

/** One character that can affect the answer. `start` and `end` locate it in the source. */
export interface Token extends TextRange {
  character: string;
  kind: TokenKind;
  weight: number;
  /** The position in `TokenizedText.foldedText`. */
  offset: number;
}

export interface TokenizedText {
  foldedText: string;
  tokens: Token[];
  /** One code unit for each token, without case and with `×` as `x`. Alignment compares these. */
  keys: string;
}

function getKind(character: string): TokenKind {
  if (character >= "0" && character <= "9") return "digit";
  if (character >= "\u3040") return "ideograph";
  return /\p{L}/u.test(character) ? "letter" : "sign";
}

function getKey({ character }: Token): string {
  return character === "×" ? "x" : character.toLowerCase()[0];
}

/** True when the masked text from `start` to `end` keeps two operands apart. */
function isSeparator(foldedText: string, start: number, end: number): boolean {
  const adjacentCharacters = foldedText[start - 1] + foldedText[end];
  if (/^\d\d$/.test(adjacentCharacters)) return true;
  // A capital forms one operand only with another capital, so `AB=3 BC=4` needs no comma.
  const hasOneCapital = adjacentCharacters.replace(/[A-Z]/g, "").length === 1;
  return (
    /[,;]/.test(foldedText.slice(start, end)) &&
    !hasOneCapital &&
    isOperandEnd(foldedText, start) &&
    isOperandStart(foldedText, end)
  );
}

/** Distinguishes the mixed number `2 1/3` from the list `2, 1/3`. */
function getSeparatorCharacter(foldedText: string, start: number): string {
  return MIXED_NUMBER.test(foldedText.slice(start - 1)) ? MIXED_NUMBER_SEPARATOR : " ";
}

export function tokenizeRuns(runs: PrintedRun[]): TokenizedText {
  const { text: foldedText, sources } = foldRuns(runs);
  const maskedText = maskFormatting(foldedText).replace(/\s/g, " ");
  const tokens: Token[] = [];
  const addToken = (offset: number, character: string, kind: TokenKind) => {
    const weight = kind === "separator" ? 0 : getCharacterWeight(character.charCodeAt(0));
    const { start, end } = sources[offset];
    tokens.push({ character, kind, weight, offset, start, end });
  };

  for (let offset = 0; offset < maskedText.length; offset++) {
    if (maskedText[offset] === " ") continue;
    const previous = tokens.at(-1);
    const gapStart = previous ? previous.offset + 1 : offset;
    if (gapStart < offset && isSeparator(foldedText, gapStart, offset)) {
      addToken(gapStart, getSeparatorCharacter(foldedText, gapStart), "separator");
    }
    addToken(offset, maskedText[offset], getKind(maskedText[offset]));
  }
  return { foldedText, tokens, keys: tokens.map(getKey).join("") };
}

export function isValue({ kind }: Token): boolean {
  return kind !== "letter" && kind !== "ideograph";
}

export function sumWordWeights(tokens: Token[]): number {
  return sumWeights(tokens.filter((token) => !isValue(token)));
}

export function sumWeights(tokens: Token[]): number {
  return tokens.reduce((sum, token) => sum + token.weight, 0);
}

export function joinTokens(tokens: Token[]): string {
  return tokens.map((token) => token.character).join("");
}

/** Returns the run of Latin letters that contains `token`. */
export function getWord({ foldedText }: TokenizedText, { offset }: Token): string {
  return foldedText.slice(findWordStart(foldedText, offset), findWordEnd(foldedText, offset));
}

/** True for pairs of alleles such as `Aabb`, which look like a word but depend on every letter's case. */
export function isGenotype(word: string): boolean {
  return GENOTYPE.test(word);
}
