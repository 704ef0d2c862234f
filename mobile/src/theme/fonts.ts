import { loadAsync } from "expo-font";
// mobile/build-interface-fonts.js generates these files.
import regularFont from "../../assets/generated/PlusJakartaSans_400Regular.ttf";
import semiBoldFont from "../../assets/generated/PlusJakartaSans_600SemiBold.ttf";
import boldFont from "../../assets/generated/PlusJakartaSans_700Bold.ttf";
import extraBoldFont from "../../assets/generated/PlusJakartaSans_800ExtraBold.ttf";
import { fontFamilies } from "./tokens";

export function loadInterfaceFonts(): Promise<void> {
  return loadAsync({
    [fontFamilies.regular]: regularFont,
    [fontFamilies.semiBold]: semiBoldFont,
    [fontFamilies.bold]: boldFont,
    [fontFamilies.extraBold]: extraBoldFont,
  });
}
