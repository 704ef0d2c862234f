import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { MathText } from "../../components/math/MathText";
import { SectionHeader } from "../../components/SectionHeader";
import { Column, Row } from "../../components/Stack";
import { Toggle } from "../../components/Toggle";
import { updateSettings, useSettingsStore } from "../../stores/settings";
import { createUseStyles, radii, spacing } from "../../theme";

interface WorkedStepsProps {
  answer: string;
  steps: string[];
  /** False when the answer belongs to a bank question that may differ from the user's. */
  isConfirmed: boolean;
}

/** The answer and its numbered steps. With "Hint first", the steps open one at a time and the answer comes last. */
export function WorkedSteps({ answer, steps, isConfirmed }: WorkedStepsProps) {
  const { t } = useTranslation("search");
  const isHintFirst = useSettingsStore((settings) => settings.isHintFirst);
  const [revealedCount, setRevealedCount] = useState(0);
  const visibleSteps = isHintFirst ? steps.slice(0, revealedCount) : steps;
  const answerBox = <AnswerBox answer={answer} isConfirmed={isConfirmed} />;
  const revealLabel =
    revealedCount < steps.length
      ? t("showStep", { number: revealedCount + 1, total: steps.length })
      : t("showAnswer");

  return (
    <Column>
      {!isHintFirst && answerBox}
      <SectionHeader title={t("steps")}>
        <Toggle
          label={t("hintFirst")}
          labelVariant="captionStrong"
          value={isHintFirst}
          onChange={(value) => updateSettings({ isHintFirst: value })}
        />
      </SectionHeader>
      {visibleSteps.map((step, index) => (
        <Step key={index} number={index + 1} text={step} />
      ))}
      {isHintFirst &&
        (revealedCount > steps.length ? (
          answerBox
        ) : (
          <Button
            variant="outlined"
            icon={Lightbulb}
            label={revealLabel}
            onPress={() => setRevealedCount(revealedCount + 1)}
          />
        ))}
    </Column>
  );
}

function AnswerBox({ answer, isConfirmed }: Omit<WorkedStepsProps, "steps">) {
  const styles = useStyles();
  const { t } = useTranslation("search");
  const color = isConfirmed ? "onAction" : "text";
  return (
    <Column testID="answer" gap="xs" style={[styles.answer, isConfirmed && styles.confirmedAnswer]}>
      <AppText role="heading" variant="eyebrow" color={color}>
        {isConfirmed ? t("answer") : t("bankAnswer")}
      </AppText>
      <MathText text={answer} variant="bodyStrong" color={color} />
    </Column>
  );
}

function Step({ number, text }: { number: number; text: string }) {
  const styles = useStyles();
  return (
    <Row testID="step" align="baseline">
      <View style={styles.stepNumber}>
        <AppText variant="captionStrong" color="link">
          {number}
        </AppText>
      </View>
      <Column fill>
        <MathText text={text} />
      </Column>
    </Row>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  answer: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  confirmedAnswer: { backgroundColor: colors.action },
  stepNumber: {
    minWidth: 26,
    minHeight: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
}));
