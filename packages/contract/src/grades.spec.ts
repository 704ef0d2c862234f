import { parseGradeBand } from "./grades";

test("parses a single grade", () => {
  expect(parseGradeBand("P3")).toEqual({ firstIndex: 2, lastIndex: 2 });
});

test("parses a grade range", () => {
  expect(parseGradeBand("J1-J3")).toEqual({ firstIndex: 6, lastIndex: 8 });
});

test.each(["", "P7", "J3-J1", "P1-", "P1-P2-P3", "teacher"])("rejects the band %p", (band) => {
  expect(parseGradeBand(band)).toBeNull();
});
