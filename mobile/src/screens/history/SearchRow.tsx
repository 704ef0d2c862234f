import Keyboard from "lucide-react-native/icons/keyboard";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/Icon";
import { RowCard } from "../../components/RowCard";
import { Column, Row } from "../../components/Stack";
import { formatRecentTime } from "../../i18n/format";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import type { SearchRecord } from "../../services/search/searches";
import { radii, spacing } from "../../theme";
import { MediaImage } from "../sync/MediaImage";
import { SearchStatusBadge } from "./SearchStatusBadge";

const THUMBNAIL_SIZE = 56;

export const SearchRow = memo(function SearchRow({
  search,
  trailing,
}: {
  search: SearchRecord;
  trailing?: ReactNode;
}) {
  const { t } = useTranslation(["history", "search"]);
  const navigation = useRootNavigation();
  return (
    <RowCard
      testID="search-row"
      onPress={() => navigation.navigate("SearchResult", { searchId: search.id })}
      trailing={trailing}
    >
      {search.photoKey ? (
        <MediaImage
          mediaKey={search.photoKey}
          label={t("search:yourPhoto")}
          contentFit="cover"
          style={styles.thumbnail}
        />
      ) : (
        <IconTile icon={Keyboard} size={THUMBNAIL_SIZE} />
      )}
      <Column fill gap="xs">
        <AppText variant="captionStrong" numberOfLines={2}>
          {search.ocrText.replace(/\s+/g, " ") || t("photoSearch")}
        </AppText>
        <Row wrap style={styles.details}>
          <SearchStatusBadge search={search} />
          <AppText variant="label" color="muted">
            {formatRecentTime(search.createdAt)}
          </AppText>
        </Row>
      </Column>
    </RowCard>
  );
});

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.control,
    overflow: "hidden",
  },
  details: { rowGap: spacing.xs },
});
