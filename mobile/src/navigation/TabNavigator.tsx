import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { ErrorBoundary } from "../components/ErrorBoundary";
import { AccountScreen } from "../screens/account/AccountScreen";
import { FavoritesScreen } from "../screens/favorites/FavoritesScreen";
import { HomeScreen } from "../screens/home/HomeScreen";
import { LibraryScreen } from "../screens/library/LibraryScreen";
import { MistakesScreen } from "../screens/mistakes/MistakesScreen";
import { TabBar } from "./TabBar";
import type { TabParamList } from "./types";

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Mistakes" component={MistakesScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Favorites" component={FavoritesScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
