import { NotoSansSC_400Regular } from "@expo-google-fonts/noto-sans-sc/400Regular";
import { NotoSansThai_400Regular } from "@expo-google-fonts/noto-sans-thai/400Regular";
import { NotoSans_400Regular } from "@expo-google-fonts/noto-sans/400Regular";
import { NotoSans_700Bold } from "@expo-google-fonts/noto-sans/700Bold";
import { Asset } from "expo-asset";
import type { FileStore } from "../../../device/storage/storage-services";
import { type FontName, type FontSet, loadFontSet } from "./font-set";

const FONT_ASSETS: Record<FontName, number> = {
  latin: NotoSans_400Regular,
  latinBold: NotoSans_700Bold,
  cjk: NotoSansSC_400Regular,
  thai: NotoSansThai_400Regular,
};

let loadedFonts: FontSet | undefined;

/** Loads the fonts from the app's assets on first use. */
export async function loadBundledFonts(files: FileStore): Promise<FontSet> {
  loadedFonts ??= await loadFontSet(async (name) => {
    const asset = await Asset.fromModule(FONT_ASSETS[name]).downloadAsync();
    return files.readUri(asset.localUri ?? asset.uri);
  });
  return loadedFonts;
}
