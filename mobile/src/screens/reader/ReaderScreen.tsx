import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { showErrorToast } from "../../components/Toast";
import type { ScreenProps } from "../../navigation/types";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { useScope } from "../../offline/react/useSession";
import type { DocumentContent } from "../../services/documents/read-document";
import {
  readReadingPosition,
  saveReadingPosition,
} from "../../services/documents/reading-position";
import { DocumentLoader } from "../document/DocumentLoader";
import { NoPagesState } from "../document/NoPagesState";
import { RecordFallbackScreen } from "../document/RecordFallbackScreen";
import { PagePager } from "./PagePager";
import { PageSlider } from "./PageSlider";
import { useCurrentPage } from "./useCurrentPage";

export function ReaderScreen({ route }: ScreenProps<"Reader">) {
  const { documentId, pageId } = route.params;
  // Without sources the query runs once, so another phone's position never turns the page.
  const { data: storedPageId = null, isLoading } = useLiveQuery(
    [],
    readReadingPosition,
    documentId,
  );
  return (
    <DocumentLoader documentId={documentId}>
      {(content) =>
        isLoading ? (
          <RecordFallbackScreen isLoading />
        ) : (
          <Reader {...content} initialPageId={pageId ?? storedPageId} />
        )
      }
    </DocumentLoader>
  );
}

function Reader({
  document,
  pages,
  initialPageId,
}: DocumentContent & { initialPageId: string | null }) {
  const { t } = useTranslation("library");
  const scope = useScope();
  const navigation = useRootNavigation();
  const { id: documentId, title } = document;
  const cursor = useCurrentPage(pages, initialPageId, (pageId) =>
    saveReadingPosition(scope, documentId, pageId).catch(showErrorToast),
  );

  if (pages.length === 0) {
    return (
      <Screen title={title}>
        <NoPagesState document={document} />
      </Screen>
    );
  }
  const headerActions = (
    <>
      <IconButton
        icon={Pencil}
        label={t("reader.editPage")}
        onPress={() =>
          navigation.navigate("PageEditor", { documentId, pageId: pages[cursor.index].id })
        }
      />
      <IconButton
        icon={LayoutGrid}
        label={t("allPages")}
        onPress={() => navigation.popTo("Document", { documentId })}
      />
    </>
  );
  return (
    <Screen
      layout="full"
      title={title}
      headerActions={headerActions}
      footer={<PageSlider cursor={cursor} />}
    >
      <PagePager cursor={cursor} />
    </Screen>
  );
}
