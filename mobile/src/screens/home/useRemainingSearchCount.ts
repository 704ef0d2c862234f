import { isMemberState } from "@dogear/contract";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { fetchSearchAllowance } from "../../api/search";
import { useIsOnline, useScope } from "../../offline/react/useSession";
import { recordAllowance, useStoredRemainingCount } from "../../stores/daily-counter";
import { useMembershipState } from "../membership/useMembershipState";

/** Returns the photo searches left today, or null for a member. */
export function useRemainingSearchCount(): number | null {
  const scope = useScope();
  const isMember = isMemberState(useMembershipState());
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
