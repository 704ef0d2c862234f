import { Screen } from "../../../components/Screen";
import { ScreenList } from "../../../components/ScreenList";
import { showErrorToast } from "../../../components/Toast";
import { useRootNavigation } from "../../../navigation/useRootNavigation";
import { useScope } from "../../../offline/react/useSession";
import { EMPTY_FILTER, listMistakeIds } from "../../../services/mistakes/list-mistakes";
import { SelectionBar } from "../../lists/SelectionBar";
import { useSelection } from "../../lists/useSelection";
import { useDeleteMistakes } from "../useDeleteMistakes";
import { BookHeader } from "./BookHeader";
import { BookPlaceholder } from "./BookPlaceholder";
import { MistakeRow } from "./MistakeRow";
import { SubjectHeading } from "./SubjectHeading";
import { type BookItem, useMistakeBook } from "./useMistakeBook";

export function MistakeBook() {
  const scope = useScope();
  const navigation = useRootNavigation();
  const deleteMistakes = useDeleteMistakes();
  const { items, subjects, error, filter, updateFilter, loadMoreEntries } = useMistakeBook();
  const { selectedIds, toggleId, selectIds, stopSelecting } = useSelection();

  const renderItem = ({ item }: { item: BookItem }) =>
    item.kind === "heading" ? (
      <SubjectHeading subject={item.key} count={item.count} />
    ) : (
      <MistakeRow entry={item.entry} isSelected={selectedIds?.has(item.key)} onToggle={toggleId} />
    );

  const selectionBar = selectedIds && (
    <SelectionBar
      selectedCount={selectedIds.size}
      onSelectAll={() => void listMistakeIds(scope, filter).then(selectIds, showErrorToast)}
      onExport={() => navigation.navigate("Export", { kind: "mistakes", ids: [...selectedIds] })}
      onDelete={() => {
        deleteMistakes([...selectedIds]);
        stopSelecting();
      }}
      onClose={stopSelecting}
    />
  );

  return (
    <Screen layout="list" footer={selectionBar}>
      <ScreenList
        data={items}
        initialRowCount={5}
        extraData={selectedIds}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={renderItem}
        onEndReached={loadMoreEntries}
        ListHeaderComponent={
          <BookHeader
            subjects={subjects ?? []}
            filter={filter}
            onFilterChange={updateFilter}
            onStartSelecting={selectedIds ? undefined : () => selectIds([])}
          />
        }
        ListEmptyComponent={
          <BookPlaceholder
            subjects={subjects}
            error={error}
            onClearFilter={() => updateFilter(EMPTY_FILTER)}
          />
        }
      />
    </Screen>
  );
}
