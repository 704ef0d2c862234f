import FileClock from "lucide-react-native/icons/file-clock";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState";
import { ErrorState } from "../../components/ErrorState";
import { Screen } from "../../components/Screen";
import { ScreenList } from "../../components/ScreenList";
import { Skeleton } from "../../components/Skeleton";
import { showErrorToast } from "../../components/Toast";
import type { ScreenProps } from "../../navigation/types";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { useScope } from "../../offline/react/useSession";
import { listRecentExports, readExportFile } from "../../services/export/recent-exports";
import { spacing } from "../../theme";
import { showUndoToast } from "../lists/show-undo-toast";
import { QuotaBanner } from "../sync/QuotaBanner";
import { ExportProgressSheet } from "./ExportProgressSheet";
import { RecentExportRow } from "./RecentExportRow";
import { useFileExport } from "./useFileExport";

export function RecentExportsScreen({ navigation }: ScreenProps<"RecentExports">) {
  const { t } = useTranslation("export");
  const scope = useScope();
  const fileExport = useFileExport();
  const { data: records, error } = useLiveQuery(["export"], listRecentExports);

  const deleteExport = async (id: string) =>
    showUndoToast(scope, await scope.records.deleteRecords("export", [id]), t("recent.deleted"));

  const renderPlaceholder = () => {
    if (error) return <ErrorState error={error} />;
    if (!records) return <Skeleton />;
    const openFavorites = () => navigation.popTo("Tabs", { screen: "Favorites" });
    return (
      <EmptyState
        icon={FileClock}
        title={t("recent.emptyTitle")}
        message={t("recent.emptyMessage")}
        action={{ label: t("recent.emptyAction"), onPress: openFavorites }}
      />
    );
  };

  return (
    <Screen layout="list" title={t("recent.title")}>
      <ScreenList
        data={records}
        initialRowCount={8}
        keyExtractor={(record) => record.id}
        renderItem={({ item }) => (
          <RecentExportRow
            record={item}
            onShare={() => fileExport.startExport(() => readExportFile(scope, item))}
            onDelete={() => void deleteExport(item.id).catch(showErrorToast)}
          />
        )}
        ListHeaderComponent={<QuotaBanner />}
        ListHeaderComponentStyle={{ marginBottom: spacing.sm }}
        ListEmptyComponent={renderPlaceholder()}
      />
      <ExportProgressSheet fileExport={fileExport} />
    </Screen>
  );
}
