import { LANGUAGES } from "@dogear/contract";
import Languages from "lucide-react-native/icons/languages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../components/Chip";
import { updateSettings } from "../../stores/settings";
import { LanguageSheet } from "./LanguageSheet";
import { useTargetLanguage } from "./useTargetLanguage";

/** Shows and changes the language that the next photo is translated into. */
export function TargetLanguageChip() {
  const { t } = useTranslation(["translate", "common"]);
  const targetLang = useTargetLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon={Languages}
        label={t("intoLanguage", { language: t(`common:languages.${targetLang}`) })}
        onPress={() => setIsOpen(true)}
      />
      <LanguageSheet
        isVisible={isOpen}
        title={t("target.title")}
        languages={LANGUAGES}
        value={targetLang}
        onChange={(translationTargetLang) => updateSettings({ translationTargetLang })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
