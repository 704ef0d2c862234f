import type { NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { AccountParamList } from "../screens/account/routes";

export type TabParamList = Record<
  "Home" | "Mistakes" | "Library" | "Favorites" | "Account",
  undefined
>;

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList;

export type RootNavigation = NativeStackNavigationProp<RootParamList>;

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;
