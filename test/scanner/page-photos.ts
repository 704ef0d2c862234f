import type { Corners } from "@dogear/contract";
import {
  applyHomography,
  getFullFrameCorners,
  getPhotoToOutputHomography,
  type Point,
  toCorners,
  toPoints,
} from "@dogear/vision/edges";
import sharp from "sharp";
import { type Color, scaleColor, type Scene, type Texture } from "../../bench/edges/page-scene";
import { getTextPageColor, WOOD_COLOR } from "../../bench/edges/page-textures";

export const PHOTO_SIZE = { width: 360, height: 480 };
export const FULL_FRAME = getFullFrameCorners(PHOTO_SIZE);
export const PAGE_ASPECT_RATIO = Math.SQRT1_2;
export const RED: Color = [215, 35, 35];
const BLUE: Color = [30, 60, 215];

/** Where a test page has its blue dots, in fractions of the page, clockwise from the top left. */
export const MARKER_POINTS = toPoints([0.2, 0.15, 0.8, 0.15, 0.8, 0.85, 0.2, 0.85]);
const MARKER_RADIUS = 0.03;
/** Page N has a red dot this far down the page, N times. */
const NUMBER_MARK_PITCH = 0.2;

/** An A4 page seen by a pinhole camera, turned 8° on the desk and tilted 25° away. */
export const TILTED_CORNERS = toCorners(
  toPoints([-0.5, -0.5, 0.5, -0.5, 0.5, 0.5, -0.5, 0.5]).map((point) => {
    const [turn, tilt, distance, focalLength] = [0.14, 0.44, 1.15, 0.75 * PHOTO_SIZE.height];
    const x = point.x * PAGE_ASPECT_RATIO * Math.cos(turn) - point.y * Math.sin(turn);
    const y = point.x * PAGE_ASPECT_RATIO * Math.sin(turn) + point.y * Math.cos(turn);
    const scale = focalLength / (distance - y * Math.sin(tilt));
    return {
      x: PHOTO_SIZE.width / 2 + scale * x,
      y: PHOTO_SIZE.height / 2 + scale * y * Math.cos(tilt),
    };
  }),
);

function createMarkedTexture(pageNumber: number): Texture {
  return (point) => {
    const isNear = ({ x, y }: Point) =>
      (point.x - x) ** 2 + (point.y - y) ** 2 < MARKER_RADIUS ** 2;
    if (isNear({ x: 0.5, y: pageNumber * NUMBER_MARK_PITCH })) return RED;
    return MARKER_POINTS.some(isNear) ? BLUE : getTextPageColor(point);
  };
}

/** Takes one sample a pixel, because the benchmark's antialiased renderer is slow under Jest. */
export function renderDeskPhoto(
  corners: Corners,
  texture: Texture,
  { size = PHOTO_SIZE, getIllumination = () => 1 }: Partial<Scene> = {},
) {
  const homography = getPhotoToOutputHomography(corners, { width: 1, height: 1 });
  const data = new Uint8Array(3 * size.width * size.height);
  for (let y = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++) {
      const point = applyHomography(homography, { x: x + 0.5, y: y + 0.5 });
      const isOnPage = point.x >= 0 && point.x < 1 && point.y >= 0 && point.y < 1;
      const color = (isOnPage && texture(point)) || WOOD_COLOR;
      data.set(scaleColor(color, getIllumination({ x, y })), 3 * (y * size.width + x));
    }
  }
  return sharp(data, { raw: { ...size, channels: 3 } })
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** `pageNumber` is from 1 to 4. */
export function renderPagePhoto(pageNumber: number, corners = TILTED_CORNERS) {
  return renderDeskPhoto(corners, createMarkedTexture(pageNumber));
}

/** Decodes a JPEG. Points are in fractions of its size. */
export async function inspectImage(jpeg: Uint8Array) {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;

  function getColor({ x, y }: Point) {
    const offset = 3 * (Math.floor(y * height) * width + Math.floor(x * width));
    return [...data.subarray(offset, offset + 3)];
  }

  /** Lists the pixels whose `channel` clearly exceeds their green. */
  function findColoredPoints(channel: number) {
    const points: Point[] = [];
    for (let index = 0; index < width * height; index++) {
      if (data[3 * index + channel] > data[3 * index + 1] + 110)
        points.push({ x: (index % width) / width, y: Math.floor(index / width) / height });
    }
    return points;
  }

  const bluePoints = findColoredPoints(2);
  const markerErrors = MARKER_POINTS.map((expected) => {
    const isInQuadrant = ({ x, y }: Point) =>
      x < 0.5 === expected.x < 0.5 && y < 0.5 === expected.y < 0.5;
    const actual = getCentroid(bluePoints.filter(isInQuadrant));
    return Math.hypot(actual.x - expected.x, actual.y - expected.y);
  });
  const redCenter = getCentroid(findColoredPoints(0));
  return {
    width,
    height,
    getColor,
    redCenter,
    pageNumber: Math.round(redCenter.y / NUMBER_MARK_PITCH),
    /** The largest distance of a blue dot from its position on a flat page. */
    maxMarkerError: Math.max(...markerErrors),
  };
}

function getCentroid(points: Point[]): Point {
  const getMean = (axis: keyof Point) =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { x: getMean("x"), y: getMean("y") };
}
