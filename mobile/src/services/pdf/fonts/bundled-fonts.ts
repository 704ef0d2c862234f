import { NotoSansSC_400Regular } from "@expo-google-fonts/noto-sans-sc/400Regular";
import { NotoSansThai_400Regular } from "@expo-google-fonts/noto-sans-thai/400Regular";
import { NotoSans_400Regular } from "@expo-google-fonts/noto-sans/400Regular";
import { NotoSans_700Bold } from "@expo-google-fonts/noto-sans/700Bold";
import type { Font } from "@pdf-lib/fontkit";
import { Asset } from "expo-asset";
import type { FileStore } from "../../../device/storage/storage-services";
import { type FontLoader, type FontName, parseFont } from "./font-loader";

const FONT_ASSETS: Record<FontName, number> = {
  latin: NotoSans_400Regular,
  latinBold: NotoSans_700Bold,
  cjk: NotoSansSC_400Regular,
  thai: NotoSansThai_400Regular,
};

const loadedFonts: Partial<Record<FontName, Font>> = {};

async function readFontAsset(name: FontName, files: FileStore): Promise<Uint8Array> {
  const asset = await Asset.fromModule(FONT_ASSETS[name]).downloadAsync();
  return files.readUri(asset.localUri ?? asset.uri);
}

/** Creates a loader that reads each font from the app's assets on first use. */
export function createBundledFontLoader(files: FileStore): FontLoader {
  return async (name) => {
    loadedFonts[name] ??= parseFont(await readFontAsset(name, files));
    return loadedFonts[name];
  };
}
