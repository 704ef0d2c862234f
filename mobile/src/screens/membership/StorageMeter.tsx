import { STORAGE_KINDS, type StorageKind, type StorageUsage } from "@dogear/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Stack";
import { formatByteCount } from "../../i18n/format";
import { type ColorName, createUseStyles, radii, spacing, useTheme } from "../../theme";

const BAR_HEIGHT = 12;
const KIND_COLORS: Record<StorageKind, ColorName> = {
  documents: "link",
  mistakes: "warning",
  exports: "info",
  history: "success",
  other: "muted",
};

export function StorageMeter({
  storage: { usedBytes, quotaBytes, bytesByKind },
}: {
  storage: StorageUsage;
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation("membership");
  const scaleBytes = Math.max(usedBytes, quotaBytes);
  const segments = STORAGE_KINDS.filter((kind) => bytesByKind[kind] > 0).map((kind) => ({
    kind,
    byteCount: bytesByKind[kind],
    backgroundColor: colors[KIND_COLORS[kind]],
  }));
  return (
    <Card variant="flat">
      <Column gap="sm">
        <AppText variant="bodyStrong">
          {t("storage.usage", {
            used: formatByteCount(usedBytes),
            quota: formatByteCount(quotaBytes),
          })}
        </AppText>
        <View aria-hidden style={styles.bar}>
          {segments.map(({ kind, byteCount, backgroundColor }) => (
            <View
              key={kind}
              style={[
                styles.segment,
                { backgroundColor, width: `${(100 * byteCount) / scaleBytes}%` },
              ]}
            />
          ))}
        </View>
        {segments.map(({ kind, byteCount, backgroundColor }) => (
          <Row key={kind} accessible>
            <View style={[styles.swatch, { backgroundColor }]} />
            <Column fill>
              <AppText variant="caption">{t(`storage.kinds.${kind}`)}</AppText>
            </Column>
            <AppText variant="captionStrong">{formatByteCount(byteCount)}</AppText>
          </Row>
        ))}
        {usedBytes >= quotaBytes && (
          <Banner tone="warning" title={t("storage.full")} message={t("storage.fullDetail")} />
        )}
      </Column>
    </Card>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    height: BAR_HEIGHT,
    overflow: "hidden",
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  segment: { minWidth: spacing.xs },
  swatch: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.pill },
}));
