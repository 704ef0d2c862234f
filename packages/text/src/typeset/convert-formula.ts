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

export interface FormulaMetrics {
  widthEm: number;
  ascentEm: number;
  descentEm: number;
}

export const adaptor = liteAdaptor();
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

/** Returns the x, y, width and height of an `svg` element's view box. */
export function readViewBox(svg: LiteElement): number[] {
  return String(adaptor.getAttribute(svg, "viewBox")).split(" ").map(Number);
}

/** Converts `tex` to an SVG tree with full-size fractions. Returns null for invalid TeX. */
export function convertFormula(tex: string): { root: LiteElement; metrics: FormulaMetrics } | null {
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

  const [, top, width, height] = readViewBox(root).map((length) => length / SVG_UNITS_PER_EM);
  styleTableRules(root);
  return { root, metrics: { widthEm: width, ascentEm: -top, descentEm: height + top } };
}
