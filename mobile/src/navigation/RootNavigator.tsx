import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { ErrorBoundary } from "../components/ErrorBoundary";
import { accountScreens } from "../screens/account/routes";
import { explainScreens } from "../screens/explain/routes";
import { exportScreens } from "../screens/export/routes";
import { mistakesScreens } from "../screens/mistakes/routes";
import { notesScreens } from "../screens/notes/routes";
import { pickScreens } from "../screens/pick/routes";
import { scannerScreens } from "../screens/scanner/routes";
import { searchScreens } from "../screens/search/routes";
import { translateScreens } from "../screens/translate/routes";
import { useEntitlementListener } from "../screens/membership/useEntitlementListener";
import { useSavedQuestionPrefetch } from "../screens/mistakes/useSavedQuestionPrefetch";
import { useTheme } from "../theme";
import { TabNavigator } from "./TabNavigator";
import type { RootParamList, ScreenProps } from "./types";
import { useSignOutCount } from "./useSignOutCount";

type RouteName = keyof RootParamList;

const Stack = createNativeStackNavigator<RootParamList>();

/** Getters, so that with Metro's inline requires a screen's modules load when it first opens. */
const screenGetters: { [Name in RouteName]: () => ComponentType<ScreenProps<Name>> } = {
  Tabs: () => TabNavigator,
  ...accountScreens,
  ...explainScreens,
  ...exportScreens,
  ...mistakesScreens,
  ...notesScreens,
  ...pickScreens,
  ...scannerScreens,
  ...searchScreens,
  ...translateScreens,
};

const SIGNED_OUT_STATE = { routes: [{ name: "Tabs", params: { screen: "Account" } }] };

export function RootNavigator() {
  useEntitlementListener();
  useSavedQuestionPrefetch();
  const signOutCount = useSignOutCount();
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      // Remounting discards every screen and its state, so nothing of the account stays visible.
      key={signOutCount}
      initialState={signOutCount > 0 ? SIGNED_OUT_STATE : undefined}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? "none" : "default",
          // From iOS 26, any drag to the right would go back, including one that crops or draws.
          fullScreenGestureEnabled: false,
        }}
        screenLayout={({ route, children }) => (
          <ErrorBoundary canGoBack={route.name !== "Tabs"}>{children}</ErrorBoundary>
        )}
      >
        {Object.entries(screenGetters).map(([name, getScreen]) => (
          <Stack.Screen
            key={name}
            name={name as RouteName}
            getComponent={getScreen as () => ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
