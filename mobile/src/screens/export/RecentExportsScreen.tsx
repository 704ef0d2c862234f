import { FlashList } from "@shopify/flash-list";
import FileClock from "lucide-react-native/icons/file-clock";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState";
import { ErrorState } from "../../components/ErrorState";
import { LIST_CONTENT_STYLE, Screen } from "../../components/Screen";
import { Skeleton } from "../../components/Skeleton";
import { showErrorToast } from "../../components/Toast";
import type { ScreenProps } from "../../navigation/types";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { useScope } from "../../offline/react/useSession";
import { listRecentExports, readExportFile } from "../../services/export/recent-exports";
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
      <FlashList
        data={records}
        keyExtractor={(record) => record.id}
        renderItem={({ item }) => (
          <RecentExportRow
            record={item}
            onShare={() => fileExport.startExport(() => readExportFile(scope, item))}
            onDelete={() => void deleteExport(item.id).catch(showErrorToast)}
          />
        )}
        ListHeaderComponent={<QuotaBanner />}
        ListEmptyComponent={renderPlaceholder()}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
      <ExportProgressSheet fileExport={fileExport} />
    </Screen>
  );
}
