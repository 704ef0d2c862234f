import type { PendingOrder } from "@dogear/contract";
import { useMutation } from "@tanstack/react-query";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";
import { cancelOrder } from "../../api/membership";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Column } from "../../components/Stack";
import { showErrorToast } from "../../components/Toast";
import { useOfflineClient } from "../../offline/react/useSession";
import { useRestore } from "./useBillingActions";

/** The order can be discarded only after the store has been asked about it. */
export function PendingOrderBanner({ order }: { order: PendingOrder }) {
  const { t } = useTranslation("membership");
  const client = useOfflineClient();
  const restore = useRestore();
  const discard = useMutation({
    mutationFn: async () => {
      await cancelOrder(client.getScope().api, order.id);
      await client.refreshAccount();
    },
    onError: showErrorToast,
  });
  return (
    <Column gap="xs">
      <Banner
        tone="warning"
        icon={Hourglass}
        title={t("pending.title")}
        message={t("pending.message", { plan: t(`plans.names.${order.plan}`) })}
        action={{
          label: t("pending.check"),
          isLoading: restore.isPending,
          onPress: restore.mutate,
        }}
      />
      {(restore.isSuccess || restore.isError) && (
        <Button
          variant="text"
          label={t("pending.discard")}
          isLoading={discard.isPending}
          onPress={discard.mutate}
        />
      )}
    </Column>
  );
}
