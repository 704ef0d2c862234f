import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ConfirmationSheet } from "../../components/ConfirmationSheet";
import { EmptyState } from "../../components/EmptyState";
import { ErrorState } from "../../components/ErrorState";
import { useTypesetterPreload } from "../../components/math/useTypesetterPreload";
import { Screen } from "../../components/Screen";
import { ScreenList } from "../../components/ScreenList";
import { Skeleton } from "../../components/Skeleton";
import { showErrorToast } from "../../components/Toast";
import type { ScreenProps } from "../../navigation/types";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { useScope } from "../../offline/react/useSession";
import { clearHistory, listRecentSearches } from "../../services/search/searches";
import { DeletableSearchRow } from "./DeletableSearchRow";

const PAGE_SIZE = 15;

export function HistoryScreen({ navigation }: ScreenProps<"History">) {
  const { t } = useTranslation(["history", "common", "home"]);
  const scope = useScope();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const { data: searches, error } = useLiveQuery(["search"], listRecentSearches, limit);
  useTypesetterPreload(Boolean(searches?.length));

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
      <ScreenList
        data={searches}
        initialRowCount={9}
        keyExtractor={(search) => search.id}
        renderItem={({ item }) => <DeletableSearchRow search={item} />}
        onEndReached={() => searches?.length === limit && setLimit(2 * limit)}
        ListEmptyComponent={renderPlaceholder()}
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
