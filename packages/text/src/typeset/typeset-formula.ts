import "./mathjax-version";
import type { LiteElement } from "mathjax-full/js/adaptors/lite/Element.js";
import { liteAdaptor } from "mathjax-full/js/adaptors/liteAdaptor.js";
import { HTMLDocument } from "mathjax-full/js/handlers/html/HTMLDocument.js";
import { TeX } from "mathjax-full/js/input/tex.js";
import "mathjax-full/js/input/tex/ams/AmsConfiguration.js";
import "mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration.js";
import "mathjax-full/js/input/tex/mhchem/MhchemConfiguration.js";
import { SVG } from "mathjax-full/js/output/svg.js";

export const SVG_UNITS_PER_EM = 1_000;
const TABLE_RULE_WIDTH = 70;

export interface TypesetFormula {
  /** An SVG document that paints with `currentColor`. Its baseline is at y = 0. */
  svg: string;
  /** The same document as a tree. */
  root: LiteElement;
  widthEm: number;
  ascentEm: number;
  descentEm: number;
}

const adaptor = liteAdaptor();
const mathDocument = new HTMLDocument(adaptor.createDocument(), adaptor, {
  InputJax: new TeX({
    packages: ["base", "ams", "boldsymbol", "mhchem"],
    formatError: (_input: unknown, error: unknown) => {
      throw error;
    },
  }),
  OutputJax: new SVG({ fontCache: "none" }),
});

/** MathJax styles table rules in a style sheet, which a standalone SVG does not have. */
function styleTableRules(root: LiteElement): void {
  const frames = adaptor
    .tags(root, "rect")
    .filter((rect) => adaptor.hasAttribute(rect, "data-frame"));
  for (const rule of [...adaptor.tags(root, "line"), ...frames]) {
    adaptor.setAttribute(rule, "stroke-width", TABLE_RULE_WIDTH);
    adaptor.setAttribute(rule, "fill", "none");
  }
}

/** Typesets `tex` with full-size fractions, as textbooks do. Returns null for invalid TeX. */
export function typesetFormula(tex: string): TypesetFormula | null {
  let root: LiteElement;
  try {
    const container = mathDocument.convert(`\\displaystyle ${tex}`, {
      display: false,
    }) as LiteElement;
    root = adaptor.firstChild(container) as LiteElement;
  } catch {
    return null;
  }
  // A tagged equation fills its container, so it has no intrinsic size.
  if (!adaptor.hasAttribute(root, "viewBox")) return null;

  const [, top, width, height] = String(adaptor.getAttribute(root, "viewBox"))
    .split(" ")
    .map(Number);
  for (const name of ["style", "width", "height", "role", "focusable"])
    adaptor.removeAttribute(root, name);
  styleTableRules(root);
  return {
    svg: adaptor.outerHTML(root).replace(/ (data-[\w-]+|class)="[^"]*"/g, ""),
    root,
    widthEm: width / SVG_UNITS_PER_EM,
    ascentEm: -top / SVG_UNITS_PER_EM,
    descentEm: (height + top) / SVG_UNITS_PER_EM,
  };
}
