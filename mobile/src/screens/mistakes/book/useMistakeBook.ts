import type { Subject } from "@dogear/contract";
import { useMemo, useState } from "react";
import { useLiveQuery } from "../../../offline/react/useLiveQuery";
import type { Scope } from "../../../offline/scope";
import {
  EMPTY_FILTER,
  listMistakeSubjects,
  loadMistakePage,
  type MistakeFilter,
  type MistakePage,
} from "../../../services/mistakes/list-mistakes";
import { MISTAKE_ENTRY_SOURCES, type MistakeEntry } from "../../../services/mistakes/mistake-entry";

const PAGE_SIZE = 20;
const INITIAL_FILTER: MistakeFilter = { ...EMPTY_FILTER, status: "unmastered" };

export type BookItem =
  | { kind: "heading"; key: Subject; count: number }
  | { kind: "entry"; key: string; entry: MistakeEntry };

function listBookItems({ entries, countBySubject }: MistakePage): BookItem[] {
  return entries.flatMap((entry, index): BookItem[] => {
    const item = { kind: "entry", key: entry.id, entry } as const;
    if (entries[index - 1]?.subject === entry.subject) return [item];
    const count = countBySubject[entry.subject] ?? 0;
    return [{ kind: "heading", key: entry.subject, count }, item];
  });
}

async function loadBook(scope: Scope, filter: MistakeFilter, limit: number) {
  return {
    page: await loadMistakePage(scope, filter, limit),
    subjects: await listMistakeSubjects(scope),
  };
}

export function useMistakeBook() {
  const [filter, setFilter] = useState(INITIAL_FILTER);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data, error } = useLiveQuery(MISTAKE_ENTRY_SOURCES, loadBook, filter, limit);
  const { page, subjects } = data ?? {};
  const items = useMemo(() => page && listBookItems(page), [page]);

  const updateFilter = (changes: Partial<MistakeFilter>) => {
    setFilter({ ...filter, ...changes });
    setLimit(PAGE_SIZE);
  };
  // The chip of a subject disappears with its last entry.
  if (filter.subject && subjects?.includes(filter.subject) === false)
    updateFilter({ subject: null });

  // Each load reads from the start, so doubling keeps the total work linear.
  const loadMoreEntries = () => page?.entries.length === limit && setLimit(2 * limit);
  return { items, subjects, error, filter, updateFilter, loadMoreEntries };
}
