import { postExplain } from "../../api/generation";
import type { Scope } from "../../offline/scope";
import type { SearchRecord } from "../search/searches";

export type ExplainedSearch = Pick<SearchRecord, "id" | "ocrText">;

/**
 * Stores an explanation of `confirmedText` on `search`. The reply is discarded if the search's own
 * text changes, or the search is deleted, before it arrives.
 */
export async function requestExplanation(
  scope: Scope,
  search: ExplainedSearch,
  confirmedText: string,
): Promise<void> {
  const { explanation } = await postExplain(scope.api, { text: confirmedText });
  await scope.records.updateRecord("search", search.id, ({ ocrText }) =>
    ocrText === search.ocrText ? { aiExplanation: explanation, explainedText: confirmedText } : {},
  );
}
