import type { PaidPlan } from "@dogear/contract";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { restorePurchases } from "../../api/membership";
import { showErrorToast, showToast } from "../../components/Toast";
import { useOfflineClient, useSession } from "../../offline/react/useSession";
import type { BillingService } from "../../services/accounts/billing-service";
import { purchasePlan } from "../../services/accounts/purchase-plan";
import { useAppServices } from "../../services/app-services";

/** Returns the phone's store, unless there is none or the server cannot validate its payments. */
export function useBillingService(): BillingService | null {
  const { billing } = useAppServices();
  const { account } = useSession();
  if (!billing) return null;
  return !account || account.paymentSources.includes(billing.source) ? billing : null;
}

export function usePurchase(billing: BillingService) {
  const { t } = useTranslation("membership");
  const client = useOfflineClient();
  return useMutation({
    mutationFn: async (plan: PaidPlan) => {
      const { status } = await purchasePlan(client.getScope().api, billing, plan);
      const { pendingOrder } = await client.refreshAccount();
      if (status === "submitted")
        showToast({ message: t(pendingOrder ? "pending.title" : "plans.purchased") });
    },
    onError: async (error) => {
      // The store may have charged, so a pending order takes precedence over the error.
      const account = await client.refreshAccount().catch(() => null);
      if (account?.pendingOrder) showToast({ message: t("pending.title") });
      else showErrorToast(error);
    },
  });
}

export function useRestore() {
  const { t } = useTranslation("membership");
  const client = useOfflineClient();
  const billing = useBillingService();
  return useMutation({
    mutationFn: async () => {
      const { api } = client.getScope();
      const { state } = await restorePurchases(api, (await billing?.restore()) ?? []);
      const { pendingOrder } = await client.refreshAccount();
      const hasPaidTime = state === "active" || state === "grace";
      if (pendingOrder) showToast({ message: t("pending.unconfirmed") });
      else showToast({ message: t(hasPaidTime ? "restore.restored" : "restore.nothingFound") });
    },
    onError: showErrorToast,
  });
}
