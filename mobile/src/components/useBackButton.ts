import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `isEnabled` on the focused screen, Android's back button calls `onBack` in place of its default action. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  // `useIsFocused` would render the caller again whenever another screen opens.
  const navigation = useContext(NavigationContext);
  const handlePress = useEffectEvent(() => {
    if (navigation && !navigation.isFocused()) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isEnabled || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handlePress());
    return () => subscription.remove();
  }, [isEnabled]);
}
