import { typesetFormula } from "@dogear/text/typeset";
import { type Outline, outlineWord } from "./text-outlines";

const UNITS_PER_EM = 1_000;
const ROOT_TAGS = /^<svg[^>]*>|<\/svg>$/g;
const TEXT_ELEMENT = /<text[^>]*>([^<]*)<\/text>/g;

/** MathJax leaves characters that its fonts lack as <text>, which would need a system font. */
function replaceTextElements(svg: string): string {
  return svg.replace(TEXT_ELEMENT, (element, text: string) => {
    const translation = /translate\([^)]*\)/.exec(element)?.[0] ?? "";
    const [outline] = outlineWord(text);
    return `<g transform="${translation} scale(${UNITS_PER_EM})">${outline.svg}</g>`;
  });
}

export function outlineFormula(tex: string): Outline {
  // Papers print inline fractions small, whereas the app shows them at full size.
  const formula = typesetFormula(`\\textstyle ${tex}`);
  if (!formula) throw new Error(`Invalid TeX: ${tex}`);
  const shapes = replaceTextElements(formula.svg.replace(ROOT_TAGS, ""));
  return {
    svg: `<g transform="scale(${1 / UNITS_PER_EM})">${shapes}</g>`,
    width: formula.widthEm,
    ascent: formula.ascentEm,
    descent: formula.descentEm,
  };
}
