import type { Rectangle } from "@dogear/contract";
import { LiteElement } from "mathjax-full/js/adaptors/lite/Element.js";
import {
  adaptor,
  convertFormula,
  type FormulaMetrics,
  readViewBox,
  SVG_UNITS_PER_EM,
} from "./convert-formula";

/** Scales a point, then translates it. MathJax uses no other transforms. */
interface Transform {
  x: number;
  y: number;
  scaleX: number;
  scaleY: number;
}

/** Positions are in ems from the start of the baseline, with y pointing down. */
export type FormulaShape =
  | (Transform & { kind: "outline"; path: string; clip?: Rectangle })
  | (Rectangle & { kind: "rule" })
  /** Characters that the math font lacks. */
  | { kind: "text"; text: string; x: number; y: number; size: number };

export interface OutlinedFormula extends FormulaMetrics {
  shapes: FormulaShape[];
}

const TRANSFORM_FUNCTION = /(translate|scale)\(([^,)]+),?([^)]*)\)/g;

function readNumbers(element: LiteElement, ...names: string[]): number[] {
  return names.map((name) => parseFloat(adaptor.getAttribute(element, name) ?? "0"));
}

function applyTranslation(transform: Transform, x: number, y: number): Transform {
  const { scaleX, scaleY } = transform;
  return { x: transform.x + x * scaleX, y: transform.y + y * scaleY, scaleX, scaleY };
}

function applyScale({ x, y, scaleX, scaleY }: Transform, factorX: number, factorY: number) {
  return { x, y, scaleX: scaleX * factorX, scaleY: scaleY * factorY };
}

function applyTransformAttribute(parentTransform: Transform, element: LiteElement): Transform {
  const attribute: string = adaptor.getAttribute(element, "transform") ?? "";
  let transform = parentTransform;
  for (const [, name, first, second] of attribute.matchAll(TRANSFORM_FUNCTION)) {
    transform =
      name === "translate"
        ? applyTranslation(transform, Number(first), Number(second))
        : applyScale(transform, Number(first), Number(second || first));
  }
  return transform;
}

function transformRectangle(transform: Transform, [x, y, width, height]: number[]): Rectangle {
  const start = applyTranslation(transform, x, y);
  const end = applyTranslation(start, width, height);
  return {
    x: Math.min(start.x, end.x),
    y: Math.min(start.y, end.y),
    width: Math.abs(end.x - start.x),
    height: Math.abs(end.y - start.y),
  };
}

/** Returns the x, y, width and height of each area that a `line` or `rect` element paints. */
function listPaintedAreas(element: LiteElement): number[][] {
  const [thickness] = readNumbers(element, "stroke-width");
  const strokeEdge = (x1: number, y1: number, x2: number, y2: number) => [
    Math.min(x1, x2) - thickness / 2,
    Math.min(y1, y2) - thickness / 2,
    Math.abs(x2 - x1) + thickness,
    Math.abs(y2 - y1) + thickness,
  ];
  if (element.kind === "line") {
    const [x1, y1, x2, y2] = readNumbers(element, "x1", "y1", "x2", "y2");
    return [strokeEdge(x1, y1, x2, y2)];
  }
  const [x, y, width, height] = readNumbers(element, "x", "y", "width", "height");
  if (adaptor.getAttribute(element, "fill") !== "none") return [[x, y, width, height]];
  return [
    ...[y, y + height].map((edgeY) => strokeEdge(x, edgeY, x + width, edgeY)),
    ...[x, x + width].map((edgeX) => strokeEdge(edgeX, y, edgeX, y + height)),
  ];
}

function listChildShapes(element: LiteElement, transform: Transform, clip?: Rectangle) {
  return element.children.flatMap((child) =>
    child instanceof LiteElement ? listShapes(child, transform, clip) : [],
  );
}

/** A nested `svg` clips the stretched middle of a bracket or an arrow. */
function listViewportShapes(svg: LiteElement, transform: Transform): FormulaShape[] {
  const [x, y, width, height] = readNumbers(svg, "x", "y", "width", "height");
  const [viewX, viewY] = readViewBox(svg);
  const clip = transformRectangle(transform, [x, y, width, height]);
  return listChildShapes(svg, applyTranslation(transform, x - viewX, y - viewY), clip);
}

function listShapes(element: LiteElement, parent: Transform, clip?: Rectangle): FormulaShape[] {
  const transform = applyTransformAttribute(parent, element);
  switch (element.kind) {
    case "path": {
      const path: string = adaptor.getAttribute(element, "d");
      return path ? [{ kind: "outline", path, clip, ...transform }] : [];
    }
    case "line":
    case "rect":
      return listPaintedAreas(element).map((area) => ({
        kind: "rule",
        ...transformRectangle(transform, area),
      }));
    case "text": {
      const { x, y, scaleX } = transform;
      const [fontSize] = readNumbers(element, "font-size");
      return [{ kind: "text", text: adaptor.textContent(element), x, y, size: fontSize * scaleX }];
    }
    case "svg":
      return listViewportShapes(element, transform);
    default:
      return listChildShapes(element, transform, clip);
  }
}

/** Typesets `tex` as a flat list of filled shapes, for print. Returns null for invalid TeX. */
export function outlineFormula(tex: string): OutlinedFormula | null {
  const formula = convertFormula(tex);
  if (!formula) return null;
  const emsPerUnit = 1 / SVG_UNITS_PER_EM;
  const transform = { x: 0, y: 0, scaleX: emsPerUnit, scaleY: emsPerUnit };
  return { ...formula.metrics, shapes: listChildShapes(formula.root, transform) };
}
