import type { Rectangle, Rotation, Size } from "@dogear/contract";
import type { Cluster } from "../fonts/font-set";
import type { JpegImage } from "../jpeg-image";

/** Clusters of one font. `x` and `y` are the start of the baseline. */
export interface TextGraphic {
  kind: "text";
  x: number;
  y: number;
  clusters: Cluster[];
  size: number;
  color: string;
  /** Emboldens a font that has no bold version. */
  strokeWidth: number;
}

/** A filled SVG path, scaled and then moved to `x` and `y`. */
export interface OutlineGraphic {
  kind: "outline";
  x: number;
  y: number;
  scaleX: number;
  scaleY: number;
  path: string;
  color: string;
  /** In points from `x` and `y`. */
  clip?: Rectangle;
}

export interface BoxGraphic extends Rectangle {
  kind: "box";
  color: string;
}

/** The rectangle is the image's area after `rotation`. */
export interface ImageGraphic extends Rectangle {
  kind: "image";
  image: JpegImage;
  rotation: Rotation;
}

/** The baseline of hidden text, as a fraction of its height from the top. */
export const HIDDEN_TEXT_BASELINE_RATIO = 0.8;

/** Invisible text that makes the area of a photo or a formula searchable. */
export interface HiddenTextGraphic extends Rectangle {
  kind: "hiddenText";
  text: string;
}

/** Positions are in points from the top left. Colors are `#RRGGBB`. */
export type Graphic = TextGraphic | OutlineGraphic | BoxGraphic | ImageGraphic | HiddenTextGraphic;

/** What layout produces, and what the PDF writer and Skia both paint, first graphic first. */
export interface Drawing extends Size {
  graphics: Graphic[];
}

export function moveGraphics(graphics: Graphic[], offsetX: number, offsetY: number): Graphic[] {
  return graphics.map((graphic) => ({
    ...graphic,
    x: graphic.x + offsetX,
    y: graphic.y + offsetY,
  }));
}

/** Fills an SVG path whose coordinates are in points. */
export function createShape(path: string, color: string): OutlineGraphic {
  return { kind: "outline", x: 0, y: 0, scaleX: 1, scaleY: 1, path, color };
}

export function createRoundedBox(
  { x, y, width, height }: Rectangle,
  radius: number,
  color: string,
): OutlineGraphic {
  const [right, bottom] = [x + width, y + height];
  const arc = `A${radius} ${radius} 0 0 1`;
  const path = [
    `M${x + radius} ${y}`,
    `H${right - radius}${arc} ${right} ${y + radius}`,
    `V${bottom - radius}${arc} ${right - radius} ${bottom}`,
    `H${x + radius}${arc} ${x} ${bottom - radius}`,
    `V${y + radius}${arc} ${x + radius} ${y}Z`,
  ];
  return createShape(path.join(""), color);
}
