import type { MembershipState } from "@dogear/contract";
import { useSession } from "../../offline/react/useSession";

/** Applies expiry to the cached membership, which an offline phone cannot refresh. */
export function useMembershipState(): MembershipState {
  const { account, scope } = useSession();
  if (!account?.membership.expiresAt) return "none";
  const { state, expiresAt } = account.membership;
  return Date.parse(expiresAt) <= scope.clock.getTime() ? "expired" : state;
}
