import { createOverlaySmoother } from "./overlay-smoother";

/** Feeds a page at each left edge (null for no page), and returns the left edges that are drawn. */
function smoothLeftEdges(leftEdges) {
  const smoothEdges = createOverlaySmoother();
  return leftEdges.map((leftEdge) => {
    const x = leftEdge ?? 0;
    const corners = smoothEdges({
      corners: [x, 0, x + 70, 0, x + 70, 100, x, 100],
      isConfident: leftEdge !== null,
    });
    return corners && corners[0];
  });
}

describe("createOverlaySmoother", () => {
  it("shows the first confident detection at once", () => {
    expect(smoothLeftEdges([null, 10])).toEqual([null, 10]);
  });

  it("damps jitter", () => {
    expect(smoothLeftEdges([10, 12])).toEqual([10, 10.5]);
  });

  it("ignores a single outlier", () => {
    expect(smoothLeftEdges([10, 50, 10])).toEqual([10, 10, 10]);
  });

  it("jumps once a second frame confirms the new position", () => {
    expect(smoothLeftEdges([10, 50, 51])).toEqual([10, 10, 51]);
  });

  it("hides the overlay at the third frame without a page", () => {
    expect(smoothLeftEdges([10, null, null, null])).toEqual([10, 10, 10, null]);
  });
});
