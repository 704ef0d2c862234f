import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { useSyncStatus } from "../../offline/react/useSyncStatus";
import { MIN_TARGET_SIZE, spacing } from "../../theme";
import { SYNC_STATE_ICONS } from "./sync-state-icons";
import { SyncSheet } from "./SyncSheet";

/** A caption with the sync state that opens its details. It renders nothing for a guest. */
export function SyncIndicator() {
  const { t } = useTranslation("sync");
  const status = useSyncStatus();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!status) return null;

  const state = t(`states.${status.state}`);
  const color = status.state === "blocked" ? "warning" : "secondary";
  return (
    <>
      <Touchable
        aria-label={t("indicatorLabel", { state })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.indicator}
      >
        <Icon icon={SYNC_STATE_ICONS[status.state]} color={color} size={16} />
        <AppText variant="caption" color={color} style={styles.label}>
          {state}
        </AppText>
      </Touchable>
      <SyncSheet
        status={status}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
  },
  label: { flexShrink: 1 },
});
