import { ErrorState } from "../../components/ErrorState";
import { Screen } from "../../components/Screen";
import { Skeleton } from "../../components/Skeleton";

interface PendingScreenProps {
  title: string;
  /** `data` is null when the record does not exist. */
  query: { data?: unknown; error: unknown; refetch?: () => void };
}

/** Stands in for a screen whose data is loading, missing or unreadable. */
export function PendingScreen({ title, query }: PendingScreenProps) {
  const error = query.data === null ? { code: "NOT_FOUND" } : query.error;
  return (
    <Screen title={title}>
      {error ? <ErrorState error={error} onRetry={query.refetch} /> : <Skeleton />}
    </Screen>
  );
}
