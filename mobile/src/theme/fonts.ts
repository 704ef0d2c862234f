import { PlusJakartaSans_400Regular } from "@expo-google-fonts/plus-jakarta-sans/400Regular";
import { PlusJakartaSans_600SemiBold } from "@expo-google-fonts/plus-jakarta-sans/600SemiBold";
import { PlusJakartaSans_700Bold } from "@expo-google-fonts/plus-jakarta-sans/700Bold";
import { PlusJakartaSans_800ExtraBold } from "@expo-google-fonts/plus-jakarta-sans/800ExtraBold";
import { loadAsync } from "expo-font";
import { fontFamilies } from "./tokens";

export function loadInterfaceFonts(): Promise<void> {
  return loadAsync({
    [fontFamilies.regular]: PlusJakartaSans_400Regular,
    [fontFamilies.semiBold]: PlusJakartaSans_600SemiBold,
    [fontFamilies.bold]: PlusJakartaSans_700Bold,
    [fontFamilies.extraBold]: PlusJakartaSans_800ExtraBold,
  });
}
