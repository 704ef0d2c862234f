import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import Printer from "lucide-react-native/icons/printer";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import type { ScreenProps } from "../../../navigation/types";
import { useLiveQuery } from "../../../offline/react/useLiveQuery";
import { getBankDetail } from "../../../services/mistakes/answers";
import { getMistakeEntry, MISTAKE_ENTRY_SOURCES } from "../../../services/mistakes/mistake-entry";
import { RelatedContent } from "../../answer/RelatedContent";
import { EarlierVersions } from "../../sync/EarlierVersions";
import { QuotaBanner } from "../../sync/QuotaBanner";
import { PendingScreen } from "../PendingScreen";
import { useDeleteMistakes } from "../useDeleteMistakes";
import { useSetMastered } from "../useSetMastered";
import { EntryQuestion } from "./EntryQuestion";
import { EntrySolution, NoteCard } from "./EntrySolution";
import { EntryStatus } from "./EntryStatus";
import { EntryTags } from "./EntryTags";

export function MistakeScreen({ route, navigation }: ScreenProps<"Mistake">) {
  const { t } = useTranslation(["mistakes", "common"]);
  const { mistakeId } = route.params;
  const deleteMistakes = useDeleteMistakes();
  const setMastered = useSetMastered();
  const query = useLiveQuery(MISTAKE_ENTRY_SOURCES, getMistakeEntry, mistakeId);
  const entry = query.data;
  if (!entry) return <PendingScreen title={t("entryTitle")} query={query} />;

  const detail = getBankDetail(entry.answer);
  const openEditor = () => navigation.navigate("EditMistake", { mistakeId });
  const openExport = () => navigation.navigate("Export", { kind: "mistakes", ids: [mistakeId] });
  const deleteEntry = () => {
    if (navigation.isFocused()) navigation.goBack();
    deleteMistakes([mistakeId]);
  };

  return (
    <Screen
      title={t("entryTitle")}
      headerActions={
        <>
          <IconButton icon={Pencil} label={t("common:edit")} onPress={openEditor} />
          <IconButton icon={Printer} label={t("common:export")} onPress={openExport} />
          <IconButton icon={Trash} label={t("common:delete")} onPress={deleteEntry} />
        </>
      }
      footer={
        <Button
          variant={entry.mastered ? "outlined" : "primary"}
          icon={entry.mastered ? RotateCcw : Check}
          label={entry.mastered ? t("markUnmastered") : t("markMastered")}
          onPress={() => setMastered(mistakeId, !entry.mastered)}
        />
      }
    >
      <QuotaBanner />
      <EntryStatus entry={entry} />
      <EntryQuestion entry={entry} />
      <EntryTags entry={entry} />
      <NoteCard entry={entry} />
      <EarlierVersions
        type="mistake"
        recordId={mistakeId}
        fieldLabels={t("fields", { returnObjects: true })}
      />
      <EntrySolution entry={entry} />
      {detail && <RelatedContent detail={detail} />}
    </Screen>
  );
}
