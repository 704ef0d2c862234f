import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { useState } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { WorksheetOptions } from "../../services/export/worksheet/worksheet";

const LETTER_PAPER_REGIONS = ["US", "CA", "MX", "PH"];

type PageOptions = Pick<WorksheetOptions, "paperSize" | "hasNameLine" | "hasWorkingSpace">;

const usePageOptionsStore = create<PageOptions>()(
  persist(
    (): PageOptions => ({
      paperSize: LETTER_PAPER_REGIONS.includes(getLocales()[0].regionCode ?? "") ? "letter" : "a4",
      hasNameLine: true,
      hasWorkingSpace: true,
    }),
    { name: "worksheet-options", storage: createJSONStorage(() => AsyncStorage) },
  ),
);

/** Page options are remembered. Answers start off each time, so none is handed out by accident. */
export function useWorksheetOptions(defaultTitle: string) {
  const pageOptions = usePageOptionsStore();
  const [changes, setChanges] = useState<Partial<WorksheetOptions>>({});
  const options: WorksheetOptions = {
    title: defaultTitle,
    hasAnswers: false,
    questionFormat: "auto",
    ...pageOptions,
    ...changes,
  };

  const updateOptions = (change: Partial<WorksheetOptions>) => {
    const { paperSize, hasNameLine, hasWorkingSpace } = { ...options, ...change };
    usePageOptionsStore.setState({ paperSize, hasNameLine, hasWorkingSpace });
    setChanges((previousChanges) => ({ ...previousChanges, ...change }));
  };

  return [options, updateOptions] as const;
}
