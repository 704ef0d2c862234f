import type { SkiaModule } from "@dogear/mobile/src/services/scanner/imaging/skia-workspace";
import * as headlessSkia from "@shopify/react-native-skia/lib/commonjs/headless";
import initializeCanvasKit from "canvaskit-wasm/bin/full/canvaskit";

/** Loads React Native Skia's headless entry point on CanvasKit. */
export async function loadSkia(): Promise<SkiaModule> {
  globalThis.CanvasKit ??= await initializeCanvasKit();
  return { ...headlessSkia, ...headlessSkia.getSkiaExports() };
}
