import Camera from "lucide-react-native/icons/camera";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { InlineError } from "../../components/ErrorState";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { Column } from "../../components/Stack";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import type { ScreenProps } from "../../navigation/types";
import { LanguageBar, type LanguageSide } from "./LanguageBar";
import { RecentTranslations } from "./RecentTranslations";
import { SourceField } from "./SourceField";
import { TranslateButton } from "./TranslateButton";
import { TranslationCard } from "./TranslationCard";
import { TranslationProgress } from "./TranslationProgress";
import { useTranslateForm } from "./useTranslateForm";

export function TranslateScreen({ route, navigation }: ScreenProps<"Translate">) {
  const { t } = useTranslation("translate");
  const form = useTranslateForm(route.params);
  const [openSide, setOpenSide] = useState<LanguageSide | null>(null);
  const { submitted, job } = form;
  const openCamera = () => navigation.replace("Scan", { mode: "translate" });

  return (
    <Screen
      title={t("title")}
      headerActions={<IconButton icon={Camera} label={t("openCamera")} onPress={openCamera} />}
      footer={<TranslateButton form={form} />}
    >
      <Column>
        <LanguageBar form={form} openSide={openSide} onOpenSideChange={setOpenSide} />
        <SourceField form={form} />
        {form.saveError && <InlineError error={form.saveError} />}
        {submitted?.resultText ? <TranslationCard translation={submitted} /> : null}
        {submitted && !submitted.resultText && job && (
          <TranslationProgress
            translation={submitted}
            job={job}
            onPickTarget={() => setOpenSide("target")}
            onRetake={openCamera}
          />
        )}
      </Column>
      <RecentTranslations openId={form.translation?.id} />
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedText} />
    </Screen>
  );
}
