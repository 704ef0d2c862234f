import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `isEnabled`, Android's back button calls `onBack` in place of its default action. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const handlePress = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isEnabled || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handlePress());
    return () => subscription.remove();
  }, [isEnabled]);
}
