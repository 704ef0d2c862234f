import { Screen } from "../../components/Screen";
import { DueTodayCard } from "../review/DueTodayCard";
import { SyncIndicator } from "../sync/SyncIndicator";
import { Greeting } from "./Greeting";
import { RecentSearches } from "./RecentSearches";
import { SnapCard } from "./SnapCard";
import { ToolTiles } from "./ToolTiles";

export function HomeScreen() {
  return (
    <Screen>
      <Greeting />
      <SnapCard />
      <DueTodayCard />
      <ToolTiles />
      <RecentSearches />
      <SyncIndicator />
    </Screen>
  );
}
