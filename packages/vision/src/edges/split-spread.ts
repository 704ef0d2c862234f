import type { Corners } from "@dogear/contract";
import type { PixelImage } from "../image";
import { areCornersConvex, shiftCorners } from "./corners";
import { computeFeaturePlanes } from "./feature-planes";
import { estimateAspectRatio } from "./page-size";
import type { Plane } from "./plane";
import { findSpine, splitAtSpine, type Spine } from "./spine";

export interface SpreadPages {
  /** Left then right, or top then bottom for a book that lies sideways in the photo. */
  pages: [Corners, Corners];
  /** When false, no spine was found and the spread was split in its middle. */
  isConfident: boolean;
}

const SEARCH_RANGE = { minFraction: 0.3, maxFraction: 0.7 };
const MIDDLE_SPINE: Spine = { top: 0.5, bottom: 0.5 };

function splitLeftFromRight(lightness: Plane, corners: Corners): SpreadPages {
  // A book that lies flat shows a thin crease in place of a shaded gutter.
  const spine =
    findSpine(lightness, corners, { ...SEARCH_RANGE, printRadius: 1 }) ??
    findSpine(lightness, corners, { ...SEARCH_RANGE, printRadius: 0 });
  const pages = spine && splitAtSpine(corners, spine);
  if (pages?.every(areCornersConvex)) return { pages, isConfident: true };
  return { pages: splitAtSpine(corners, MIDDLE_SPINE), isConfident: false };
}

/** Splits the open book at `corners`, in the pixels of the shrunk `image`, at its spine. */
export function splitSpread(image: PixelImage, corners: Corners): SpreadPages {
  const { lightness } = computeFeaturePlanes(image);
  if (estimateAspectRatio(corners, image) >= 1) return splitLeftFromRight(lightness, corners);

  const { pages, isConfident } = splitLeftFromRight(lightness, shiftCorners(corners, 1));
  return { pages: [shiftCorners(pages[0], 3), shiftCorners(pages[1], 3)], isConfident };
}
