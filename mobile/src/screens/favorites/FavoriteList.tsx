import type { Subject } from "@dogear/contract";
import Clock from "lucide-react-native/icons/clock";
import Printer from "lucide-react-native/icons/printer";
import Star from "lucide-react-native/icons/star";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EmptyState } from "../../components/EmptyState";
import { ErrorState } from "../../components/ErrorState";
import { ListRow } from "../../components/ListRow";
import { Screen } from "../../components/Screen";
import { ScreenList } from "../../components/ScreenList";
import { Skeleton } from "../../components/Skeleton";
import { Column } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { FAVORITE_ENTRY_SOURCES, loadFavoritePage } from "../../services/favorites/list-favorites";
import { spacing } from "../../theme";
import { SubjectFilter } from "../lists/SubjectFilter";
import { ListTitle } from "../lists/ListTitle";
import { SelectionBar } from "../lists/SelectionBar";
import { useSelection } from "../lists/useSelection";
import { FavoriteRow } from "./FavoriteRow";

const PAGE_SIZE = 20;

function useFavoritePage() {
  const [subject, setSubject] = useState<Subject | null>(null);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data, error } = useLiveQuery(FAVORITE_ENTRY_SOURCES, loadFavoritePage, subject, limit);
  const { entries, ids = [], subjects = [] } = data ?? {};
  // The chip of a subject disappears with its last favorite.
  if (subject && !subjects.includes(subject)) setSubject(null);
  const loadMoreEntries = () => entries?.length === limit && setLimit(2 * limit);
  return { entries, ids, subjects, error, subject, setSubject, loadMoreEntries };
}

export function FavoriteList() {
  const { t } = useTranslation(["favorites", "common"]);
  const navigation = useRootNavigation();
  const { entries, ids, subjects, error, subject, setSubject, loadMoreEntries } = useFavoritePage();
  const { selectedIds, toggleId, selectIds, stopSelecting } = useSelection();
  const openExport = (exportedIds: Iterable<string>) =>
    navigation.navigate("Export", { kind: "favorites", ids: [...exportedIds] });

  const hasActions = ids.length > 0 && !selectedIds;
  const exportAction = { icon: Printer, label: t("common:export"), onPress: () => openExport(ids) };
  const header = (
    <Column gap="none" style={styles.header}>
      <ListTitle
        title={t("common:tabs.Favorites")}
        action={hasActions ? exportAction : undefined}
        onStartSelecting={hasActions ? () => selectIds([]) : undefined}
      />
      <Column gap="sm">
        <ListRow
          icon={Clock}
          title={t("recentExports")}
          onPress={() => navigation.navigate("RecentExports")}
        />
        {subjects.length > 0 && (
          <SubjectFilter subjects={subjects} value={subject} onChange={setSubject} />
        )}
      </Column>
    </Column>
  );
  const selectionBar = selectedIds && (
    <SelectionBar
      selectedCount={selectedIds.size}
      onSelectAll={() => selectIds(ids)}
      onExport={() => openExport(selectedIds)}
      onClose={stopSelecting}
    />
  );

  return (
    <Screen layout="list" footer={selectionBar}>
      <ScreenList
        data={entries}
        initialRowCount={5}
        extraData={selectedIds}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <FavoriteRow entry={item} isSelected={selectedIds?.has(item.id)} onToggle={toggleId} />
        )}
        onEndReached={loadMoreEntries}
        ListHeaderComponent={header}
        ListEmptyComponent={<FavoritesPlaceholder isLoading={!entries} error={error} />}
      />
    </Screen>
  );
}

function FavoritesPlaceholder({ isLoading, error }: { isLoading: boolean; error: unknown }) {
  const { t } = useTranslation(["favorites", "home"]);
  const navigation = useRootNavigation();
  if (error) return <ErrorState error={error} />;
  if (isLoading) return <Skeleton />;
  const action = { label: t("home:snap"), onPress: () => navigation.navigate("CaptureQuestion") };
  return (
    <EmptyState icon={Star} title={t("empty.title")} message={t("empty.message")} action={action} />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.sm } });
