import { decodeHTMLStrict } from "entities";
import { applyReplacements, type Replacement } from "./prose";

/** A closing tag or an entity marks HTML. An opening tag alone can be an inequality: a<b>c. */
const HTML_MARKER = /<\/[a-z]+>|<br ?\/?>|&(?:nbsp|lt|gt|amp);/;

const HTML_REPLACEMENTS: Replacement[] = [
  [/<sup>([^<]*)<\/sup>/g, "\\(^{$1}\\)"],
  [/<sub>([^<]*)<\/sub>/g, "\\(_{$1}\\)"],
  [/<br ?\/?>|<\/(?:p|div)>/g, "\n"],
  [/<\/?(?:p|div|span|b|i|u|em|strong)(?: [a-z-]+="[^"]*")*>/g, ""],
];

/** Converts the HTML of a rich-text editor to text. Raised and lowered text becomes `\(…\)` math. */
export function convertHtml(text: string): string {
  if (!HTML_MARKER.test(text)) return text;
  return decodeHTMLStrict(applyReplacements(text, HTML_REPLACEMENTS)).trim();
}
