import { MAX_DOCUMENT_TITLE_LENGTH } from "@dogear/contract";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { ChipGroup } from "../../components/Chip";
import { Field } from "../../components/Field";
import { Column, Row } from "../../components/Stack";
import { Toggle } from "../../components/Toggle";
import { QUESTION_FORMATS } from "../../services/export/questions/question-content";
import type { WorksheetOptions } from "../../services/export/worksheet/worksheet";
import { PAPER_SIZE_NAMES } from "../../services/pdf/layout/paper-sizes";

interface WorksheetOptionsFormProps {
  options: WorksheetOptions;
  onChange: (change: Partial<WorksheetOptions>) => void;
  /** It is printed when the title is left empty. */
  defaultTitle: string;
  hasPhotos: boolean;
  /** Further toggles. */
  children: ReactNode;
}

export function WorksheetOptionsForm({
  options,
  onChange,
  defaultTitle,
  hasPhotos,
  children,
}: WorksheetOptionsFormProps) {
  const { t } = useTranslation("export", { keyPrefix: "options" });
  return (
    <Card>
      <Field
        label={t("title")}
        value={options.title}
        placeholder={defaultTitle}
        maxLength={MAX_DOCUMENT_TITLE_LENGTH}
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={(title) => onChange({ title })}
      />
      <Column gap="sm">
        <Toggle
          label={t("includeAnswers")}
          description={t("includeAnswersHint")}
          value={options.hasAnswers}
          onChange={(hasAnswers) => onChange({ hasAnswers })}
        />
        <Toggle
          label={t("workingSpace")}
          value={options.hasWorkingSpace}
          onChange={(hasWorkingSpace) => onChange({ hasWorkingSpace })}
        />
        <Toggle
          label={t("nameLine")}
          value={options.hasNameLine}
          onChange={(hasNameLine) => onChange({ hasNameLine })}
        />
        {children}
        <ChoiceRow
          label={t("paperSize")}
          options={PAPER_SIZE_NAMES.map((value) => ({ value, label: t(`paperSizes.${value}`) }))}
          value={options.paperSize}
          onChange={(paperSize) => onChange({ paperSize })}
        />
        {hasPhotos && (
          <ChoiceRow
            label={t("questionFormat")}
            options={QUESTION_FORMATS.map((value) => ({
              value,
              label: t(`questionFormats.${value}`),
            }))}
            value={options.questionFormat}
            onChange={(questionFormat) => onChange({ questionFormat })}
          />
        )}
      </Column>
    </Card>
  );
}

function ChoiceRow<Value>(props: ComponentProps<typeof ChipGroup<Value>>) {
  return (
    <Row wrap gap="none" justify="space-between">
      <AppText variant="bodyStrong">{props.label}</AppText>
      <Column style={styles.choices}>
        <ChipGroup {...props} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ choices: { maxWidth: "100%" } });
