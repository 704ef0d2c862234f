import { getFullFrameCorners, toCorners, toPoints } from "./corners";
import {
  applyHomography,
  getOutputToPhotoHomography,
  getPhotoToOutputHomography,
} from "./homography";

const PHOTO_CORNERS = [310, 120, 1250, 210, 1420, 1800, 90, 1650];
const OUTPUT_SIZE = { width: 1400, height: 2000 };
const OUTPUT_CORNERS = getFullFrameCorners(OUTPUT_SIZE);

function expectMapping(homography, sourceCorners, expectedCorners) {
  const points = toPoints(sourceCorners).map((point) => applyHomography(homography, point));
  expect(toCorners(points)).toEqual(expectedCorners.map((value) => expect.closeTo(value, 6)));
}

describe("homography", () => {
  it("maps the photo's corners onto the output rectangle", () => {
    expectMapping(
      getPhotoToOutputHomography(PHOTO_CORNERS, OUTPUT_SIZE),
      PHOTO_CORNERS,
      OUTPUT_CORNERS,
    );
  });

  it("maps the output rectangle onto the photo's corners", () => {
    expectMapping(
      getOutputToPhotoHomography(PHOTO_CORNERS, OUTPUT_SIZE),
      OUTPUT_CORNERS,
      PHOTO_CORNERS,
    );
  });

  it("rejects crossed corners", () => {
    expect(() => getPhotoToOutputHomography([0, 0, 9, 0, 0, 9, 9, 9], OUTPUT_SIZE)).toThrow(
      "convex",
    );
  });
});
