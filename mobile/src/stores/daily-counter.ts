import { DAILY_PHOTO_SEARCH_LIMIT, type SearchAllowance } from "@dogear/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import moment from "moment";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** The server's latest count for each scope id. The server enforces the limit; this is for display. */
type DailyCounters = Partial<Record<string, SearchAllowance & { date: string }>>;

const useDailyCounterStore = create<DailyCounters>()(
  persist(() => ({}), { name: "daily-counter", storage: createJSONStorage(() => AsyncStorage) }),
);

function getLocalDate(): string {
  return moment().format("YYYY-MM-DD");
}

export function recordAllowance(scopeId: string, { remainingToday }: SearchAllowance): void {
  useDailyCounterStore.setState({ [scopeId]: { remainingToday, date: getLocalDate() } });
}

export function useStoredRemainingCount(scopeId: string): number {
  const counter = useDailyCounterStore((counters) => counters[scopeId]);
  const remainingCount = counter?.date === getLocalDate() ? counter.remainingToday : null;
  return remainingCount ?? DAILY_PHOTO_SEARCH_LIMIT;
}
