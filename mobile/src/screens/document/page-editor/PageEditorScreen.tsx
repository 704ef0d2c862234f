import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Screen } from "../../../components/Screen";
import { Column } from "../../../components/Stack";
import { showErrorToast } from "../../../components/Toast";
import type { ScreenProps } from "../../../navigation/types";
import { useRootNavigation } from "../../../navigation/useRootNavigation";
import { useScope } from "../../../offline/react/useSession";
import type { PageRecord } from "../../../services/documents/read-document";
import { spacing } from "../../../theme";
import { PagePager } from "../../reader/PagePager";
import { PageStepButton } from "../../reader/PageStepButton";
import { useCurrentPage } from "../../reader/useCurrentPage";
import { deleteWithUndo } from "../delete-with-undo";
import { DocumentLoader } from "../DocumentLoader";
import { RecordFallbackScreen } from "../RecordFallbackScreen";
import { PageNotice } from "./PageNotice";
import { PageTools } from "./PageTools";

export function PageEditorScreen({ route }: ScreenProps<"PageEditor">) {
  const { documentId, pageId } = route.params;
  return (
    <DocumentLoader documentId={documentId}>
      {({ pages }) => <PageEditor pages={pages} initialPageId={pageId} />}
    </DocumentLoader>
  );
}

function PageEditor({ pages, initialPageId }: { pages: PageRecord[]; initialPageId: string }) {
  const { t } = useTranslation("library");
  const scope = useScope();
  const navigation = useRootNavigation();
  const cursor = useCurrentPage(pages, initialPageId);
  if (pages.length === 0) return <RecordFallbackScreen isLoading={false} />;

  const page = pages[cursor.index];
  const deletePage = () => {
    if (pages.length === 1) navigation.goBack();
    deleteWithUndo(scope, "page", [page.id]).catch(showErrorToast);
  };
  return (
    <Screen
      layout="full"
      title={t("page.position", { number: cursor.index + 1, total: pages.length })}
      headerActions={
        <>
          <PageStepButton cursor={cursor} step={-1} />
          <PageStepButton cursor={cursor} step={1} />
        </>
      }
      footer={<PageTools page={page} onDelete={deletePage} />}
    >
      <Column style={styles.notice}>
        <PageNotice page={page} />
      </Column>
      <PagePager cursor={cursor} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
