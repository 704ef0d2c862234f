import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { useScope } from "../../offline/react/useSession";
import { countDueMistakes } from "../../services/review/reviews";
import { getEndOfDay } from "../../services/review/schedule";

const DAY_CHECK_INTERVAL_MS = 60_000;

/** Changes at midnight, and when a sync corrects the clock. */
export function useEndOfToday(): number {
  const { clock, events } = useScope();
  const subscribeToClock = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, DAY_CHECK_INTERVAL_MS);
      const subscription = AppState.addEventListener("change", onChange);
      events.on("synced", onChange);
      return () => {
        clearInterval(timer);
        subscription.remove();
        events.off("synced", onChange);
      };
    },
    [events],
  );
  return useSyncExternalStore(subscribeToClock, () => getEndOfDay(clock.getTime()));
}

/** Undefined while it loads. */
export function useDueCount(): number | undefined {
  return useLiveQuery(["mistake", "review"], countDueMistakes, useEndOfToday()).data;
}
