import { useQuery } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { type PropsWithChildren, useEffect } from "react";
import { ErrorState } from "../../components/ErrorState";
import { Screen } from "../../components/Screen";
import { OfflineProvider } from "../../offline/react/OfflineProvider";
import { useAppServices } from "../../services/app-services";
import { initializeApp } from "../../services/initialize-app";

/** Keeps the splash screen up until the local data is open, then provides it to `children`. */
export function StartupGate({ children }: PropsWithChildren) {
  const services = useAppServices();
  const {
    data: client,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ["startup"],
    queryFn: () => initializeApp(services),
    staleTime: "static",
  });

  useEffect(() => {
    if (!isPending) SplashScreen.hide();
    if (error) console.error(error);
  }, [isPending, error]);

  if (client) return <OfflineProvider client={client}>{children}</OfflineProvider>;
  return <Screen>{error && <ErrorState error={error} onRetry={() => void refetch()} />}</Screen>;
}
