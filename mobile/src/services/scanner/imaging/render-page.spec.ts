import { getFullFrameCorners } from "@dogear/vision/edges";
import { scaleColor } from "../../../../../bench/edges/page-scene";
import { getTextPageColor, INK_COLOR, PAPER_COLOR } from "../../../../../bench/edges/page-textures";
import { loadSkia } from "../../../../../test/scanner/load-skia";
import {
  FULL_FRAME,
  inspectImage,
  PAGE_ASPECT_RATIO,
  RED,
  renderDeskPhoto,
  renderPagePhoto,
  TILTED_CORNERS,
} from "../../../../../test/scanner/page-photos";
import { renderPage } from "./render-page";
import { runInSkiaWorkspace } from "./skia-workspace";

const CENTER = { x: 0.5, y: 0.5 };
/** Half of the light is lost on the right side. */
const SHADOW = { getIllumination: ({ x }) => 1 - 0.5 / (1 + Math.exp((150 - x) / 8)) };

const HEADER_BAND = { x: 0, y: 0, width: 1, height: 0.1 };
const WHITE_STROKE = { x: 0.15, y: 0.03, width: 0.015, height: 0.04 };
const BLACK_STROKE = { ...WHITE_STROKE, x: 0.25 };
const TABLE_CELL = { x: 0.25, y: 0.7, width: 0.3, height: 0.1 };
const PENCIL_STROKE = { x: 0.1, y: 0.88, width: 0.2, height: 0.008 };

async function renderAndInspect(photo, settings) {
  const { imageBytes } = await runInSkiaWorkspace(await loadSkia(), (workspace) =>
    renderPage(workspace, workspace.decodeImage(photo), {
      corners: FULL_FRAME,
      filter: "original",
      rotation: 0,
      ...settings,
    }),
  );
  return inspectImage(imageBytes);
}

function getRedCrossPageColor(point) {
  const [distanceX, distanceY] = [Math.abs(point.x - 0.5), Math.abs(point.y - 0.5)];
  const isOnCross = distanceX < 0.025 && Math.abs(distanceX - distanceY) < 0.007;
  return isOnCross ? RED : getTextPageColor(point);
}

function containsPoint({ x, y, width, height }, point) {
  return point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;
}

function getCenter({ x, y, width, height }) {
  return { x: x + width / 2, y: y + height / 2 };
}

/** One page holds every kind of content, because each run of a filter is slow. */
function getWorksheetColor(point) {
  if (containsPoint(WHITE_STROKE, point)) return PAPER_COLOR;
  if (containsPoint(BLACK_STROKE, point)) return INK_COLOR;
  if (containsPoint(HEADER_BAND, point)) return scaleColor(PAPER_COLOR, 0.5);
  if (containsPoint(TABLE_CELL, point) || containsPoint(PENCIL_STROKE, point))
    return scaleColor(PAPER_COLOR, 0.8);
  if (point.y > 0.42) return point.y < 0.65 ? getRedCrossPageColor(point) : PAPER_COLOR;

  // A shaded and outlined triangle, with its base on the left border.
  const distance = point.x + Math.abs(point.y - 0.27);
  if (distance < 0.12) return scaleColor(PAPER_COLOR, 0.7);
  return distance < 0.128 ? INK_COLOR : PAPER_COLOR;
}

test("shrinking averages fine stripes to gray", async () => {
  const data = new Uint8Array(4 * 200 * 200).map((_, offset) =>
    offset % 16 < 8 || offset % 4 === 3 ? 255 : 0,
  );
  const shrunkImage = await runInSkiaWorkspace(await loadSkia(), (workspace) => {
    const stripes = workspace.createImage({ width: 200, height: 200, channels: 4, data });
    return workspace.readPixels(workspace.shrinkImage(stripes, 23));
  });
  expect(Math.min(...shrunkImage.data)).toBeCloseTo(127, -1);
});

