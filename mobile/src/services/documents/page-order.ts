import { sortPages } from "@dogear/contract";
import { listIds } from "../../offline/records/record-rows";
import type { Scope } from "../../offline/scope";
import { computeTotals } from "./document-totals";

export type MoveDirection = "earlier" | "later";

/** Returns `pages` with the page `pageId` at `targetIndex`. */
export function movePage<Page extends { id: string }>(
  pages: Page[],
  pageId: string,
  targetIndex: number,
): Page[] {
  const reorderedPages = pages.filter(({ id }) => id !== pageId);
  reorderedPages.splice(targetIndex, 0, ...pages.filter(({ id }) => id === pageId));
  return reorderedPages;
}

/** Returns `pages` with each selected page moved by one position, where it has room. */
export function shiftPages<Page extends { id: string }>(
  pages: Page[],
  selectedIds: ReadonlySet<string>,
  direction: MoveDirection,
): Page[] {
  if (direction === "later")
    return shiftPages([...pages].reverse(), selectedIds, "earlier").reverse();
  const shiftedPages = [...pages];
  for (let index = 1; index < pages.length; index++) {
    const [previous, current] = shiftedPages.slice(index - 1, index + 1);
    if (selectedIds.has(current.id) && !selectedIds.has(previous.id))
      shiftedPages.splice(index - 1, 2, current, previous);
  }
  return shiftedPages;
}

/** Stores the order of `pageIds`. A page that has synced in since they were read goes last. */
export function savePageOrder(scope: Scope, documentId: string, pageIds: string[]): Promise<void> {
  return scope.runTransaction(async ({ records }) => {
    const pages = sortPages(await records.listChildRecords("page", documentId), pageIds);
    const patch = { pageOrder: listIds(pages), ...computeTotals(pages) };
    await records.updateRecord("document", documentId, patch);
  });
}
