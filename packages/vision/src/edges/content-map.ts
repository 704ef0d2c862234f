import type { Point, Size } from "@dogear/contract";
import { MIN_INK_CONTRAST, type FeaturePlanes } from "./feature-planes";
import { interpolateSum } from "./prefix-sums";

/** Row-wise prefix sums over a grid of cells; each row has `width + 1` entries. */
export interface ContentMap extends Size {
  cellSize: number;
  /** How closely a cell's color matches the paper's, from 0 to 1. */
  paperSums: Float32Array;
  /** Paper, weighted by its ink and its nearness to the center. */
  contentSums: Float32Array;
  totalContent: number;
}

export interface RegionContent {
  /** The fraction of the region that has the paper's color. */
  paperRatio: number;
  /** The fraction of the image's content that lies in the region. */
  contentRatio: number;
}

interface Cell {
  surface: number;
  chroma: number;
  weight: number;
}

const CELLS_PER_LONG_EDGE = 53;
const BLANK_CELL_WEIGHT = 0.1;
/** Shrunk text is gray. A darker stroke is a cable, a pen or a binding. */
const MAX_INK_CONTRAST = 500;
/** The differences from the paper's color at which a cell's match falls to one half. */
const SHADOW_TOLERANCE = 600;
const CHROMA_TOLERANCE = 150;

function measureCell(planes: FeaturePlanes, left: number, top: number, cellSize: number): Cell {
  const { width, height, surface, lightness, chroma } = planes;
  let surfaceSum = 0;
  let inkPixelCount = 0;
  let chromaSum = 0;
  // The cell's diagonal crosses both horizontal and vertical strokes.
  for (let step = 0; step < cellSize; step++) {
    const index = (top + step) * width + left + step;
    surfaceSum += surface.values[index];
    const contrast = surface.values[index] - lightness.values[index];
    if (contrast > MIN_INK_CONTRAST && contrast < MAX_INK_CONTRAST) inkPixelCount++;
    chromaSum += chroma.values[index];
  }
  const ink = inkPixelCount / cellSize;
  const centrality =
    Math.sin((Math.PI * (left + cellSize / 2)) / width) *
    Math.sin((Math.PI * (top + cellSize / 2)) / height);
  return {
    surface: surfaceSum / cellSize,
    chroma: chromaSum / cellSize,
    weight: (BLANK_CELL_WEIGHT + ink * ink) * centrality * centrality,
  };
}

function getPaperMatch(cell: Cell, paper: Omit<Cell, "weight">): number {
  const shadow = Math.max(0, paper.surface - cell.surface) / SHADOW_TOLERANCE;
  const tint = (cell.chroma - paper.chroma) / CHROMA_TOLERANCE;
  return 1 / (1 + shadow * shadow + tint * tint);
}

/** The paper's color is the weighted mean of the cells that are light, central and written on. */
function estimatePaperColor(cells: Cell[]): Omit<Cell, "weight"> {
  let totalWeight = 0;
  let surface = 0;
  let chroma = 0;
  for (const cell of cells) {
    const weight = cell.weight * cell.weight * Math.exp(cell.surface / 250);
    totalWeight += weight;
    surface += weight * cell.surface;
    chroma += weight * cell.chroma;
  }
  return { surface: surface / totalWeight, chroma: chroma / totalWeight };
}

export function computeContentMap(planes: FeaturePlanes): ContentMap {
  const cellSize = Math.ceil(Math.max(planes.width, planes.height) / CELLS_PER_LONG_EDGE);
  const width = Math.floor(planes.width / cellSize);
  const height = Math.floor(planes.height / cellSize);
  const cells: Cell[] = [];
  for (let row = 0; row < height; row++)
    for (let column = 0; column < width; column++)
      cells.push(measureCell(planes, column * cellSize, row * cellSize, cellSize));

  const paper = estimatePaperColor(cells);
  const paperSums = new Float32Array((width + 1) * height);
  const contentSums = new Float32Array((width + 1) * height);
  let totalContent = 0;
  cells.forEach((cell, cellIndex) => {
    const index = cellIndex + Math.floor(cellIndex / width);
    const match = getPaperMatch(cell, paper);
    paperSums[index + 1] = paperSums[index] + match;
    contentSums[index + 1] = contentSums[index] + match * cell.weight;
    totalContent += match * cell.weight;
  });
  return { width, height, cellSize, paperSums, contentSums, totalContent };
}

/** Measures the visible part of the convex polygon with the clockwise `vertices`. */
export function measureRegionContent(map: ContentMap, vertices: Point[]): RegionContent {
  const { width, height, cellSize, paperSums, contentSums } = map;
  let area = 0;
  let paper = 0;
  let content = 0;
  for (let row = 0; row < height; row++) {
    const y = (row + 0.5) * cellSize;
    let left = width;
    let right = 0;
    for (let index = 0; index < 4; index++) {
      const start = vertices[index];
      const end = vertices[(index + 1) % 4];
      if (start.y <= y === end.y <= y) continue;
      const x = (start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y)) / cellSize;
      if (end.y > start.y) right = x < width ? x : width;
      else left = x > 0 ? x : 0;
    }
    if (right <= left) continue;
    const rowIndex = row * (width + 1);
    area += right - left;
    paper +=
      interpolateSum(paperSums, rowIndex + right) - interpolateSum(paperSums, rowIndex + left);
    content +=
      interpolateSum(contentSums, rowIndex + right) - interpolateSum(contentSums, rowIndex + left);
  }
  return { paperRatio: area > 0 ? paper / area : 0, contentRatio: content / map.totalContent };
}
