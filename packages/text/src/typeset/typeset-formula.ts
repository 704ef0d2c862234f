import type { LiteElement } from "mathjax-full/js/adaptors/lite/Element.js";
import { adaptor, convertFormula, type FormulaMetrics, readViewBox } from "./convert-formula";

export interface TypesetFormula extends FormulaMetrics {
  /** An SVG document that paints with `currentColor`. Its baseline is at y = 0. */
  svg: string;
}

let clipPathCount = 0;

/**
 * MathJax draws the stretched part of a bar, arrow or bracket in a nested `svg`, whose `x` and `y`
 * react-native-svg ignores. This returns an equivalent clipped group.
 */
function convertViewportToGroup(viewport: LiteElement): LiteElement {
  const [x, y, width, height] = readViewBox(viewport);
  const offsetX = Number(adaptor.getAttribute(viewport, "x")) - x;
  const offsetY = Number(adaptor.getAttribute(viewport, "y")) - y;
  const id = `formula-clip-${++clipPathCount}`;
  const clipPath = adaptor.node("clipPath", { id }, [
    adaptor.node("rect", { x, y, width, height }),
  ]);
  return adaptor.node("g", { transform: `translate(${offsetX},${offsetY})` }, [
    adaptor.node("defs", {}, [clipPath]),
    adaptor.node("g", { "clip-path": `url(#${id})` }, adaptor.childNodes(viewport)),
  ]);
}

/** Typesets `tex` as SVG, for the screen. Returns null for invalid TeX. */
export function typesetFormula(tex: string): TypesetFormula | null {
  const formula = convertFormula(tex);
  if (!formula) return null;
  for (const name of ["style", "width", "height", "role", "focusable"])
    adaptor.removeAttribute(formula.root, name);
  for (const viewport of adaptor.tags(formula.root, "svg")) {
    if (viewport !== formula.root) adaptor.replace(convertViewportToGroup(viewport), viewport);
  }
  const svg = adaptor.outerHTML(formula.root).replace(/ (data-[\w-]+|class)="[^"]*"/g, "");
  return { ...formula.metrics, svg };
}
