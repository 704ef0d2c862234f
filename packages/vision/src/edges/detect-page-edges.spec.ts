import { getIntersectionOverUnion } from "../../../../bench/edges/overlap";
import { renderScene } from "../../../../bench/edges/page-scene";
import {
  createBandTexture,
  createSpreadTexture,
  getFormPageColor,
  getFramedPageColor,
  getPicturePageColor,
  getRuledPageColor,
  getTextPageColor,
  getTintedBoxPageColor,
  INK_COLOR,
  PAPER_COLOR,
  TITLE_AREA,
  WHITE_DESK_COLOR,
  WOOD_COLOR,
} from "../../../../bench/edges/page-textures";
import { getFullFrameCorners, scaleCorners, shiftCorners } from "./corners";
import { detectPageEdges } from "./detect-page-edges";
import { LIVE_LONG_EDGE } from "./detection-image";

const SIZE = { width: 240, height: 320 };
const PAGE = [48, 42, 196, 50, 212, 282, 28, 272];
const SHEET = { corners: PAGE, texture: getTextPageColor };
const UNSURE_RESULT = { corners: getFullFrameCorners(SIZE), isConfident: false };

function renderPhoto(overrides = {}) {
  return renderScene({ size: SIZE, deskColor: WOOD_COLOR, layers: [SHEET], ...overrides });
}

function expectPageAt(image, expectedCorners, options = {}) {
  const { corners, isConfident } = detectPageEdges(image, options);
  expect(isConfident).toBe(true);
  expect(getIntersectionOverUnion(corners, expectedCorners, image)).toBeGreaterThan(0.94);
}

describe("a sheet", () => {
  it("has its corners returned clockwise from the top left, to within a pixel", () => {
    const { corners } = detectPageEdges(renderPhoto());
    const errors = corners.map((value, index) => Math.abs(value - PAGE[index]));
    expect(Math.max(...errors)).toBeLessThan(1);
  });

  it("is found on a white desk", () => {
    expectPageAt(renderPhoto({ deskColor: WHITE_DESK_COLOR }), PAGE);
  });

  it("is not cut along a hard shadow", () => {
    expectPageAt(renderPhoto({ getIllumination: ({ x }) => (x > 150 ? 0.5 : 1) }), PAGE);
  });

  it("is preferred to a large picture on it", () => {
    expectPageAt(renderPhoto({ layers: [{ corners: PAGE, texture: getPicturePageColor }] }), PAGE);
  });

  it("is preferred to a mat under it", () => {
    const mat = { corners: [20, 20, 225, 25, 230, 305, 10, 300], texture: () => [90, 170, 140] };
    expectPageAt(renderPhoto({ layers: [mat, SHEET] }), PAGE);
  });

  it("is found under a pen that crosses its side", () => {
    const pen = { corners: [150, 120, 235, 160, 232, 167, 147, 127], texture: () => INK_COLOR };
    expectPageAt(renderPhoto({ layers: [SHEET, pen] }), PAGE);
  });

  it.each([
    ["rotated by 40°", [125, 45, 225, 129, 112, 265, 12, 181]],
    ["with a corner out of frame", [30, 30, 215, 70, 175, 295, -20, 255]],
  ])("is found %s", (_description, corners) => {
    expectPageAt(renderPhoto({ layers: [{ ...SHEET, corners }] }), corners);
  });

  it("is found in a live-overlay frame", () => {
    const size = { width: 0.75 * LIVE_LONG_EDGE, height: LIVE_LONG_EDGE };
    const corners = scaleCorners(PAGE, SIZE, size);
    expectPageAt(renderPhoto({ size, layers: [{ ...SHEET, corners }] }), corners);
  });

  it("is not cut at a margin line when it runs out of frame", () => {
    const corners = [50, 30, 250, 30, 250, 295, 50, 295];
    expectPageAt(renderPhoto({ layers: [{ corners, texture: getRuledPageColor }] }), corners);
  });
});

