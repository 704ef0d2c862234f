import { FlashList } from "@shopify/flash-list";
import Clock from "lucide-react-native/icons/clock";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ConfirmationSheet } from "../../components/ConfirmationSheet";
import { EmptyState } from "../../components/EmptyState";
import { ErrorState } from "../../components/ErrorState";
import { IconButton } from "../../components/IconButton";
import { LIST_CONTENT_STYLE, Screen } from "../../components/Screen";
import { Skeleton } from "../../components/Skeleton";
import { showErrorToast, showToast } from "../../components/Toast";
import type { ScreenProps } from "../../navigation/types";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { useScope } from "../../offline/react/useSession";
import { clearHistory, deleteSearch, listRecentSearches } from "../../services/search/searches";
import { SearchRow } from "./SearchRow";

const PAGE_SIZE = 30;

export function HistoryScreen({ navigation }: ScreenProps<"History">) {
  const { t } = useTranslation(["history", "common", "home"]);
  const scope = useScope();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const { data: searches, error } = useLiveQuery(["search"], listRecentSearches, limit);

  const deleteWithUndo = async (searchId: string) => {
    const deletedRecords = await deleteSearch(scope, searchId);
    const restoreSearch = () =>
      void scope.records.restoreRecords(deletedRecords).catch(showErrorToast);
    showToast({
      message: t("deleted"),
      action: { label: t("common:undo"), onPress: restoreSearch },
    });
  };

  const confirmClear = () => {
    setIsConfirmingClear(false);
    clearHistory(scope).catch(showErrorToast);
  };

  const renderPlaceholder = () => {
    if (error) return <ErrorState error={error} />;
    if (!searches) return <Skeleton />;
    const action = { label: t("home:snap"), onPress: () => navigation.navigate("CaptureQuestion") };
    return (
      <EmptyState
        icon={Clock}
        title={t("empty.title")}
        message={t("empty.message")}
        action={action}
      />
    );
  };

  return (
    <Screen
      layout="list"
      title={t("title")}
      headerActions={
        searches?.length ? (
          <Button
            variant="text"
            shape="pill"
            label={t("clearAll")}
            onPress={() => setIsConfirmingClear(true)}
          />
        ) : null
      }
    >
      <FlashList
        data={searches}
        keyExtractor={(search) => search.id}
        renderItem={({ item }) => (
          <SearchRow
            search={item}
            trailing={
              <IconButton
                icon={Trash}
                color="muted"
                label={t("deleteOne")}
                onPress={() => void deleteWithUndo(item.id).catch(showErrorToast)}
              />
            }
          />
        )}
        onEndReached={() => searches?.length === limit && setLimit(limit + PAGE_SIZE)}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={renderPlaceholder()}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
      <ConfirmationSheet
        isVisible={isConfirmingClear}
        isDestructive
        title={t("clear.title")}
        message={t("clear.message")}
        confirmLabel={t("clear.confirm")}
        onConfirm={confirmClear}
        onClose={() => setIsConfirmingClear(false)}
      />
    </Screen>
  );
}
