import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";
import { Toggle } from "../../components/Toggle";
import { describeError } from "../../i18n/describe-error";
import { useIsOnline } from "../../offline/react/useSession";
import type { ExtraPractice } from "../../services/export/worksheet/similar-questions";
import type { ExtraPracticeOption } from "./useExtraPractice";

export function ExtraPracticeToggle({ option }: { option: ExtraPracticeOption }) {
  const { t } = useTranslation("export");
  const isOnline = useIsOnline();
  return (
    <>
      <Toggle
        label={t("options.similar")}
        description={isOnline ? t("options.similarHint") : t("options.similarOfflineHint")}
        value={option.isEnabled}
        onChange={option.setEnabled}
      />
      {option.result && !option.isLoading && <ExtraPracticeNotice {...option.result} />}
    </>
  );
}

function ExtraPracticeNotice({ questionsByKey, error }: ExtraPractice) {
  const { t } = useTranslation("export");
  const count = questionsByKey.size;
  const title = count > 0 ? t("similar.added", { count }) : t("similar.none");
  if (error) {
    const message = t("similar.notLoaded", { reason: describeError(error).title });
    return <Banner tone="warning" title={title} message={message} />;
  }
  if (count === 0) return <Banner tone="info" title={title} message={t("similar.noneInBank")} />;
  return <Banner tone="success" title={title} />;
}
