import { useState } from "react";
import type { PageRecord } from "../../services/documents/read-document";

export interface PageCursor {
  pages: PageRecord[];
  index: number;
  goToIndex: (index: number) => void;
}

/** Follows one page through reorders. When it is deleted, the page that takes its index follows. */
export function useCurrentPage(
  pages: PageRecord[],
  initialPageId: string | null,
  onPageChange?: (pageId: string) => void,
): PageCursor {
  const findIndex = (pageId: string | null) => pages.findIndex(({ id }) => id === pageId);
  const [current, setCurrent] = useState(() => ({
    pageId: initialPageId,
    index: Math.max(0, findIndex(initialPageId)),
  }));
  const foundIndex = findIndex(current.pageId);

  const goToIndex = (index: number) => {
    const pageId = pages[index].id;
    setCurrent({ pageId, index });
    onPageChange?.(pageId);
  };
  const index = foundIndex >= 0 ? foundIndex : Math.min(current.index, pages.length - 1);
  return { pages, index, goToIndex };
}
