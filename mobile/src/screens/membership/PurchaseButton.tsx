import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ConfirmationSheet } from "../../components/ConfirmationSheet";
import { showErrorToast } from "../../components/Toast";
import { useIsOnline, useOfflineClient, useSession } from "../../offline/react/useSession";
import type { BillingService, PlanOffer } from "../../services/accounts/billing-service";
import { useRequireSignIn } from "../sign-in/useRequireSignIn";
import { RenewalWarning } from "./RenewalWarning";
import { usePurchase } from "./useBillingActions";
import { useMembershipState } from "./useMembershipState";

function useDisabledReason(isSubscription: boolean): string | undefined {
  const { t } = useTranslation("membership");
  const { account } = useSession();
  const isOnline = useIsOnline();
  const isSubscribed = useMembershipState() !== "expired" && account?.membership.willRenew;
  if (account?.pendingOrder) return t("plans.pendingReason");
  if (isSubscription && isSubscribed) return t("plans.subscribedReason");
  return isOnline ? undefined : t("plans.offlineReason");
}

export function PurchaseButton({
  billing,
  offer: { plan, price },
}: {
  billing: BillingService;
  offer: PlanOffer;
}) {
  const { t } = useTranslation("membership");
  const client = useOfflineClient();
  const requireSignIn = useRequireSignIn();
  const purchase = usePurchase(billing);
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const isSubscription = plan === "monthly_auto";

  const startPurchase = () => {
    setIsWarningVisible(false);
    purchase.mutate(plan);
  };
  // The account is read again because the user may have signed in only now.
  const renewalCheck = useMutation({
    mutationFn: () => client.refreshAccount(),
    onSuccess: ({ membership }) =>
      membership.willRenew ? setIsWarningVisible(true) : startPurchase(),
    onError: showErrorToast,
  });

  return (
    <>
      <Button
        label={t(isSubscription ? "plans.subscribe" : "plans.buy", { price })}
        isLoading={renewalCheck.isPending || purchase.isPending}
        disabledReason={useDisabledReason(isSubscription)}
        onPress={() => requireSignIn(() => renewalCheck.mutate())}
      />
      <AppText variant="caption" color="muted" align="center">
        {t(isSubscription ? "plans.subscriptionTerms" : "plans.prepaidTerms", { price })}
      </AppText>
      <ConfirmationSheet
        isVisible={isWarningVisible}
        title={t("renewal.buyTitle")}
        message={t("renewal.buyMessage")}
        confirmLabel={t("renewal.buyAnyway")}
        onConfirm={startPurchase}
        onClose={() => setIsWarningVisible(false)}
      >
        <RenewalWarning />
      </ConfirmationSheet>
    </>
  );
}