describe("perspective correction", () => {
  it("flattens a tilted page to its true proportions", async () => {
    const page = await renderAndInspect(await renderPagePhoto(1), { corners: TILTED_CORNERS });
    expect(page.maxMarkerError).toBeLessThan(0.01);
    expect(page.width / page.height).toBeCloseTo(PAGE_ASPECT_RATIO, 2);
  });

  it("draws the part of a page outside the photo in white", async () => {
    const corners = [-60, 0, 360, 0, 360, 480, -60, 480];
    const page = await renderAndInspect(await renderPagePhoto(1, corners), { corners });
    expect(page.getColor({ x: 0.05, y: 0.5 })).toEqual([255, 255, 255]);
    expect(page.maxMarkerError).toBeLessThan(0.01);
  });

  it("rotates clockwise", async () => {
    const page = await renderAndInspect(await renderPagePhoto(1, FULL_FRAME), { rotation: 90 });
    expect([page.width, page.height]).toEqual([480, 360]);
    expect(page.redCenter.x).toBeCloseTo(0.8, 1);
  });
});

describe("the clean filter", () => {
  let page;
  beforeAll(async () => {
    const photo = await renderDeskPhoto(FULL_FRAME, getWorksheetColor, SHADOW);
    page = await renderAndInspect(photo, { filter: "clean" });
  });

  it("keeps one small red cross among black text red", () => {
    const [red, green, blue] = page.getColor(CENTER);
    expect(red).toBeGreaterThan(180);
    expect(Math.max(green, blue)).toBeLessThan(70);
  });

  it.each([0.04, 0.42, 0.96])("makes the paper white at x = %d, across a shadow", (x) => {
    expect(Math.min(...page.getColor({ x, y: 0.96 }))).toBeGreaterThan(245);
  });

  it("keeps white text legible on a gray band at the border", () => {
    const [bandLevel] = page.getColor({ x: 0.1, y: 0.05 });
    const [textLevel] = page.getColor(getCenter(WHITE_STROKE));
    expect(textLevel - bandLevel).toBeGreaterThan(120);
  });

  it.each([
    ["a shaded figure at the border", { x: 0.05, y: 0.27 }],
    ["a table cell that touches a darker shadow", { x: 0.3, y: 0.75 }],
    ["faint pencil", getCenter(PENCIL_STROKE)],
  ])("keeps %s clearly gray", (_description, point) => {
    expect(Math.max(...page.getColor(point))).toBeLessThan(195);
  });

  it("removes a shadow with a sharp edge", async () => {
    const size = { width: 90, height: 120 };
    const corners = getFullFrameCorners(size);
    const getIllumination = ({ x, y }) => (x + y > 140 ? 0.6 : 1);
    const photo = await renderDeskPhoto(corners, () => PAPER_COLOR, { size, getIllumination });
    const sheet = await renderAndInspect(photo, { corners, filter: "clean" });
    expect(Math.min(...sheet.getColor({ x: 0.9, y: 0.9 }))).toBeGreaterThan(245);
  });

  it("leaves a blackboard as it is", async () => {
    const photo = await renderDeskPhoto(FULL_FRAME, () => [30, 60, 45]);
    const board = await renderAndInspect(photo, { filter: "clean" });
    expect(board.getColor(CENTER)[1]).toBeCloseTo(60, -1);
  });
});

describe("the black and white filter", () => {
  let page;
  beforeAll(async () => {
    const photo = await renderDeskPhoto(FULL_FRAME, getWorksheetColor, SHADOW);
    page = await renderAndInspect(photo, { filter: "black_and_white" });
  });

  it("makes ink black and shadowed paper white", () => {
    expect(Math.max(...page.getColor(CENTER))).toBeLessThan(25);
    expect(Math.min(...page.getColor({ x: 0.96, y: 0.5 }))).toBeGreaterThan(250);
  });

  it("keeps dark text legible on a gray band", () => {
    const [bandLevel] = page.getColor({ x: 0.22, y: 0.05 });
    const [textLevel] = page.getColor(getCenter(BLACK_STROKE));
    expect(bandLevel - textLevel).toBeGreaterThan(100);
  });
});
