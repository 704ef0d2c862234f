import type { Drawing, Graphic, ImageGraphic, OutlineGraphic } from "../layout/graphics";
import { formatColor, formatNumbers } from "./operands";
import type { PdfResources } from "./pdf-resources";
import { paintHiddenText, paintText } from "./text-operators";

/** A glyph's scale is about 0.01, so it needs more decimals than a position does. */
const SCALE_DECIMAL_COUNT = 5;

function paintOutline(graphic: OutlineGraphic, resources: PdfResources): string {
  const { x, y, scaleX, scaleY, clip } = graphic;
  const clipping = clip
    ? `${formatNumbers([x + clip.x, y + clip.y, clip.width, clip.height])} re W n `
    : "";
  const scale = formatNumbers([scaleX, 0, 0, scaleY], SCALE_DECIMAL_COUNT);
  const state = `${clipping}${formatColor(graphic.color)} rg ${scale} ${formatNumbers([x, y])} cm`;
  return `q ${state} ${resources.addOutline(graphic.path)} Do Q`;
}

function paintImage(graphic: ImageGraphic, resources: PdfResources): string {
  const { x, y, width, height } = graphic;
  // Each matrix ends with the position of the image's own bottom left corner.
  const matricesByRotation = {
    0: [width, 0, 0, -height, x, y + height],
    90: [0, height, width, 0, x, y],
    180: [-width, 0, 0, height, x + width, y],
    270: [0, -height, -width, 0, x + width, y + height],
  };
  const matrix = formatNumbers(matricesByRotation[graphic.rotation]);
  return `q ${matrix} cm ${resources.addImage(graphic.image)} Do Q`;
}

function paintGraphic(graphic: Graphic, resources: PdfResources): string {
  switch (graphic.kind) {
    case "text":
      return paintText(graphic, resources);
    case "hiddenText":
      return paintHiddenText(graphic, resources);
    case "outline":
      return paintOutline(graphic, resources);
    case "image":
      return paintImage(graphic, resources);
    case "box": {
      const { x, y, width, height, color } = graphic;
      return `${formatColor(color)} rg ${formatNumbers([x, y, width, height])} re f`;
    }
  }
}

/** Returns the content stream of `page`, and adds what it uses to `resources`. */
export function paintPage(page: Drawing, resources: PdfResources): string {
  // PDF's y axis points up, and a drawing's points down. Round joins suit emboldened glyphs.
  const initialState = `1 0 0 -1 0 ${formatNumbers([page.height])} cm 1 j`;
  const operators = page.graphics.map((graphic) => paintGraphic(graphic, resources));
  return [initialState, ...operators].join("\n");
}
