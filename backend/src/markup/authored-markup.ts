import { delimitBareTex } from "./formulas";
import { convertHtml } from "./html";

/** In "$5 and $8" or "$5 for $x$ days", the first dollar sign does not open a formula. */
const MONEY = String.raw`\.?\d[^$\\^_{}]*(?:\$\.?\d|(?:[a-z]{2}|\p{sc=Han})[,.]? \$)`;
/** The same for "5$ and 8$". */
const MONEY_SUFFIX = String.raw`(?<=\d\$)[ ,.]`;

const FORMULA_OR_DOLLAR_SIGN = new RegExp(
  [
    String.raw`\$\$([^$]+)\$\$`,
    String.raw`\\\((.+?)\\\)`,
    String.raw`\\\[(.+?)\\\]`,
    String.raw`\$(?!${MONEY}|${MONEY_SUFFIX})((?:\\.|[^$\\])+)\$`,
    String.raw`\\?\$`,
  ].join("|"),
  "gsu",
);

/** Converts text as people type it to markup: any math delimiter or none, and `$` for money. */
export function convertAuthoredMarkup(text: string): string {
  const markup = convertHtml(text).replace(
    FORMULA_OR_DOLLAR_SIGN,
    (_match, display?: string, parenthesized?: string, bracketed?: string, inline?: string) => {
      const tex = display ?? parenthesized ?? bracketed ?? inline;
      return tex === undefined ? "\\$" : `$${tex}$`;
    },
  );
  return delimitBareTex(markup);
}
