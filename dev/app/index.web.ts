import "expo";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitWasm from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { Asset } from "expo-asset";

/** Skia's modules read CanvasKit when the app first uses them, so the app starts after it loads. */
async function loadBrowserApp(): Promise<void> {
  const [{ startBrowserApp }] = await Promise.all([
    import("./browser/start-browser-app"),
    LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri }),
  ]);
  startBrowserApp();
}

void loadBrowserApp();
