import { isMemberState } from "@dogear/contract";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { useIsOnline, useScope } from "../../offline/react/useSession";
import type { PageRecord } from "../../services/documents/read-document";
import { readSearchedPage, searchPage } from "../../services/pick/page-search";
import { pageSearches } from "../../services/pick/page-searches.schema";
import { useMembershipState } from "../membership/useMembershipState";

/** Keeps the pages that a member only passes through from being searched. */
const AUTO_SEARCH_DELAY_MS = 600;

export type PageSearch = ReturnType<typeof usePageSearch>;

/**
 * Finds the questions of `page`, once for each image. With a daily limit, only the page that the
 * screen opened at is searched without a tap.
 */
export function usePageSearch(page: PageRecord) {
  const scope = useScope();
  const isOnline = useIsOnline();
  const isMember = isMemberState(useMembershipState());
  const [requestedPageId, setRequestedPageId] = useState(page.id);
  const imageKey = page.imageKey ?? "";
  const stored = useLiveQuery([pageSearches], readSearchedPage, imageKey);
  const result = stored.isLoading ? undefined : stored.data;

  useEffect(() => {
    if (!isMember) return;
    const timeout = setTimeout(() => setRequestedPageId(page.id), AUTO_SEARCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isMember, page.id]);

  const isRequested = requestedPageId === page.id;
  const request = useQuery({
    queryKey: ["page-search", scope.id, imageKey],
    queryFn: () => searchPage(scope, imageKey),
    enabled: isRequested && isOnline && imageKey !== "" && result === null,
    gcTime: 0,
  });
  const error = request.isFetching ? null : (request.error ?? stored.error);

  const getStatus = () => {
    if (!imageKey) return "processing";
    if (result) return result.questions.length > 0 ? "found" : "empty";
    if (!isOnline) return "offline";
    if (error) return "failed";
    return isRequested || isMember || request.isFetching || stored.isLoading ? "searching" : "idle";
  };
  const startSearch = () => {
    if (isRequested) void request.refetch();
    else setRequestedPageId(page.id);
  };
  return { status: getStatus(), questions: result?.questions ?? [], error, startSearch } as const;
}
