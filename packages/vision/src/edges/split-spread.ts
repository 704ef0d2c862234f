import type { Corners } from "@dogear/contract";
import type { PixelImage } from "../image";
import { areCornersConvex, shiftCorners } from "./corners";
import { computeFeaturePlanes, type FeaturePlanes } from "./feature-planes";
import { estimateAspectRatio } from "./page-size";
import { findSpine, splitAtSpine, type Spine } from "./spine";
import { sampleStripProfiles } from "./strip-profiles";

export interface SpreadPages {
  /** Left then right, or top then bottom for a book that lies sideways in the photo. */
  pages: [Corners, Corners];
  /** When false, the spread was split in its middle, perhaps through text. */
  isConfident: boolean;
}

const SEARCH_RANGE = { minFraction: 0.3, maxFraction: 0.7 };
const MAX_BLANK_CONTRAST = 30;
const MIN_MARGIN_FRACTION = 0.02;
const MIDDLE_SPINE: Spine = { top: 0.5, bottom: 0.5 };

/** Returns the line nearest to the middle that has blank paper on both sides. */
function findBlankGutter({ surface, lightness }: FeaturePlanes, corners: Corners): Spine | null {
  // The first and last strips hold the pages' curved edges.
  const [surfaceProfiles, lightnessProfiles] = [surface, lightness].map((plane) =>
    sampleStripProfiles(plane, corners).slice(1, -1),
  );
  const fractions = Array.from(
    surfaceProfiles[0],
    (_, column) => column / surfaceProfiles[0].length,
  );
  const inkFractions = fractions.filter((_, column) =>
    surfaceProfiles.some(
      (profile, stripIndex) =>
        profile[column] - lightnessProfiles[stripIndex][column] > MAX_BLANK_CONTRAST,
    ),
  );
  const gutter = fractions
    .filter(
      (fraction) => fraction > SEARCH_RANGE.minFraction && fraction < SEARCH_RANGE.maxFraction,
    )
    .sort((first, second) => Math.abs(first - 0.5) - Math.abs(second - 0.5))
    .find((fraction) =>
      inkFractions.every((ink) => Math.abs(ink - fraction) > MIN_MARGIN_FRACTION),
    );
  return gutter === undefined ? null : { top: gutter, bottom: gutter };
}

function splitLeftFromRight(planes: FeaturePlanes, corners: Corners): SpreadPages {
  // A book that lies flat shows only a thin crease, and in even light not even that.
  const spine =
    findSpine(planes.lightness, corners, { ...SEARCH_RANGE, printRadius: 1 }) ??
    findSpine(planes.lightness, corners, { ...SEARCH_RANGE, printRadius: 0 }) ??
    findBlankGutter(planes, corners);
  const pages = spine && splitAtSpine(corners, spine);
  if (pages?.every(areCornersConvex)) return { pages, isConfident: true };
  return { pages: splitAtSpine(corners, MIDDLE_SPINE), isConfident: false };
}

/** Splits the open book at `corners`, in the pixels of the shrunk `image`, at its spine. */
export function splitSpread(image: PixelImage, corners: Corners): SpreadPages {
  const planes = computeFeaturePlanes(image);
  if (estimateAspectRatio(corners, image) >= 1) return splitLeftFromRight(planes, corners);

  const { pages, isConfident } = splitLeftFromRight(planes, shiftCorners(corners, 1));
  return { pages: [shiftCorners(pages[0], 3), shiftCorners(pages[1], 3)], isConfident };
}
