import { useMutation } from "@tanstack/react-query";
import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmationSheet } from "../../components/ConfirmationSheet";
import { InlineError } from "../../components/ErrorState";
import { ListRow } from "../../components/ListRow";
import { useOfflineClient } from "../../offline/react/useSession";

export function SignOutRow() {
  const { t } = useTranslation("account");
  const client = useOfflineClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({ mutationFn: () => client.signOut() });
  return (
    <>
      <ListRow icon={LogOut} title={t("signOut.action")} onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t("signOut.title")}
        message={t("signOut.message")}
        confirmLabel={t("signOut.action")}
        isLoading={signOut.isPending}
        onConfirm={signOut.mutate}
        onClose={() => setIsConfirming(false)}
      >
        {signOut.isError && <InlineError error={signOut.error} />}
      </ConfirmationSheet>
    </>
  );
}
