import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { MathText } from "../../../components/math/MathText";
import { SectionHeader } from "../../../components/SectionHeader";
import { Column } from "../../../components/Stack";
import { useRootNavigation } from "../../../navigation/useRootNavigation";
import { getConfirmedStem } from "../../../services/mistakes/answers";
import {
  createDisplayText,
  getCoveredPhotoKey,
  type MistakeEntry,
} from "../../../services/mistakes/mistake-entry";
import { AnswerCard } from "../../answer/AnswerCard";

const EMPTY_FIELD_ACTIONS = {
  myNote: { icon: NotebookPen, labelKey: "addNote" },
  mySolution: { icon: Pencil, labelKey: "writeSolution" },
} as const;

interface EntryProps {
  entry: MistakeEntry;
}

/** A typed text that opens in the editor, or the button to write it. */
function TypedTextCard({ entry, field }: EntryProps & { field: keyof typeof EMPTY_FIELD_ACTIONS }) {
  const { t } = useTranslation(["mistakes", "common"]);
  const navigation = useRootNavigation();
  const { icon, labelKey } = EMPTY_FIELD_ACTIONS[field];
  const openEditor = () =>
    navigation.navigate("EditMistake", { mistakeId: entry.id, focusedField: field });

  if (!entry[field].trim())
    return (
      <Button
        variant="outlined"
        shape="pill"
        icon={icon}
        label={t(labelKey)}
        onPress={openEditor}
      />
    );
  return (
    <Card variant="flat" accessibilityHint={t("common:edit")} onPress={openEditor}>
      <Column gap="sm">
        <AppText variant="eyebrow" color="muted">
          {t(`fields.${field}`)}
        </AppText>
        <MathText {...createDisplayText(entry[field])} />
      </Column>
    </Card>
  );
}

export function NoteCard({ entry }: EntryProps) {
  return <TypedTextCard entry={entry} field="myNote" />;
}

/** Only an answer to the student's own question is headed as correct. */
export function EntrySolution({ entry }: EntryProps) {
  const { t } = useTranslation("mistakes");
  const { answer, mySolution } = entry;
  const isConfirmed = getConfirmedStem(answer) !== null;
  return (
    <Column>
      {!answer && !mySolution && <SectionHeader title={t("noSolution")} />}
      {(!isConfirmed || mySolution !== "") && <TypedTextCard entry={entry} field="mySolution" />}
      {answer && (
        <Column gap="sm">
          <SectionHeader title={isConfirmed ? t("correctSolution") : t("referenceSolution")} />
          <AnswerCard answer={answer} photoKey={getCoveredPhotoKey(entry)} />
        </Column>
      )}
    </Column>
  );
}
