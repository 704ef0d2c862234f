import { useTranslation } from "react-i18next";
import { ErrorState } from "../../components/ErrorState";
import { Screen } from "../../components/Screen";
import { Skeleton } from "../../components/Skeleton";
import type { ScreenProps } from "../../navigation/types";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { listExportQuestions } from "../../services/export/export-source";
import { WorksheetEditor } from "./WorksheetEditor";

const SKELETON_HEIGHTS = [360, 96, 96];

export function ExportScreen({ route: { params: source } }: ScreenProps<"Export">) {
  const { t } = useTranslation("export");
  // The questions are read once, so that a sync does not undo the user's arrangement.
  const { data: questions, error, isLoading } = useLiveQuery([], listExportQuestions, source);

  if (!questions || isLoading) {
    return (
      <Screen title={t("title")}>
        {error ? <ErrorState error={error} /> : <Skeleton heights={SKELETON_HEIGHTS} />}
      </Screen>
    );
  }
  return (
    <WorksheetEditor
      initialQuestions={questions}
      unavailableCount={source.kind === "item" ? 0 : source.ids.length - questions.length}
      defaultTitle={t(`defaultTitles.${source.kind === "mistakes" ? "mistakes" : "worksheet"}`)}
    />
  );
}
