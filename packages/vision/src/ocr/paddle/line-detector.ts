import type { Point } from "@dogear/contract";
import { getMean, getSum, getWidthWeightedMedian } from "../../statistics";
import { findConnectedComponents, type ScalarImage } from "../connected-components";
import type { LineDetector } from "../engine";
import { fadePenStrokes } from "../pen-strokes";
import { getAspectRatio, getRegionPoint, type Region } from "../region";
import { sampleRegion } from "../sample-region";
import { fitRegion, getPrincipalAngle } from "./fit-region";
import type { ModelRunner } from "./onnx-model";

/** The network's input sides must be multiples of this. */
const INPUT_STRIDE = 32;
/** The network misses lines that touch the edge of its input. */
const MIN_INPUT_MARGIN = 8;
/** ImageNet's statistics, averaged over the channels. */
const NORMALIZATION = { mean: 114.5, deviation: 57.6 };
const TYPICAL_LINE_HEIGHT = 24;
const MIN_KERNEL_PIXEL_COUNT = 12;
/** The principal axis of a shorter kernel says nothing about its reading direction. */
const MIN_DIRECTED_ASPECT_RATIO = 4;
const MAX_ANGLE_DEVIATION = Math.PI / 3;

/** Post-processing parameters of the DB text detector. They belong to a set of weights. */
export interface DetectionThresholds {
  pixelThreshold: number;
  boxThreshold: number;
  unclipRatio: number;
}

/** The network marks a shrunken kernel of each line. Returns the pixel centers of each kernel. */
function findKernels(probabilities: ScalarImage, thresholds: DetectionThresholds): Point[][] {
  const { data, width } = probabilities;
  return findConnectedComponents(probabilities, thresholds.pixelThreshold)
    .filter((indexes) => indexes.length >= MIN_KERNEL_PIXEL_COUNT)
    .filter((indexes) => getMean(indexes.map((index) => data[index])) >= thresholds.boxThreshold)
    .map((indexes) =>
      indexes.map((index) => ({ x: (index % width) + 0.5, y: Math.floor(index / width) + 0.5 })),
    );
}

/** Returns the direction along the axis at `angle` that is nearest to `referenceAngle`. */
function alignAngle(angle: number, referenceAngle: number): number {
  return angle + Math.PI * Math.round((referenceAngle - angle) / Math.PI);
}

function getDominantAngle(regions: Region[]): number {
  // Doubling makes opposite directions of one axis add up instead of canceling.
  const sine = getSum(regions.map(({ angle, width }) => width * Math.sin(2 * angle)));
  const cosine = getSum(regions.map(({ angle, width }) => width * Math.cos(2 * angle)));
  const meanAngle = Math.atan2(sine, cosine) / 2;
  return getWidthWeightedMedian(regions, ({ angle }) => alignAngle(angle, meanAngle));
}

/** Fits regions that all read in about the same direction. */
function fitKernels(kernels: Point[][]): Region[] {
  const isDirected = (region: Region) => getAspectRatio(region) >= MIN_DIRECTED_ASPECT_RATIO;
  const regions = kernels.map((points) => fitRegion(points, getPrincipalAngle(points)));
  const dominantAngle = getDominantAngle(regions.filter(isDirected));
  return regions.map((region, index) => {
    const ownAngle = alignAngle(region.angle, dominantAngle);
    const keepsOwnAngle =
      isDirected(region) && Math.abs(ownAngle - dominantAngle) <= MAX_ANGLE_DEVIATION;
    const angle = keepsOwnAngle ? ownAngle : dominantAngle;
    return angle === region.angle ? region : fitRegion(kernels[index], angle);
  });
}

/** Grows a kernel back to its line by DB's offset: area × ratio / perimeter on every side. */
function unclipRegion(region: Region, unclipRatio: number): Region {
  const growth = (region.width * region.height * unclipRatio) / (region.width + region.height);
  return { ...region, width: region.width + growth, height: region.height + growth };
}

function getInputSide(contentSide: number): number {
  return Math.ceil((contentSide + 2 * MIN_INPUT_MARGIN) / INPUT_STRIDE) * INPUT_STRIDE;
}

export function createPaddleLineDetector(
  runModel: ModelRunner,
  thresholds: DetectionThresholds,
): LineDetector {
  return async (image, area, scale) => {
    const width = getInputSide(area.width * scale);
    const height = getInputSide(area.height * scale);
    const paddedArea = { ...area, width: width / scale, height: height / scale };
    const input = sampleRegion(image, paddedArea, width, height);
    // The network splits a line at a pen stroke, and drops the part under it.
    fadePenStrokes(input, { lineHeight: TYPICAL_LINE_HEIGHT, opacity: 0 });
    const { data } = await runModel(input, NORMALIZATION);
    return fitKernels(findKernels({ data, width, height }, thresholds))
      .map((kernel) => unclipRegion(kernel, thresholds.unclipRatio))
      .map((line) => ({
        center: getRegionPoint(paddedArea, line.center.x / width, line.center.y / height),
        angle: line.angle + area.angle,
        width: line.width / scale,
        height: line.height / scale,
        bend: line.bend / scale,
      }));
  };
}
