import type { NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { AccountParamList } from "../screens/account/routes";
import type { ExplainParamList } from "../screens/explain/routes";
import type { ExportParamList } from "../screens/export/routes";
import type { MistakesParamList } from "../screens/mistakes/routes";
import type { NotesParamList } from "../screens/notes/routes";
import type { PickParamList } from "../screens/pick/routes";
import type { ScannerParamList } from "../screens/scanner/routes";
import type { SearchParamList } from "../screens/search/routes";
import type { TranslateParamList } from "../screens/translate/routes";

export type TabParamList = Record<
  "Home" | "Mistakes" | "Library" | "Favorites" | "Account",
  undefined
>;

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  ExplainParamList &
  ExportParamList &
  MistakesParamList &
  NotesParamList &
  PickParamList &
  ScannerParamList &
  SearchParamList &
  TranslateParamList;

export type RootNavigation = NativeStackNavigationProp<RootParamList>;

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;
