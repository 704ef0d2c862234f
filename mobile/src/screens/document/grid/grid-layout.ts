import { clampValue } from "@dogear/vision";
import type { Point, Size } from "@dogear/vision/edges";

/** With a tile's own padding, this gives the screen's gutter. */
export const GRID_PADDING = 20;
const MIN_COLUMN_COUNT = 3;
const MAX_TILE_WIDTH = 150;
const TILE_ASPECT_RATIO = 0.72;
const AUTO_SCROLL_ZONE_HEIGHT = 72;
const MAX_AUTO_SCROLL_STEP = 48;

export interface GridLayout {
  viewport: Size;
  columnCount: number;
  tileSize: Size;
}

export function createGridLayout(viewport: Size): GridLayout {
  const contentWidth = viewport.width - 2 * GRID_PADDING;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(contentWidth / MAX_TILE_WIDTH));
  const width = contentWidth / columnCount;
  return {
    viewport,
    columnCount,
    tileSize: { width, height: Math.round(width / TILE_ASPECT_RATIO) },
  };
}

/** `y` is measured from the first row. Above or below the tiles, the index is out of range. */
export function getTileIndex({ x, y }: Point, { columnCount, tileSize }: GridLayout): number {
  const column = clampValue(Math.floor((x - GRID_PADDING) / tileSize.width), 0, columnCount - 1);
  return Math.floor(y / tileSize.height) * columnCount + column;
}

/** Returns how far to scroll for a drag at `y` in the viewport: further, the nearer its edge. */
export function getAutoScrollStep(y: number, { viewport }: GridLayout): number {
  const depth =
    y - clampValue(y, AUTO_SCROLL_ZONE_HEIGHT, viewport.height - AUTO_SCROLL_ZONE_HEIGHT);
  return MAX_AUTO_SCROLL_STEP * clampValue(depth / AUTO_SCROLL_ZONE_HEIGHT, -1, 1);
}
