import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { Linking, Platform } from "react-native";

/** Opens the system's settings page for Dogear, where permissions are granted. */
export async function openPhoneAppSettings(): Promise<void> {
  if (Platform.OS === "android") {
    const data = `package:${Constants.expoConfig?.android?.package}`;
    await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, { data });
  } else {
    await Linking.openSettings();
  }
}
