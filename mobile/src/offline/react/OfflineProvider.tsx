import { createContext, type PropsWithChildren } from "react";
import type { OfflineClient } from "../offline-client";

export const OfflineContext = createContext<OfflineClient | null>(null);

export function OfflineProvider({
  client,
  children,
}: PropsWithChildren<{ client: OfflineClient }>) {
  return <OfflineContext value={client}>{children}</OfflineContext>;
}
