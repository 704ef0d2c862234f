import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Sheet } from "../../components/Sheet";
import { showErrorToast } from "../../components/Toast";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useScope } from "../../offline/react/useSession";
import { type Backlog, dismissBacklog, searchBacklog } from "../../services/pick/backlog";

interface BacklogSheetProps {
  backlog: Backlog;
  /** The photo searches left today. */
  remainingCount: number;
  onClose: () => void;
}

/** States what the backlog costs, and asks whether to spend it. */
export function BacklogSheet({ backlog, remainingCount, onClose }: BacklogSheetProps) {
  const { t } = useTranslation(["pick", "common"]);
  const scope = useScope();
  const navigation = useRootNavigation();
  const requiredCount = backlog.imageKeys.length;
  const searchCount = Math.min(requiredCount, remainingCount);

  const closeAndRun = (action: () => Promise<void>) => {
    onClose();
    action().catch(showErrorToast);
  };
  const openMembership = () => {
    onClose();
    navigation.navigate("Membership");
  };

  return (
    <Sheet isVisible title={t("backlog.find")} onClose={onClose}>
      <AppText color="secondary">
        {t("backlog.cost", { count: requiredCount, remainingCount })}
      </AppText>
      {requiredCount > remainingCount && (
        <AppText color="secondary">{t("backlog.overLimit")}</AppText>
      )}
      {searchCount > 0 ? (
        <Button
          label={t("backlog.spend", { count: searchCount })}
          onPress={() => closeAndRun(() => searchBacklog(scope, backlog, searchCount))}
        />
      ) : (
        <Button label={t("common:membership")} onPress={openMembership} />
      )}
      <Button variant="outlined" label={t("backlog.later")} onPress={onClose} />
      <Button
        variant="text"
        label={t("backlog.dismiss")}
        onPress={() => closeAndRun(() => dismissBacklog(scope, backlog))}
      />
    </Sheet>
  );
}
