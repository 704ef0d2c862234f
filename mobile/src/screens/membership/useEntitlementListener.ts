import { useEffect } from "react";
import { submitReceipts } from "../../api/membership";
import { useOfflineClient, useScope } from "../../offline/react/useSession";
import { useAppServices } from "../../services/app-services";

/** Forwards the store's renewals, refunds and approvals while a user is signed in. */
export function useEntitlementListener(): void {
  const { billing } = useAppServices();
  const client = useOfflineClient();
  const { api, userId } = useScope();
  useEffect(() => {
    if (!userId) return;
    return billing?.onEntitlementChange((signedTransactions) => {
      submitReceipts(api, signedTransactions)
        .then(() => client.refreshAccount())
        // The store also notifies the server, so a failure here only delays the update.
        .catch(() => undefined);
    });
  }, [api, billing, client, userId]);
}