describe.each(["glued", "spiral"])("a %s book", (binding) => {
  const renderBook = (corners) =>
    renderPhoto({ layers: [{ corners, texture: createSpreadTexture(binding) }] });

  it("ends at the spine when the right page runs out of frame", () => {
    expectPageAt(
      renderBook([20, 40, 350, 40, 350, 280, 20, 280]),
      [20, 40, 185, 40, 185, 280, 20, 280],
    );
  });

  it("ends at the spine when the left page runs out of frame", () => {
    expectPageAt(
      renderBook([-110, 40, 220, 40, 220, 280, -110, 280]),
      [55, 40, 220, 40, 220, 280, 55, 280],
    );
  });

  it("keeps both pages when both are in frame", () => {
    const spread = [15, 85, 225, 85, 225, 235, 15, 235];
    expectPageAt(renderBook(spread), spread);
  });

  it("keeps a page that runs out of frame when isSpread is set", () => {
    const spread = [20, 70, 280, 70, 280, 250, 20, 250];
    expectPageAt(renderBook(spread), spread, { isSpread: true });
  });
});

describe("a page that fills the frame", () => {
  it.each([
    ["text", getTextPageColor],
    ["a picture", getPicturePageColor],
    ["an answer box", getFormPageColor],
    ["a tinted box", getTintedBoxPageColor],
    ["ruled lines", getRuledPageColor],
  ])("is kept whole when it has %s", (_description, texture) => {
    const image = renderPhoto({ layers: [{ corners: getFullFrameCorners(SIZE), texture }] });
    expect(detectPageEdges(image)).toEqual(UNSURE_RESULT);
  });
});

describe("a short title", () => {
  const size = { width: 150, height: 200 };
  const onDesk = [20, 20, 130, 20, 130, 180, 20, 180];
  const offFrame = [20, 0, 150, 0, 150, 185, 20, 185];
  const fullFrame = getFullFrameCorners(size);

  it.each([
    ["in white on a dark band", onDesk, createBandTexture([30, 50, 110], PAPER_COLOR)],
    ["on a band of the desk's color", onDesk, createBandTexture(WOOD_COLOR, INK_COLOR)],
    ["on a gray band at the frame", offFrame, createBandTexture([150, 150, 150], INK_COLOR)],
    ["above a box on a page that fills the frame", fullFrame, getFramedPageColor],
  ])("is kept %s", (_description, corners, texture) => {
    const [, top, , , , bottom] = corners;
    const titleTop = top + TITLE_AREA.y * (bottom - top);
    const detected = detectPageEdges(renderPhoto({ size, layers: [{ corners, texture }] }));
    expect(Math.max(detected.corners[1], detected.corners[3])).toBeLessThan(titleTop);
  });

  it("is kept on a side bar, and the page is still found", () => {
    const texture = createBandTexture([30, 110, 70], PAPER_COLOR);
    const layer = { corners: shiftCorners(onDesk, 1), texture };
    expectPageAt(renderPhoto({ size, layers: [layer] }), onDesk);
  });
});

it("keeps a photo whole when signs run across the sides of a rectangle behind them", () => {
  const size = { width: 150, height: 200 };
  const wall = { corners: [30, 15, 120, 15, 120, 185, 30, 185], texture: () => PAPER_COLOR };
  const signs = {
    corners: [0, 30, 150, 30, 150, 170, 0, 170],
    texture: ({ y }) => ((y * 9) % 1 < 0.3 ? INK_COLOR : null),
  };
  expect(detectPageEdges(renderPhoto({ size, layers: [wall, signs] })).isConfident).toBe(false);
});

describe("the input image", () => {
  const createBlackImage = (width, height) => ({
    width,
    height,
    channels: 3,
    data: new Uint8Array(width * height * 3),
  });

  it("is kept whole when it shows no page", () => {
    expect(detectPageEdges(renderPhoto({ layers: [] }))).toEqual(UNSURE_RESULT);
  });

  it("is kept whole when it is one pixel high", () => {
    expect(detectPageEdges(createBlackImage(320, 1)).corners).toEqual([0, 0, 320, 0, 320, 1, 0, 1]);
  });

  it("gives the same result as RGB and as RGBA", () => {
    const rgba = renderPhoto();
    const rgb = { ...rgba, channels: 3, data: rgba.data.filter((_, index) => index % 4 !== 3) };
    expect(detectPageEdges(rgb)).toEqual(detectPageEdges(rgba));
  });

  it("is rejected when it was not shrunk", () => {
    expect(() => detectPageEdges(createBlackImage(640, 480))).toThrow("at most 320");
  });

  it("is rejected when its data does not match its size", () => {
    expect(() => detectPageEdges({ ...createBlackImage(10, 10), channels: 4 })).toThrow(
      "expected 400",
    );
  });
});
