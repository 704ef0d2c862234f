import type { PageFilter } from "@dogear/contract";
import BookOpen from "lucide-react-native/icons/book-open";
import Contrast from "lucide-react-native/icons/contrast";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { ChipScroller } from "../../components/ChipScroller";
import { Sheet } from "../../components/Sheet";
import { updateSettings, useSettingsStore } from "../../stores/settings";
import { spacing } from "../../theme";
import { PageFilterChips } from "../document/PageFilterChips";
import { RecognitionLanguagePicker } from "../notes/RecognitionLanguagePicker";

interface ScanOptionsBarProps {
  isSpread: boolean;
  onSpreadChange: (isSpread: boolean) => void;
}

export function ScanOptionsBar({ isSpread, onSpreadChange }: ScanOptionsBarProps) {
  const { t } = useTranslation(["scanner", "common"]);
  const filter = useSettingsStore((settings) => settings.pageFilter);
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
  const closeFilterSheet = () => setIsFilterSheetVisible(false);
  const selectFilter = (pageFilter: PageFilter) => updateSettings({ pageFilter });
  return (
    <View style={styles.bar}>
      <ChipScroller>
        <RecognitionLanguagePicker />
        <Chip
          icon={Contrast}
          label={t(`filters.${filter}.name`)}
          onPress={() => setIsFilterSheetVisible(true)}
        />
        <Chip
          icon={BookOpen}
          label={t("twoPages")}
          isSelected={isSpread}
          onPress={() => onSpreadChange(!isSpread)}
        />
      </ChipScroller>
      <Sheet isVisible={isFilterSheetVisible} title={t("filterTitle")} onClose={closeFilterSheet}>
        <PageFilterChips value={filter} onChange={selectFilter} />
        <AppText color="secondary">{t(`filters.${filter}.description`)}</AppText>
        <Button label={t("common:done")} onPress={closeFilterSheet} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
