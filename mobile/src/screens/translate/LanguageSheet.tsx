import type { SourceLanguage } from "@dogear/contract";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Sheet, type SheetProps } from "../../components/Sheet";
import { Column, Row } from "../../components/Stack";
import { Touchable } from "../../components/Touchable";
import { createUseStyles, radii, spacing } from "../../theme";

const NATIVE_NAMES: Record<SourceLanguage, string> = {
  auto: "",
  zh: "中文",
  en: "English",
  ja: "日本語",
  th: "ไทย",
  vi: "Tiếng Việt",
  ru: "Русский",
  fr: "Français",
  de: "Deutsch",
};

interface LanguageSheetProps<T extends SourceLanguage> extends Omit<SheetProps, "children"> {
  languages: readonly T[];
  value: T;
  /** The language of the other side, and why it cannot be picked. */
  blocked?: { language: SourceLanguage; reason: string };
  onChange: (language: T) => void;
}

export function LanguageSheet<T extends SourceLanguage>({
  languages,
  value,
  blocked,
  onChange,
  ...sheetProps
}: LanguageSheetProps<T>) {
  const selectLanguage = (language: T) => {
    sheetProps.onClose();
    if (language !== value) onChange(language);
  };
  return (
    <Sheet {...sheetProps}>
      <Column role="radiogroup" aria-label={sheetProps.title} gap="none">
        {languages.map((language) => (
          <LanguageOption
            key={language}
            language={language}
            isSelected={language === value}
            disabledReason={language === blocked?.language ? blocked.reason : undefined}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </Column>
    </Sheet>
  );
}

interface LanguageOptionProps {
  language: SourceLanguage;
  isSelected: boolean;
  disabledReason?: string;
  onPress: () => void;
}

function LanguageOption({ language, isSelected, disabledReason, onPress }: LanguageOptionProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const name = t(`languages.${language}`);
  const detail = disabledReason ?? NATIVE_NAMES[language];
  return (
    <Touchable
      role="radio"

      aria-checked={isSelected}

      disabled={Boolean(disabledReason)}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Row fill wrap align="baseline" style={styles.names}>
        <AppText
          variant={disabledReason ? "body" : "bodyStrong"}
          color={disabledReason ? "muted" : "text"}
        >
          {name}
        </AppText>
        {detail !== name && (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        )}
      </Row>
      {isSelected && <Icon icon={Check} size={20} />}
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 50,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.inset },
  names: { rowGap: 0 },
}));
