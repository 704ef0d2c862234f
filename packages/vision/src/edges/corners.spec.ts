import { areCornersConvex, scaleCorners } from "./corners";

describe("areCornersConvex", () => {
  it("accepts a clockwise trapezoid", () => {
    expect(areCornersConvex([20, 0, 80, 0, 100, 100, 0, 100])).toBe(true);
  });

  it.each([
    ["concave", [0, 0, 100, 0, 30, 30, 0, 100]],
    ["crossed", [0, 0, 100, 0, 0, 100, 100, 100]],
    ["counterclockwise", [0, 0, 0, 100, 100, 100, 100, 0]],
    ["nearly collinear", [0, 0, 100, 0, 51, 51, 0, 100]],
    ["coincident", [0, 0, 0, 0, 100, 100, 0, 100]],
    ["NaN", [NaN, 0, 100, 0, 100, 100, 0, 100]],
  ])("rejects %s corners", (_description, corners) => {
    expect(areCornersConvex(corners)).toBe(false);
  });
});

describe("scaleCorners", () => {
  it("scales each axis by its own factor", () => {
    const corners = scaleCorners(
      [1, 1, 9, 1, 9, 9, 1, 9],
      { width: 10, height: 10 },
      { width: 20, height: 40 },
    );
    expect(corners).toEqual([2, 4, 18, 4, 18, 36, 2, 36]);
  });
});
