import { movePage, shiftPages } from "./page-order";

const PAGES = [..."abcde"].map((id) => ({ id }));

function joinIds(pages) {
  return pages.map(({ id }) => id).join("");
}

test.each([
  ["a", 2, "bcade"],
  ["e", 0, "eabcd"],
  ["deleted", 1, "abcde"],
])("movePage moves %s to index %d", (pageId, targetIndex, expected) => {
  expect(joinIds(movePage(PAGES, pageId, targetIndex))).toBe(expected);
});

test.each([
  ["cd", "earlier", "acdbe"],
  ["ac", "earlier", "acbde"],
  ["ab", "later", "cabde"],
  ["de", "later", "abcde"],
])("shiftPages moves %s %s", (selectedIds, direction, expected) => {
  expect(joinIds(shiftPages(PAGES, new Set(selectedIds), direction))).toBe(expected);
});
