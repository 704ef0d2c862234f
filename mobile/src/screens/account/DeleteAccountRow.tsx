import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { deleteAccount } from "../../api/account";
import { ConfirmationSheet } from "../../components/ConfirmationSheet";
import { InlineError } from "../../components/ErrorState";
import { ListRow } from "../../components/ListRow";
import { showToast } from "../../components/Toast";
import { useOfflineClient, useSession } from "../../offline/react/useSession";
import { RenewalWarning } from "../membership/RenewalWarning";
import { useAccountRefresh } from "../membership/useAccountRefresh";

/** Refreshes the account, because a subscription may have started on another device. */
function CurrentRenewalWarning() {
  useAccountRefresh();
  return useSession().account?.membership.willRenew ? <RenewalWarning /> : null;
}

export function DeleteAccountRow({ userId }: { userId: string }) {
  const { t } = useTranslation("account");
  const client = useOfflineClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: async () => {
      await deleteAccount(client.getScope().api);
      await client.eraseAccountData(userId);
      showToast({ message: t("deletion.done") });
    },
  });
  return (
    <>
      <ListRow
        icon={Trash}
        isDestructive
        title={t("deletion.action")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        title={t("deletion.title")}
        message={t("deletion.message")}
        confirmLabel={t("deletion.confirm")}
        cancelLabel={t("deletion.keep")}
        isLoading={deletion.isPending}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      >
        <CurrentRenewalWarning />
        {deletion.isError && <InlineError error={deletion.error} />}
      </ConfirmationSheet>
    </>
  );
}
