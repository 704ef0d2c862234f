import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import House from "lucide-react-native/icons/house";
import LibraryBig from "lucide-react-native/icons/library-big";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Star from "lucide-react-native/icons/star";
import UserRound from "lucide-react-native/icons/user-round";
import { memo, useContext } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../components/AppText";
import { Icon } from "../components/Icon";
import { Touchable } from "../components/Touchable";
import { createUseStyles, MAX_CONTENT_WIDTH, radii, spacing } from "../theme";
import type { TabParamList } from "./types";

type TabName = keyof TabParamList;

const TAB_ICONS = {
  Home: House,
  Mistakes: NotebookPen,
  Library: LibraryBig,
  Favorites: Star,
  Account: UserRound,
};
const ICON_CIRCLE_SIZE = 46;
const LABEL_MAX_FONT_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  const selectTab = (key: string, name: string) => {
    const event = navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  };

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            name={name as TabName}
            isSelected={index === state.index}
            onPress={() => selectTab(key, name)}
          />
        ))}
      </View>
    </View>
  );
}

function Tab({
  name,
  isSelected,
  onPress,
}: {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Touchable
      role="tab"
      aria-label={t(`tabs.${name}`)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <TabContent name={name} isSelected={isSelected} />
    </Touchable>
  );
}

/** Memoized, because the bar renders again whenever any screen opens. */
const TabContent = memo(function TabContent({
  name,
  isSelected,
}: {
  name: TabName;
  isSelected: boolean;
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <>
      <View style={[styles.icon, isSelected && styles.selectedIcon]}>
        <Icon icon={TAB_ICONS[name]} color={isSelected ? "onAction" : "muted"} size={22} />
      </View>
      <AppText
        variant="label"
        color={isSelected ? "text" : "muted"}
        maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
        style={styles.label}
      >
        {t(`tabs.${name}`)}
      </AppText>
    </>
  );
});

const useStyles = createUseStyles(({ colors, elevation }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.background },
  tabs: { flexDirection: "row", alignSelf: "center", width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, alignItems: "center" },
  icon: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  selectedIcon: {
    ...elevation.action,
    backgroundColor: colors.action,
    transform: [{ translateY: -12 }],
  },
  label: { marginTop: -spacing.xs },
}));
