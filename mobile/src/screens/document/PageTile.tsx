import type { Size } from "@dogear/vision/edges";
import Check from "lucide-react-native/icons/check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import type { PageRecord } from "../../services/documents/read-document";
import { createUseStyles, radii, spacing } from "../../theme";
import { PageImage } from "./PageImage";

/** The space around a tile's picture, which `size` includes. */
export const TILE_PADDING = spacing.xs;
const MARK_SIZE = 22;

interface PageTileProps {
  page: PageRecord;
  number: number;
  size: Size;
  /** Makes the tile a checkbox. */
  isSelected?: boolean;
  onPress: (page: PageRecord) => void;
}

/** A numbered page thumbnail. */
export function PageTile({ page, number, size, isSelected, onPress }: PageTileProps) {
  const styles = useStyles();
  const { t } = useTranslation("library");
  return (
    <Touchable
      testID="page-tile"
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      aria-label={t(page.needsReview ? "page.labelWithReview" : "page.label", { number })}
      onPress={() => onPress(page)}
      style={[styles.tile, size]}
    >
      <PageImage
        page={page}
        size="thumbnail"
        style={[styles.image, isSelected && styles.selected]}
      />
      <View style={[styles.mark, styles.number]}>
        <AppText variant="label">{number}</AppText>
      </View>
      {page.needsReview && (
        <View style={[styles.mark, styles.review]}>
          <Icon icon={TriangleAlert} color="onAction" size={13} />
        </View>
      )}
      {isSelected !== undefined && (
        <View style={[styles.mark, styles.checkbox, isSelected && styles.checked]}>
          {isSelected && <Icon icon={Check} color="onAction" size={14} />}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  tile: { padding: TILE_PADDING },
  image: {
    flex: 1,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
    pointerEvents: "none",
  },
  selected: { borderWidth: 3, borderColor: colors.link },
  mark: {
    position: "absolute",
    minWidth: MARK_SIZE,
    minHeight: MARK_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  number: { left: spacing.sm, bottom: spacing.sm, paddingHorizontal: spacing.xs },
  review: { left: spacing.sm, top: spacing.sm, backgroundColor: colors.difference },
  checkbox: { right: spacing.sm, top: spacing.sm },
  checked: { backgroundColor: colors.action },
}));
