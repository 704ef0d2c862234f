import { getTextPageColor, PAPER_COLOR } from "../../../../../bench/edges/page-textures";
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
    const photo = await renderDeskPhoto(FULL_FRAME, getRedCrossPageColor, SHADOW);
    page = await renderAndInspect(photo, { filter: "clean" });
  });

  it("keeps one small red cross among black text red", () => {
    const [red, green, blue] = page.getColor(CENTER);
    expect(red).toBeGreaterThan(180);
    expect(Math.max(green, blue)).toBeLessThan(70);
  });

  it.each([0.04, 0.42, 0.96])("makes the paper white at x = %d, across a shadow", (x) => {
    expect(Math.min(...page.getColor({ x, y: 0.04 }))).toBeGreaterThan(245);
  });

  it("keeps the shaded area of a figure", async () => {
    const getColor = ({ x, y }) =>
      Math.hypot(x - 0.5, y - 0.5) < 0.3 ? [165, 165, 162] : PAPER_COLOR;
    const figure = await renderAndInspect(await renderDeskPhoto(FULL_FRAME, getColor), {
      filter: "clean",
    });
    expect(Math.max(...figure.getColor(CENTER))).toBeLessThan(190);
  });

  it("leaves a blackboard as it is", async () => {
    const photo = await renderDeskPhoto(FULL_FRAME, () => [30, 60, 45]);
    const board = await renderAndInspect(photo, { filter: "clean" });
    expect(board.getColor(CENTER)[1]).toBeCloseTo(60, -1);
  });
});

test("the black and white filter makes ink black and shadowed paper white", async () => {
  const photo = await renderDeskPhoto(FULL_FRAME, getRedCrossPageColor, SHADOW);
  const page = await renderAndInspect(photo, { filter: "black_and_white" });
  expect(Math.max(...page.getColor(CENTER))).toBeLessThan(25);
  expect(Math.min(...page.getColor({ x: 0.96, y: 0.5 }))).toBeGreaterThan(250);
});
