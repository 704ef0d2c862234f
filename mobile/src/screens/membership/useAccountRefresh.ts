import { useQuery } from "@tanstack/react-query";
import { useOfflineClient, useSession } from "../../offline/react/useSession";

const PENDING_ORDER_POLL_INTERVAL_MS = 5_000;

/** Refreshes the session's account on mount, and polls while a store may still confirm an order. */
export function useAccountRefresh() {
  const client = useOfflineClient();
  const { user, account } = useSession();
  return useQuery({
    queryKey: ["account", user?.id],
    queryFn: () => client.refreshAccount(),
    enabled: user !== null,
    refetchInterval: account?.pendingOrder ? PENDING_ORDER_POLL_INTERVAL_MS : false,
  });
}
