import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";

/** The multi-select mode of a list. `selectedIds` is in selection order, and null outside the mode. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const handlesBackButton = useIsFocused() && selectedIds !== null && Platform.OS === "android";

  useEffect(() => {
    if (!handlesBackButton) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setSelectedIds(null);
      return true;
    });
    return () => subscription.remove();
  }, [handlesBackButton]);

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
    stopSelecting: () => setSelectedIds(null),
  };
}
