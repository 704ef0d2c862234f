import type { CountryCode } from "libphonenumber-js/mobile";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { SearchField } from "../../components/Field";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Sheet } from "../../components/Sheet";
import { Column } from "../../components/Stack";
import { Touchable } from "../../components/Touchable";
import { createUseStyles, MIN_TARGET_SIZE, spacing } from "../../theme";
import { describeRegion, searchRegions } from "./phone-regions";

interface RegionPickerProps {
  value: CountryCode;
  onChange: (region: CountryCode) => void;
}

function RegionList({ onSelect }: { onSelect: (region: CountryCode) => void }) {
  const { t } = useTranslation("signIn");
  const [query, setQuery] = useState("");
  const regions = searchRegions(query);
  return (
    <>
      <SearchField
        label={t("region.search")}
        hint={query ? undefined : t("region.hint")}
        value={query}
        onChangeText={setQuery}
      />
      {regions.length === 0 && <AppText color="secondary">{t("region.empty")}</AppText>}
      <Column gap="none">
        {regions.map(({ code, name, callingCode }) => (
          <ListRow
            key={code}
            title={name}
            trailing={<AppText color="secondary">+{callingCode}</AppText>}
            onPress={() => onSelect(code)}
          />
        ))}
      </Column>
    </>
  );
}

export function RegionPicker({ value, onChange }: RegionPickerProps) {
  const styles = useStyles();
  const { t } = useTranslation("signIn");
  const [isOpen, setIsOpen] = useState(false);
  const { name, callingCode } = describeRegion(value);
  const selectRegion = (region: CountryCode) => {
    setIsOpen(false);
    onChange(region);
  };
  return (
    <>
      <Touchable
        aria-label={t("phone.region", { name, callingCode })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="bodyStrong">+{callingCode}</AppText>
        <Icon icon={ChevronDown} size={16} />
      </Touchable>
      <Sheet isVisible={isOpen} title={t("region.title")} onClose={() => setIsOpen(false)}>
        <RegionList onSelect={selectRegion} />
      </Sheet>
    </>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderColor: colors.hairline,
  },
}));
