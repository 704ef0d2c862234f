import { createToken, type Token } from "./token";

const COMBINING_DOT = "\u0307";
const COMBINING_OVERLINE = "\u0305";
const ENDS_IN_DECIMAL_PLACE = /\d\.[\d\p{Mn}]*\d$/u;

/** Returns the combining character for a dot or bar directly above the token's digits. */
function findAccent({ element }: Token): string | undefined {
  if (element.kind !== "symbol" || element.glyphs.length < 2) return undefined;
  const [accent, digit] = [...element.glyphs].sort((first, second) => first.top - second.top);
  if (accent.bottom > digit.top || accent.height > 0.3 * digit.height) return undefined;
  return accent.width > 2.5 * accent.height ? COMBINING_OVERLINE : COMBINING_DOT;
}

/** Restores the dots or bar of a recurring decimal, which the line reader drops. */
export function markRecurringDigits(tokens: Token[]): Token[] {
  let text = "";
  return tokens.map((token) => {
    text += token.text;
    const accent = ENDS_IN_DECIMAL_PLACE.test(text) && findAccent(token);
    if (!accent) return token;
    const characters = token.characters.flatMap((digit) => [digit, { ...digit, text: accent }]);
    return createToken(token.element, characters);
  });
}
