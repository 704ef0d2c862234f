import { createExcerpt } from "./search-excerpt";

test("the excerpt keeps the page's own spelling of the term", () => {
  expect(createExcerpt("前言……\nChapter three covers ＤＮＡ and genes", "biology dna")).toEqual({
    before: "…hree covers ",
    term: "ＤＮＡ",
    after: " and genes",
  });
});
