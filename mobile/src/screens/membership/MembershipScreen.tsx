import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { ErrorState } from "../../components/ErrorState";
import { Screen } from "../../components/Screen";
import { SectionHeader } from "../../components/SectionHeader";
import { Skeleton } from "../../components/Skeleton";
import { Column } from "../../components/Stack";
import { useIsOnline, useSession } from "../../offline/react/useSession";
import { LegalLinks } from "../account/LegalLinks";
import { useRequireSignIn } from "../sign-in/useRequireSignIn";
import { PendingOrderBanner } from "./PendingOrderBanner";
import { PlanPicker } from "./PlanPicker";
import { StatusCard } from "./StatusCard";
import { StorageMeter } from "./StorageMeter";
import { useAccountRefresh } from "./useAccountRefresh";
import { useBillingService, useRestore } from "./useBillingActions";

function PlansSection() {
  const { t } = useTranslation("membership");
  const pendingOrder = useSession().account?.pendingOrder;
  const billing = useBillingService();
  return (
    <Column>
      <SectionHeader title={t("plans.title")} />
      {pendingOrder && <PendingOrderBanner order={pendingOrder} />}
      {billing ? (
        <PlanPicker billing={billing} />
      ) : (
        <Banner tone="info" title={t("plans.unavailable")} message={t("plans.unavailableDetail")} />
      )}
    </Column>
  );
}

function MembershipContent() {
  const { t } = useTranslation("membership");
  const { user, account } = useSession();
  const isOnline = useIsOnline();
  const refresh = useAccountRefresh();
  const restore = useRestore();
  const requireSignIn = useRequireSignIn();
  if (user && !account)
    return refresh.isError ? (
      <ErrorState error={refresh.error} onRetry={refresh.refetch} />
    ) : (
      <Skeleton />
    );

  const restoreAction = {
    label: t("restore.action"),
    isLoading: restore.isPending,
    onPress: () => requireSignIn(() => restore.mutate()),
  };
  return (
    <>
      {account && (!isOnline || refresh.isError) && (
        <Banner tone="info" icon={WifiOff} title={t("stale")} message={t("staleDetail")} />
      )}
      {account?.membership.hasRestorableTime && (
        <Banner
          tone="info"
          title={t("restore.available")}
          message={t("restore.availableDetail")}
          action={restoreAction}
        />
      )}
      <StatusCard />
      <PlansSection />
      {account && (
        <Column>
          <SectionHeader title={t("storage.title")} />
          <StorageMeter storage={account.storage} />
        </Column>
      )}
      <Column gap="sm">
        <Button variant="outlined" icon={RotateCcw} {...restoreAction} />
        <LegalLinks />
      </Column>
    </>
  );
}

export function MembershipScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("membership")}>
      <MembershipContent />
    </Screen>
  );
}
