import type { OfflineClient } from "../offline/offline-client";
import { startOfflineClient } from "../offline/start-offline-client";
import { restoreSettings, useSettingsStore } from "../stores/settings";
import { loadInterfaceFonts } from "../theme/fonts";
import type { AppServices } from "./app-services";
import { listJobHandlers } from "./job-handlers";

/** Loads what the first screen needs, without the network. */
export async function initializeApp(services: AppServices): Promise<OfflineClient> {
  await restoreSettings();
  // Without its fonts the app is still usable, in the system font.
  const fontsLoaded = loadInterfaceFonts().catch(console.error);
  const client = await startOfflineClient({
    storage: services.storage,
    apiUrl: services.apiUrl,
    jobHandlers: listJobHandlers(services),
    getLanguage: () => useSettingsStore.getState().language,
  });
  await fontsLoaded;
  return client;
}
