import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { Column } from "../../components/Stack";
import { THEME_PREFERENCES, updateSettings, useSettingsStore } from "../../stores/settings";
import { ChoiceField } from "./ChoiceField";

/** Each name is in its own language, so that it is readable whichever one is active. */
const LANGUAGE_OPTIONS = [
  { value: "en", label: "English" },
  { value: "zh", label: "简体中文" },
] as const;

export function DisplaySettings() {
  const { t } = useTranslation("account");
  const settings = useSettingsStore();
  return (
    <Card variant="flat">
      <Column gap="sm">
        <ChoiceField
          label={t("theme.title")}
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
          value={settings.themePreference}
          onChange={(themePreference) => updateSettings({ themePreference })}
        />
        <ChoiceField
          label={t("language")}
          options={LANGUAGE_OPTIONS}
          value={settings.language}
          onChange={(language) => updateSettings({ language })}
        />
      </Column>
    </Card>
  );
}
