import { isMemberState } from "@dogear/contract";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { fetchSearchAllowance } from "../../api/search";
import { useIsOnline, useSession } from "../../offline/react/useSession";
import { recordAllowance, useStoredRemainingCount } from "../../stores/daily-counter";

/** Returns the photo searches left today, or null for a member. */
export function useRemainingSearchCount(): number | null {
  const { scope, account } = useSession();
  const isMember = account !== null && isMemberState(account.membership.state);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const remainingCount = useStoredRemainingCount(scope.id);

  useQuery({
    queryKey: ["search-allowance", scope.id],
    enabled: isFocused && isOnline && !isMember,
    queryFn: async () => {
      const allowance = await fetchSearchAllowance(scope.api);
      recordAllowance(scope.id, allowance);
      return allowance;
    },
  });
  return isMember ? null : remainingCount;
}
