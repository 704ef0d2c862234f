import { ErrorState } from "../../components/ErrorState";
import { Screen } from "../../components/Screen";
import { Skeleton } from "../../components/Skeleton";

interface RecordFallbackScreenProps {
  isLoading: boolean;
  /** Undefined when the record does not exist. */
  error?: unknown;
}

/** The screen for a record that is loading, unreadable or deleted. */
export function RecordFallbackScreen({ isLoading, error }: RecordFallbackScreenProps) {
  return (
    <Screen title="">
      {isLoading ? (
        <Skeleton heights={[420]} />
      ) : (
        <ErrorState error={error ?? { code: "NOT_FOUND" }} />
      )}
    </Screen>
  );
}
