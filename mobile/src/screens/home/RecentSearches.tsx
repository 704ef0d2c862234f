import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { InlineError } from "../../components/ErrorState";
import { IconTile } from "../../components/Icon";
import { SectionHeader } from "../../components/SectionHeader";
import { Skeleton } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { listRecentSearches } from "../../services/search/searches";
import { SearchRow } from "../history/SearchRow";

const RECENT_SEARCH_COUNT = 5;

export function RecentSearches() {
  const { t } = useTranslation(["home", "history"]);
  const navigation = useRootNavigation();
  const { data: searches, error } = useLiveQuery(
    ["search"],
    listRecentSearches,
    RECENT_SEARCH_COUNT,
  );
  return (
    <Column gap="none">
      <SectionHeader title={t("recentSearches")}>
        <Button
          variant="text"
          shape="pill"
          label={t("seeAll")}
          onPress={() => navigation.navigate("History")}
        />
      </SectionHeader>
      {!searches && (error ? <InlineError error={error} /> : <Skeleton />)}
      {searches?.map((search) => (
        <SearchRow key={search.id} search={search} />
      ))}
      {searches?.length === 0 && (
        <Card variant="flat">
          <Row gap="md">
            <IconTile icon={Clock} />
            <Column fill>
              <AppText variant="caption" color="secondary">
                {t("history:empty.message")}
              </AppText>
            </Column>
          </Row>
        </Card>
      )}
    </Column>
  );
}
