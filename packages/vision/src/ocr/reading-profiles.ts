import { getAspectRatio } from "./region";
import { getMeanConfidence, getText, type TextLine } from "./text-line";

const MIN_CERTAIN_CONFIDENCE = 0.92;

/** How much time recognition spends on a photo. */
export interface ReadingProfile {
  /** The size to which the first detection pass scales the photo. */
  detectionPixelCount: number;
  /** The factors on a line's height with which to read it again. A lower crop is read wider. */
  getRereadHeightFactors: (line: TextLine) => number[];
}

function isUncertain({ region, characters }: TextLine, minAspectRatio: number): boolean {
  return (
    getAspectRatio(region) >= minAspectRatio &&
    getMeanConfidence(characters) < MIN_CERTAIN_CONFIDENCE
  );
}

/** A narrow Latin typeface in a loose box has more letters than the model has frames for. */
function mayBeCondensed({ characters }: TextLine): boolean {
  return getText(characters).replace(/[a-z ]/g, "").length <= characters.length / 3;
}

export const FAST_PROFILE: ReadingProfile = {
  detectionPixelCount: 300_000,
  getRereadHeightFactors: (line) => (isUncertain(line, 10) && mayBeCondensed(line) ? [0.8] : []),
};

export const THOROUGH_PROFILE: ReadingProfile = {
  detectionPixelCount: 700_000,
  getRereadHeightFactors: (line) => (isUncertain(line, 2) ? [0.8, 1.2] : []),
};
