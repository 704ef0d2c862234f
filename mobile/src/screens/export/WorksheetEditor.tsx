import FileClock from "lucide-react-native/icons/file-clock";
import FileText from "lucide-react-native/icons/file-text";
import Printer from "lucide-react-native/icons/printer";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { ScreenList } from "../../components/ScreenList";
import { SectionHeader } from "../../components/SectionHeader";
import { Column } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import type { ExportQuestion } from "../../services/export/questions/export-question";
import { ExportProgressSheet } from "./ExportProgressSheet";
import { ExtraPracticeToggle } from "./ExtraPracticeToggle";
import { PreviewRow } from "./PreviewRow";
import { useExtraPractice } from "./useExtraPractice";
import { useQuestionList } from "./useQuestionList";
import { useWorksheetExport } from "./useWorksheetExport";
import { useWorksheetOptions } from "./useWorksheetOptions";
import { WorksheetOptionsForm } from "./WorksheetOptionsForm";

interface WorksheetEditorProps {
  initialQuestions: ExportQuestion[];
  /** How many of the chosen questions could not be read. */
  unavailableCount: number;
  defaultTitle: string;
}

export function WorksheetEditor({
  initialQuestions,
  unavailableCount,
  defaultTitle,
}: WorksheetEditorProps) {
  const { t } = useTranslation("export");
  const navigation = useRootNavigation();
  const [options, updateOptions] = useWorksheetOptions(defaultTitle);
  const list = useQuestionList(initialQuestions);
  const extraPractice = useExtraPractice(list);
  const { fileExport, exportWorksheet } = useWorksheetExport();
  const { questions } = list;
  const title = options.title.trim() || defaultTitle;

  const listHeader = (
    <Column gap="lg">
      {unavailableCount > 0 && (
        <Banner tone="warning" title={t("preview.unavailable", { count: unavailableCount })} />
      )}
      <WorksheetOptionsForm
        options={options}
        onChange={updateOptions}
        defaultTitle={defaultTitle}
        hasPhotos={questions.some((question) => question.photoKey)}
      >
        <ExtraPracticeToggle option={extraPractice} />
      </WorksheetOptionsForm>
      <SectionHeader title={t("preview.count", { count: questions.length })} />
    </Column>
  );

  return (
    <Screen
      layout="list"
      title={t("title")}
      headerActions={
        <IconButton
          icon={FileClock}
          label={t("recent.title")}
          onPress={() => navigation.navigate("RecentExports")}
        />
      }
      footer={
        questions.length > 0 && (
          <Button
            icon={Printer}
            label={t("create")}
            disabledReason={extraPractice.isLoading ? t("similar.loading") : undefined}
            onPress={() => exportWorksheet({ ...options, title, questions })}
          />
        )
      }
    >
      <ScreenList
        data={questions}
        initialRowCount={3}
        keyExtractor={(question) => question.key}
        renderItem={({ item, index }) => (
          <PreviewRow question={item} index={index} options={options} list={list} />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <EmptyState
            icon={FileText}
            title={t("empty.title")}
            message={t("empty.message")}
            action={{ label: t("empty.action"), onPress: navigation.goBack }}
          />
        }
      />
      <ExportProgressSheet fileExport={fileExport} />
    </Screen>
  );
}
