import LayoutGrid from "lucide-react-native/icons/layout-grid";
import LibraryBig from "lucide-react-native/icons/library-big";
import SearchX from "lucide-react-native/icons/search-x";
import Share2 from "lucide-react-native/icons/share-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState";
import { ErrorState } from "../../components/ErrorState";
import { Screen } from "../../components/Screen";
import { ScreenList } from "../../components/ScreenList";
import { Skeleton } from "../../components/Skeleton";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { useScope } from "../../offline/react/useSession";
import { type LibraryFilter, listDocuments } from "../../services/documents/list-documents";
import { buildPagesPdf } from "../../services/documents/pages-pdf";
import { ExportProgressSheet } from "../export/ExportProgressSheet";
import { useFileExport } from "../export/useFileExport";
import { DocumentMenu } from "./DocumentMenu";
import { DocumentRow } from "./DocumentRow";
import { LibraryHeader } from "./LibraryHeader";
import { ScanKindSheet } from "./ScanKindSheet";

const BATCH_SIZE = 30;
const EMPTY_FILTER: LibraryFilter = { kind: null, searchText: "" };

export function DocumentList() {
  const { t } = useTranslation("library");
  const scope = useScope();
  const navigation = useRootNavigation();
  const fileExport = useFileExport();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [limit, setLimit] = useState(BATCH_SIZE);
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const [menuDocumentId, setMenuDocumentId] = useState<string | null>(null);
  const {
    data: items,
    error,
    isLoading,
  } = useLiveQuery(["document", "page", "recognition"], listDocuments, filter, limit);
  const menuItem = items?.find(({ document }) => document.id === menuDocumentId);
  const isFiltered = filter.kind !== null || filter.searchText !== "";
  const startScan = () => setIsChoosingKind(true);

  const listMenuActions = (documentId: string) => [
    {
      icon: LayoutGrid,
      title: t("allPages"),
      onPress: () => navigation.navigate("Document", { documentId }),
    },
    {
      icon: Share2,
      title: t("sharePdf"),
      onPress: () =>
        fileExport.startExport((context) => buildPagesPdf(scope, { documentId }, context)),
    },
  ];

  const renderPlaceholder = () => {
    if (error) return <ErrorState error={error} />;
    if (!items) return <Skeleton />;
    const state = isFiltered ? "noResults" : "empty";
    const runAction = isFiltered ? () => setFilter(EMPTY_FILTER) : startScan;
    return (
      <EmptyState
        icon={isFiltered ? SearchX : LibraryBig}
        title={t(`${state}.title`)}
        message={t(`${state}.message`)}
        action={{ label: t(`${state}.action`), variant: "outlined", onPress: runAction }}
      />
    );
  };

  return (
    <Screen layout="list">
      <ScreenList
        data={items}
        initialRowCount={5}
        keyExtractor={({ document }) => document.id}
        renderItem={({ item }) => (
          <DocumentRow item={item} searchText={filter.searchText} onOpenMenu={setMenuDocumentId} />
        )}
        onEndReached={() => items?.length === limit && setLimit(limit + BATCH_SIZE)}
        ListHeaderComponent={
          <LibraryHeader
            filter={filter}
            hasFilterControls={isFiltered || isLoading || items?.length !== 0}
            onFilterChange={setFilter}
            onScan={startScan}
          />
        }
        ListEmptyComponent={renderPlaceholder()}
      />
      <ScanKindSheet isVisible={isChoosingKind} onClose={() => setIsChoosingKind(false)} />
      {menuItem && (
        <DocumentMenu
          document={menuItem.document}
          actions={menuItem.pageCount > 0 ? listMenuActions(menuItem.document.id) : []}
          onClose={() => setMenuDocumentId(null)}
        />
      )}
      <ExportProgressSheet fileExport={fileExport} />
    </Screen>
  );
}
