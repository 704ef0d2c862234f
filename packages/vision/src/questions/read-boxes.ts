import type { Point, Rectangle } from "@dogear/contract";
import type { PixelImage } from "../image";
import { type Box, createBox, mergeBoxes } from "../math-layout/box";
import { sortInReadingOrder } from "../ocr/layout/reading-order";
import { rotatePoint } from "../ocr/region";
import { getText } from "../ocr/text-line";
import type { RecognizedLine, RecognizedPage } from "../recognized-page";
import { containsPoint, getCenter, isFigure, measurePage } from "./page-geometry";
import { parseNumbers, removeNumber } from "./parse-number";
import type { QuestionRegion } from "./question-region";

/** The inverse of `getPhotoBox`: converts fractions of the photo to pixels of the upright page. */
function getUprightArea(page: RecognizedPage, { x, y, width, height }: Rectangle): Box {
  const convertCorner = (corner: Point) => {
    const offset = rotatePoint(
      { x: corner.x - 0.5, y: corner.y - 0.5 },
      (page.rotation * Math.PI) / 180,
    );
    const [pageX, pageY] = [(offset.x + 0.5) * page.width, (offset.y + 0.5) * page.height];
    return createBox(pageX, pageY, pageX, pageY);
  };
  return mergeBoxes([convertCorner({ x, y }), convertCorner({ x: x + width, y: y + height })]);
}

/** Returns the characters of `line` whose centers are inside `area`, as a line, or nothing. */
function clipLine(line: RecognizedLine, area: Box): RecognizedLine[] {
  const [x0, y0, x1, y1, x2, y2, x3, y3] = line.corners;
  const characters = line.characters.filter(({ position }) =>
    containsPoint(area, {
      x: ((x0 + x3) * (1 - position) + (x1 + x2) * position) / 2,
      y: ((y0 + y3) * (1 - position) + (y1 + y2) * position) / 2,
    }),
  );
  const text = getText(characters);
  return text.trim() ? [{ ...line, characters, text }] : [];
}

/** Returns what is inside each of `boxes`, which are in fractions of `image`. */
export function readBoxes(
  image: PixelImage,
  page: RecognizedPage,
  boxes: Rectangle[],
): QuestionRegion[] {
  const { marks, lineHeight, skewAngle } = measurePage(image, page);
  const figureCenters = marks
    .filter((mark) => isFigure(mark, lineHeight))
    .map((mark) => rotatePoint(getCenter(mark), skewAngle));
  return boxes.map((box) => {
    const area = getUprightArea(page, box);
    const lines = sortInReadingOrder(page.lines.flatMap((line) => clipLine(line, area)));
    const number = parseNumbers(lines.at(0)?.text ?? "").find(
      ({ certainty }) => certainty === "clear",
    );
    return {
      label: number?.label ?? null,
      box,
      lines: number ? [...removeNumber(lines[0], number), ...lines.slice(1)] : lines,
      hasFigure: figureCenters.some((center) => containsPoint(area, center)),
    };
  });
}
