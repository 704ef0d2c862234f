import Camera from "lucide-react-native/icons/camera";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Logo } from "../../components/Logo";
import { SCREEN_CONTENT_STYLE, Screen } from "../../components/Screen";
import { Column, Row } from "../../components/Stack";
import { useBackButton } from "../../components/useBackButton";
import { createUseStyles, MIN_TARGET_SIZE, radii, spacing } from "../../theme";

const SLIDES = [
  { name: "search", icon: Camera },
  { name: "mistakes", icon: NotebookPen },
  { name: "scan", icon: ScanLine },
] as const;
const STICKER_SIZE = 176;

export function WelcomeScreen({ onFinish }: { onFinish: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation(["welcome", "common"]);
  const [slideIndex, setSlideIndex] = useState(0);
  const { name, icon } = SLIDES[slideIndex];
  const isLastSlide = slideIndex === SLIDES.length - 1;
  useBackButton(slideIndex > 0, () => setSlideIndex(slideIndex - 1));

  return (
    <Screen
      layout="list"
      footer={
        <Button
          label={isLastSlide ? t("start") : t("next")}
          onPress={isLastSlide ? onFinish : () => setSlideIndex(slideIndex + 1)}
        />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Row testID="welcome">
          <Logo size={MIN_TARGET_SIZE} />
          <Column fill>
            <AppText variant="heading">{t("common:appName")}</AppText>
          </Column>
          <Button variant="text" label={t("skip")} onPress={onFinish} />
        </Row>
        <Column align="center" justify="center" aria-live="polite" style={styles.slide}>
          <View style={styles.sticker}>
            <Icon icon={icon} color="onAction" size={STICKER_SIZE / 2} />
          </View>
          <AppText role="heading" variant="title" align="center">
            {t(`${name}.title`)}
          </AppText>
          <AppText color="secondary" align="center">
            {t(`${name}.message`)}
          </AppText>
        </Column>
        <Row
          accessible
          role="img"
          aria-label={t("progress", { number: slideIndex + 1, total: SLIDES.length })}
          justify="center"
        >
          {SLIDES.map((slide) => (
            <View key={slide.name} style={[styles.dot, slide.name === name && styles.currentDot]} />
          ))}
        </Row>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createUseStyles(({ colors, elevation }) => ({
  content: { ...SCREEN_CONTENT_STYLE, flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
  slide: { flexGrow: 1 },
  sticker: {
    ...elevation.card,
    width: STICKER_SIZE,
    height: STICKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    marginVertical: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.action,
    transform: [{ rotate: "-4deg" }],
  },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.hairline,
  },
  currentDot: { width: spacing.lg, backgroundColor: colors.link },
}));
