import Keyboard from "lucide-react-native/icons/keyboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { Touchable } from "../../components/Touchable";
import { formatRecentTime } from "../../i18n/format";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import type { SearchRecord } from "../../services/search/searches";
import { createUseStyles, radii, spacing } from "../../theme";
import { MediaImage } from "../sync/MediaImage";
import { SearchStatusBadge } from "./SearchStatusBadge";

const THUMBNAIL_SIZE = 56;

export function SearchRow({ search, trailing }: { search: SearchRecord; trailing?: ReactNode }) {
  const styles = useStyles();
  const { t } = useTranslation(["history", "search"]);
  const navigation = useRootNavigation();
  return (
    <Row gap="none" style={styles.row}>
      <Touchable
        testID="search-row"
        onPress={() => navigation.navigate("SearchResult", { searchId: search.id })}
        style={styles.content}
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
      </Touchable>
      {trailing}
    </Row>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  row: {
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm + spacing.xs,
    padding: spacing.sm + spacing.xs,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.control,
    overflow: "hidden",
  },
  details: { rowGap: spacing.xs },
}));
