import { useCallback, useState } from "react";
import { useBackButton } from "../../components/useBackButton";

/** The multi-select mode of a list. `selectedIds` is in selection order, and null outside the mode. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const stopSelecting = () => setSelectedIds(null);
  useBackButton(selectedIds !== null, stopSelecting);

  const toggleId = useCallback((id: string) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    toggleId,
    selectIds: (ids: string[]) => setSelectedIds(new Set(ids)),
    stopSelecting,
  };
}
