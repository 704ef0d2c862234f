import { getIntersectionOverUnion } from "../../../../bench/edges/overlap";
import { renderScene } from "../../../../bench/edges/page-scene";
import {
  createSpreadTexture,
  getTextPageColor,
  INK_COLOR,
  PAPER_COLOR,
  WOOD_COLOR,
} from "../../../../bench/edges/page-textures";
import { splitSpread } from "./split-spread";

const SIZE = { width: 320, height: 320 };
const SPREAD = [10, 60, 310, 60, 310, 260, 10, 260];
const PAGES_SPLIT_AT_45_PERCENT = [
  [10, 60, 145, 60, 145, 260, 10, 260],
  [145, 60, 310, 60, 310, 260, 145, 260],
];

function renderBook(texture, corners = SPREAD) {
  return renderScene({ size: SIZE, deskColor: WOOD_COLOR, layers: [{ corners, texture }] });
}

function expectPages({ pages, isConfident }, expectedPages) {
  expect(isConfident).toBe(true);
  expect(getIntersectionOverUnion(pages[0], expectedPages[0], SIZE)).toBeGreaterThan(0.96);
  expect(getIntersectionOverUnion(pages[1], expectedPages[1], SIZE)).toBeGreaterThan(0.96);
}

describe("splitSpread", () => {
  it.each(["glued", "spiral"])("splits at an off-center %s spine", (binding) => {
    const image = renderBook(createSpreadTexture(binding, 0.45));
    expectPages(splitSpread(image, SPREAD), PAGES_SPLIT_AT_45_PERCENT);
  });

  it("splits at a thin crease", () => {
    const image = renderBook(({ x }) => (Math.abs(x - 0.45) < 0.001 ? INK_COLOR : PAPER_COLOR));
    expectPages(splitSpread(image, SPREAD), PAGES_SPLIT_AT_45_PERCENT);
  });

  it("splits between the two blocks of text when the spine is invisible", () => {
    const image = renderBook((point) =>
      Math.abs(point.x - 0.425) < 0.045 ? PAPER_COLOR : getTextPageColor(point),
    );
    expectPages(splitSpread(image, SPREAD), PAGES_SPLIT_AT_45_PERCENT);
  });

  it("splits a sideways book into its top and bottom pages", () => {
    const image = renderBook(createSpreadTexture("glued"), [260, 10, 260, 310, 60, 310, 60, 10]);
    expectPages(splitSpread(image, [60, 10, 260, 10, 260, 310, 60, 310]), [
      [60, 10, 260, 10, 260, 160, 60, 160],
      [60, 160, 260, 160, 260, 310, 60, 310],
    ]);
  });

  it("splits in the middle, without confidence, when there is no spine", () => {
    expect(splitSpread(renderBook(getTextPageColor), SPREAD)).toEqual({
      pages: [
        [10, 60, 160, 60, 160, 260, 10, 260],
        [160, 60, 310, 60, 310, 260, 160, 260],
      ],
      isConfident: false,
    });
  });
});
