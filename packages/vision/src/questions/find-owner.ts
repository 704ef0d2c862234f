import type { Point } from "@dogear/contract";
import type { Box } from "../math-layout/box";
import { getAspectRatio } from "../ocr/region";
import { findColumns, selectLines } from "./columns";
import { type OutlineItem, selectColumnStarts } from "./outline";
import { containsPoint, getCenter, getLineBounds, type PageGeometry } from "./page-geometry";

/** In line heights: above the center of a numerator, and below that of the previous row. */
const TOP_MARGIN = 0.65;
const MIN_SLOPE_ASPECT_RATIO = 8;

export interface Ownership {
  item: OutlineItem;
  /** True for the part of a question that runs on at the top of the next column. */
  isOverflow: boolean;
}

/** Returns the item that ink belongs to, or null above the first item. */
export type OwnerFinder = (ink: Box) => Ownership | null;

/** Perspective and curl tilt each row differently, so the nearest long line gives the slope. */
function getLocalSlope({ lines }: PageGeometry, column: Box, y: number): number {
  const nearestLine = selectLines(lines, column)
    .filter((line) => getAspectRatio(line) >= MIN_SLOPE_ASPECT_RATIO)
    .sort((first, second) => Math.abs(first.start.y - y) - Math.abs(second.start.y - y))
    .at(0);
  return nearestLine ? (nearestLine.end.y - nearestLine.start.y) / nearestLine.width : 0;
}

/** An item owns its column from its number down to the next item, or across to one in its row. */
export function createOwnerFinder(geometry: PageGeometry, items: OutlineItem[]): OwnerFinder {
  const { lineHeight } = geometry;
  const columns = findColumns(geometry, selectColumnStarts(items));
  const getColumnIndex = (point: Point) => columns.findIndex((area) => containsPoint(area, point));
  const starts = items
    .map((item, index) => {
      const columnIndex = getColumnIndex(getCenter(getLineBounds(item.box)));
      const slope = getLocalSlope(geometry, columns[columnIndex], item.box.start.y);
      return {
        item,
        ...item.box.start,
        columnIndex,
        slope,
        startsRow: items[index - 1]?.row !== item.row,
      };
    })
    .sort((first, second) => first.columnIndex - second.columnIndex);

  return (ink) => {
    const inkColumnIndex = getColumnIndex(getCenter(ink));
    const owner = starts
      .filter(({ x, y, columnIndex, slope, startsRow }) => {
        if (columnIndex !== inkColumnIndex) return columnIndex < inkColumnIndex;
        const top = y + slope * (ink.centerX - x) - TOP_MARGIN * lineHeight;
        return ink.centerY >= top && (startsRow || ink.centerX >= x);
      })
      .at(-1);
    if (!owner) return null;
    const [column, ownerColumn] = [columns[inkColumnIndex], columns[owner.columnIndex]];
    const isOverflow = column.left >= ownerColumn.right || column.left < ownerColumn.left;
    return { item: owner.item, isOverflow };
  };
}
