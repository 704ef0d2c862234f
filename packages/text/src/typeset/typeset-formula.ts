import { adaptor, convertFormula, type FormulaMetrics } from "./convert-formula";

export interface TypesetFormula extends FormulaMetrics {
  /** An SVG document that paints with `currentColor`. Its baseline is at y = 0. */
  svg: string;
}

/** Typesets `tex` as SVG, for the screen. Returns null for invalid TeX. */
export function typesetFormula(tex: string): TypesetFormula | null {
  const formula = convertFormula(tex);
  if (!formula) return null;
  for (const name of ["style", "width", "height", "role", "focusable"])
    adaptor.removeAttribute(formula.root, name);
  const svg = adaptor.outerHTML(formula.root).replace(/ (data-[\w-]+|class)="[^"]*"/g, "");
  return { ...formula.metrics, svg };
}
