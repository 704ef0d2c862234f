/** Sorts `pages` by their index in `pageOrder`. Unlisted pages follow, by `order` and then id. */
export function sortPages<Page extends { id: string; order: number }>(
  pages: Page[],
  pageOrder: string[] = [],
): Page[] {
  const indexesById = new Map(pageOrder.map((id, index) => [id, index]));
  const getIndex = (page: Page) => indexesById.get(page.id) ?? pageOrder.length;
  return [...pages].sort(
    (first, second) =>
      getIndex(first) - getIndex(second) ||
      first.order - second.order ||
      (first.id < second.id ? -1 : 1),
  );
}
