import { type Language, LANGUAGES, SOURCE_LANGUAGES, type SourceLanguage } from "@dogear/contract";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Stack";
import { Touchable } from "../../components/Touchable";
import { swapLanguages } from "../../services/translate/translation-request";
import { updateSettings } from "../../stores/settings";
import { createUseStyles, radii, spacing } from "../../theme";
import { LanguageSheet } from "./LanguageSheet";
import type { TranslateForm } from "./useTranslateForm";

export type LanguageSide = "source" | "target";

interface LanguageBarProps {
  form: TranslateForm;
  /** The side whose picker is open. */
  openSide: LanguageSide | null;
  onOpenSideChange: (side: LanguageSide | null) => void;
}

/** Returns the request's source language, or what the server found for `auto`. */
function resolveSourceLanguage({ request, submitted, job }: TranslateForm): SourceLanguage {
  if (request.sourceLang !== "auto") return request.sourceLang;
  if (job?.errorCode === "SAME_LANGUAGE") return request.targetLang;
  return submitted?.detectedLang ?? "auto";
}

export function LanguageBar({ form, openSide, onOpenSideChange }: LanguageBarProps) {
  const styles = useStyles();
  const { t } = useTranslation("translate");
  const { request, submitted, changeLanguages } = form;
  const resolvedLang = resolveSourceLanguage(form);
  const closeSheet = () => onOpenSideChange(null);
  const changeTarget = (targetLang: Language) => {
    updateSettings({ translationTargetLang: targetLang });
    changeLanguages({ targetLang });
  };

  return (
    <Row gap="none" style={styles.bar}>
      <LanguageButton
        label={resolvedLang === request.sourceLang ? t("source.label") : t("source.detected")}
        language={resolvedLang}
        onPress={() => onOpenSideChange("source")}
      />
      <IconButton
        variant="outlined"
        icon={ArrowLeftRight}
        label={t("swap")}
        onPress={() => changeLanguages(swapLanguages(request, submitted))}
      />
      <LanguageButton
        label={t("target.label")}
        language={request.targetLang}
        onPress={() => onOpenSideChange("target")}
      />
      <LanguageSheet
        isVisible={openSide === "source"}
        title={t("source.title")}
        languages={SOURCE_LANGUAGES}
        value={request.sourceLang}
        blocked={{ language: request.targetLang, reason: t("source.blocked") }}
        onChange={(sourceLang) => changeLanguages({ sourceLang })}
        onClose={closeSheet}
      />
      <LanguageSheet
        isVisible={openSide === "target"}
        title={t("target.title")}
        languages={LANGUAGES}
        value={request.targetLang}
        blocked={{ language: resolvedLang, reason: t("target.blocked") }}
        onChange={changeTarget}
        onClose={closeSheet}
      />
    </Row>
  );
}

interface LanguageButtonProps {
  label: string;
  language: SourceLanguage;
  onPress: () => void;
}

function LanguageButton({ label, language, onPress }: LanguageButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const name = t(`languages.${language}`);
  return (
    <Touchable aria-label={`${label} ${name}`} onPress={onPress} style={styles.button}>
      <Row gap="xs">
        <AppText variant="eyebrow" color="secondary">
          {label}
        </AppText>
        <Icon icon={ChevronDown} size={14} />
      </Row>
      <AppText variant="bodyStrong" align="center">
        {name}
      </AppText>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  bar: { borderRadius: radii.card, backgroundColor: colors.inset },
  button: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 64,
    padding: spacing.xs,
  },
}));
