import { type Language, LANGUAGES } from "@dogear/contract";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { ChipGroup } from "../../components/Chip";
import { isServerOnlyLanguage } from "../../services/notes/recognition-language";

interface LanguageOptionsProps {
  value: Language;
  onChange: (language: Language) => void;
}

/** The eight languages, and whether the selected one needs the network. */
export function LanguageOptions({ value, onChange }: LanguageOptionsProps) {
  const { t } = useTranslation(["notes", "common"]);
  const options = LANGUAGES.map((code) => ({ value: code, label: t(`common:languages.${code}`) }));
  const language = t(`common:languages.${value}`);
  return (
    <>
      <ChipGroup label={t("language.title")} options={options} value={value} onChange={onChange} />
      <AppText color="secondary">
        {isServerOnlyLanguage(value)
          ? t("language.needsNetwork", { language })
          : t("language.worksOffline", { language })}
      </AppText>
    </>
  );
}
