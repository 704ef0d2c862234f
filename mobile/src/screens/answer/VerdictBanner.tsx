import type { Match } from "@dogear/contract";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";

export const VERDICT_TONES = { same: "success", differs: "error", unsure: "warning" } as const;

export function VerdictBanner({ verdict, reason }: Pick<Match, "verdict" | "reason">) {
  const { t } = useTranslation("search");
  if (verdict === "same") return <Banner tone={VERDICT_TONES.same} title={t("verdicts.same")} />;
  const message = t(`verdictAdvice.${verdict}`, {
    reason: reason ? t(`verdictReasons.${reason}`) : "",
  });
  return (
    <Banner
      tone={VERDICT_TONES[verdict]}
      icon={TriangleAlert}
      title={t(`verdicts.${verdict}`)}
      message={message}
    />
  );
}
