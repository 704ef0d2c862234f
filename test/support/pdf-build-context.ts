import type { BuildContext } from "@dogear/mobile/src/services/pdf/build-context";
import { type FontName, parseFont } from "@dogear/mobile/src/services/pdf/fonts/font-loader";
import type { Font } from "@pdf-lib/fontkit";
import { readFile } from "node:fs/promises";

const FONT_FILES = {
  latin: "@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf",
  latinBold: "@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf",
  cjk: "@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf",
  thai: "@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf",
};

const fonts: Partial<Record<FontName, Promise<Font>>> = {};

/** Runs a builder in Node, with the app's fonts and no progress reports. */
export const buildContext: BuildContext = {
  loadFont: (name) => (fonts[name] ??= readFile(require.resolve(FONT_FILES[name])).then(parseFont)),
  reportProgress: async () => undefined,
};
