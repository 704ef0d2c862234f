import { ErrorState } from "../../components/ErrorState";
import { Screen } from "../../components/Screen";
import { Skeleton } from "../../components/Skeleton";
import type { LiveQuery } from "../../offline/react/useLiveQuery";

/** The screen for a record that is loading, unreadable or deleted. */
export function RecordFallbackScreen({ query }: { query: LiveQuery<unknown> }) {
  return (
    <Screen title="">
      {query.isLoading ? (
        <Skeleton heights={[420]} />
      ) : (
        <ErrorState error={query.error ?? { code: "NOT_FOUND" }} />
      )}
    </Screen>
  );
}
