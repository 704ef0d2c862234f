import { useEffect } from "react";
import { useScope } from "../../offline/react/useSession";
import { startSavedQuestionPrefetch } from "../../services/mistakes/prefetch-saved-questions";

/** Keeps the figures and questions of the account's mistakes and favorites on this phone. */
export function useSavedQuestionPrefetch(): void {
  const scope = useScope();
  useEffect(() => {
    if (scope.userId) return startSavedQuestionPrefetch(scope, console.error);
  }, [scope]);
}
