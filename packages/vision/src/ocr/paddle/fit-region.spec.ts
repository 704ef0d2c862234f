import { getRegionPoint } from "../region";
import { fitRegion, getPrincipalAngle } from "./fit-region";

test.each([
  ["skewed", { angle: 0.3, bend: 0 }],
  ["curved", { angle: -0.1, bend: 12 }],
])("recovers a %s line from its pixels", (_kind, shape) => {
  const expected = { center: { x: 300, y: 200 }, width: 400, height: 10, ...shape };
  const points = Array.from({ length: 101 }, (_, index) => index / 100).flatMap((xFraction) =>
    [0, 0.5, 1].map((yFraction) => getRegionPoint(expected, xFraction, yFraction)),
  );
  expect(fitRegion(points, getPrincipalAngle(points))).toEqual({
    center: { x: expect.closeTo(300), y: expect.closeTo(200) },
    width: expect.closeTo(400),
    height: expect.closeTo(10),
    angle: expect.closeTo(shape.angle),
    bend: expect.closeTo(shape.bend),
  });
});
