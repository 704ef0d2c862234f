import "expo";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitWasm from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { Asset } from "expo-asset";

/** Skia's modules read CanvasKit when they are evaluated, so the app is imported after it loads. */
async function loadBrowserApp(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
  const { startBrowserApp } = await import("./browser/start-browser-app");
  startBrowserApp();
}

void loadBrowserApp();
