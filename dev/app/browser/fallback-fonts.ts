import { fontFamilies } from "@dogear/mobile/src/theme";
import { NotoSansSC_400Regular } from "@expo-google-fonts/noto-sans-sc/400Regular";
import { NotoSansSC_700Bold } from "@expo-google-fonts/noto-sans-sc/700Bold";
import { NotoSansThai_400Regular } from "@expo-google-fonts/noto-sans-thai/400Regular";
import { NotoSans_400Regular } from "@expo-google-fonts/noto-sans/400Regular";
import { Asset } from "expo-asset";

const GREEK_AND_CYRILLIC_RANGE = "U+0370-052F";
const THAI_RANGE = "U+0E00-0E7F";
const SYMBOLS_AND_CJK_RANGE = "U+2100-FFEF";

/** Adds the scripts that every phone's system fonts cover, since a computer may have no such font. */
export function registerFallbackFonts(): void {
  for (const family of Object.values(fontFamilies)) {
    const fontsByRange = {
      [GREEK_AND_CYRILLIC_RANGE]: NotoSans_400Regular,
      [THAI_RANGE]: NotoSansThai_400Regular,
      [SYMBOLS_AND_CJK_RANGE]:
        family === fontFamilies.regular ? NotoSansSC_400Regular : NotoSansSC_700Bold,
    };
    for (const [unicodeRange, font] of Object.entries(fontsByRange)) {
      document.fonts.add(
        new FontFace(family, `url("${Asset.fromModule(font).uri}")`, {
          unicodeRange,
          display: "swap",
        }),
      );
    }
  }
}
