import type { ReadCharacter } from "./alignment";
import { addDoubt, DOUBTFUL_CONFIDENCE } from "./doubt";
import type { Element, Exponent } from "./elements";
import type { Structure } from "./marks";
import { markRecurringDigits } from "./recurring-digits";
import type { Labels } from "./symbol-labels";
import { createToken, type Token } from "./token";
import { insertSpaces, resolveDiagonalCrosses } from "./token-context";

const PLAIN_CHARACTERS = "0123456789+-";
const SUPERSCRIPT_CHARACTERS = "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻";
const NUMERIC_EXPONENT = /^[-+]?\d+$/;
const ALGEBRAIC_EXPONENT = /^-?\d*[abkmnxy](?:[-+][\da-z]+)?$/;
const BASE = /[\dA-Za-z)\]]$/;
/** A number or a letter with its exponent, or the root of one. */
const SINGLE_TERM = /^√?(?:[\d.]+|[\p{L}□]|\(\s*\))[⁰¹²³⁴-⁹]*$/u;
/** Numbers side by side are the cells of a table, and a leading sign is that of a column sum. */
const OPERAND =
  /^(?![+×÷])(?!.*\d \d+(?![\d/]))(?=.*[\dA-Za-zα-ω□(])[\dA-Za-zα-ω⁰¹²³⁴-⁹⁺⁻√∛^/+×÷·.()|!%□ -]+$/u;

function createCharacters(text: string, x: number): ReadCharacter[] {
  return [...text].map((character) => ({ text: character, confidence: 1, x }));
}

function addBrackets({ element, characters }: Token): ReadCharacter[] {
  return [
    ...createCharacters("(", element.left),
    ...characters,
    ...createCharacters(")", element.right),
  ];
}

function groupOperand(operand: Token): ReadCharacter[] {
  return SINGLE_TERM.test(operand.text) ? operand.characters : addBrackets(operand);
}

function writeExponent(exponent: Exponent, baseText: string, labels: Labels): ReadCharacter[] {
  const reading = exponent.parts[0].flatMap((symbol) => labels.get(symbol) ?? []);
  const content = createToken(
    exponent,
    reading.map((character) => ({ ...character, text: character.text.normalize("NFKC") })),
  );
  const { text, characters } = content;
  if (!BASE.test(baseText)) return reading;
  if (/^[0oO。°]$/.test(text) && exponent.width > 0.8 * exponent.height)
    return [{ ...reading[0], text: "°" }];
  if (NUMERIC_EXPONENT.test(text)) {
    return characters.map((character) => ({
      ...character,
      text: character.text && SUPERSCRIPT_CHARACTERS[PLAIN_CHARACTERS.indexOf(character.text)],
    }));
  }
  if (!ALGEBRAIC_EXPONENT.test(text)) return reading.map(addDoubt);
  return [
    ...createCharacters("^", exponent.left),
    ...(text.length > 1 ? addBrackets(content) : characters),
  ];
}

/** Returns null if a part does not read as math, in which case the structure is a coincidence of strokes. */
function writeStructure(structure: Structure<Element>, labels: Labels): ReadCharacter[] | null {
  const [firstPart, secondPart] = structure.parts.map((part) =>
    writeLinearText(part, labels, false),
  );
  if (!firstPart || !secondPart) return null;
  const [first, second] = [firstPart, secondPart].map((part) => createToken(structure, part));
  if (!OPERAND.test(second.text)) return null;
  if (structure.kind === "fraction") {
    if (!OPERAND.test(first.text)) return null;
    return [
      ...groupOperand(first),
      ...createCharacters("/", structure.centerX),
      ...groupOperand(second),
    ];
  }
  const sign = createCharacters(first.text === "3" ? "∛" : "√", structure.left);
  const hasKnownIndex = first.characters.length === 0 || first.text === "3";
  const radicand = /^(?:[\d.]+|\p{L})$/u.test(second.text)
    ? second.characters
    : addBrackets(second);
  return [...(hasKnownIndex ? sign : sign.map(addDoubt)), ...radicand];
}

function isRaisedFraction({ element }: Token, base: Token | undefined): boolean {
  if (element.kind !== "fraction" || !base || !BASE.test(base.text)) return false;
  return element.axis < base.element.top + 0.25 * base.element.height;
}

/** A fraction whose bar is level with the top of a symbol is its exponent, together with any minus sign. */
function groupFractionalExponents(tokens: Token[]): Token[] {
  const grouped: Token[] = [];
  for (const token of tokens) {
    const signCount = grouped.at(-1)?.text === "-" ? 1 : 0;
    if (!isRaisedFraction(token, grouped.at(-1 - signCount))) {
      grouped.push(token);
      continue;
    }
    const { element } = token;
    const parts = [...grouped.splice(grouped.length - signCount), token];
    const exponent = createToken(
      element,
      parts.flatMap((part) => part.characters),
    );
    grouped.push(
      createToken(element, [...createCharacters("^", element.left), ...addBrackets(exponent)]),
    );
  }
  return grouped;
}

/** `1/2` before `x` becomes `(1/2)x`, since `1/2x` has two readings. */
function bracketCoefficients(tokens: Token[]): Token[] {
  return tokens.map((token, index) => {
    const next = tokens[index + 1];
    if (token.element.kind !== "fraction" || !next) return token;
    const isCoefficient =
      /^[\p{L}(√]/u.test(next.text) &&
      next.element.left - token.element.right < 0.25 * token.element.height;
    const isMixedNumber = /\d$/.test(tokens[index - 1]?.text ?? "");
    return isCoefficient && !isMixedNumber ? createToken(token.element, addBrackets(token)) : token;
  });
}

function writeElement(
  element: Element,
  previousText: string,
  labels: Labels,
): ReadCharacter[] | null {
  if (element.kind === "symbol") return labels.get(element) ?? null;
  return element.kind === "exponent"
    ? writeExponent(element, previousText, labels)
    : writeStructure(element, labels);
}

/** A dot that the reader skipped is dirt, unless it stands between a digit and more of the formula. */
function isSpuriousDot(tokens: Token[], index: number): boolean {
  const { text, characters } = tokens[index];
  if (text !== "." || characters[0].confidence > DOUBTFUL_CONFIDENCE) return false;
  return !/\d$/.test(tokens[index - 1]?.text ?? "") || index === tokens.length - 1;
}

/**
 * Writes a formula on one line: `3/4`, `(x+1)/2`, `2 1/3`, `x²`, `√(x+1)`. Only a formula that
 * starts its line can start with a question number.
 */
export function writeLinearText(
  elements: Element[],
  labels: Labels,
  startsLine: boolean,
): ReadCharacter[] | null {
  const tokens: Token[] = [];
  for (const element of elements) {
    const characters = writeElement(element, tokens[tokens.length - 1]?.text ?? "", labels);
    if (!characters) return null;
    if (characters.length > 0) tokens.push(createToken(element, characters));
  }
  const printed = tokens.filter((_, index) => !isSpuriousDot(tokens, index));
  const restored = markRecurringDigits(groupFractionalExponents(resolveDiagonalCrosses(printed)));
  return insertSpaces(bracketCoefficients(restored), startsLine);
}
