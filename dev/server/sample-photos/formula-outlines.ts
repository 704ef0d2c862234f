import { liteAdaptor } from "mathjax-full/js/adaptors/liteAdaptor";
import { RegisterHTMLHandler } from "mathjax-full/js/handlers/html";
import { TeX } from "mathjax-full/js/input/tex";
import "mathjax-full/js/input/tex/ams/AmsConfiguration";
import "mathjax-full/js/input/tex/mhchem/MhchemConfiguration";
import { mathjax } from "mathjax-full/js/mathjax";
import { SVG } from "mathjax-full/js/output/svg";
import { type Outline, outlineWord } from "./text-outlines";

const UNITS_PER_EM = 1_000;
const TEXT_ELEMENT = /<text[^>]*>([^<]*)<\/text>/g;

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);
const mathDocument = mathjax.document("", {
  InputJax: new TeX({
    packages: ["base", "ams", "mhchem"],
    formatError: (_jax: unknown, error: { message: string }) => {
      throw new Error(`Invalid TeX: ${error.message}`);
    },
  }),
  OutputJax: new SVG({ fontCache: "none" }),
});

/** MathJax leaves characters that its fonts lack as <text>, which would need a system font. */
function replaceTextElements(svg: string): string {
  return svg.replace(TEXT_ELEMENT, (element, text: string) => {
    const translation = /translate\([^)]*\)/.exec(element)?.[0] ?? "";
    const [outline] = outlineWord(text);
    return `<g transform="${translation} scale(${UNITS_PER_EM})">${outline.svg}</g>`;
  });
}

export function outlineFormula(tex: string): Outline {
  const [root] = adaptor.tags(mathDocument.convert(tex, { display: false }), "svg");
  const viewBox: string = adaptor.getAttribute(root, "viewBox");
  const [, top, width, height] = viewBox.split(" ").map((value) => Number(value) / UNITS_PER_EM);
  const shapes = replaceTextElements(adaptor.innerHTML(root));
  return {
    svg: `<g transform="scale(${1 / UNITS_PER_EM})">${shapes}</g>`,
    width,
    ascent: -top,
    descent: height + top,
  };
}
