import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationContext } from "@react-navigation/native";
import { type ReactNode, useContext, useState } from "react";
import { View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createUseStyles, MAX_CONTENT_WIDTH, spacing } from "../theme";
import { BackgroundGlows } from "./BackgroundGlows";
import { ScreenHeader } from "./ScreenHeader";
import { ToastOffset } from "./Toast";

export const SCREEN_CONTENT_STYLE = {
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.md,
  paddingBottom: spacing.xxl,
};

interface ScreenProps {
  /** Shows a header with a back button. Tabs have none. */
  title?: string;
  headerActions?: ReactNode;
  onBack?: () => void;
  /** `scroll` scrolls and pads the children. `list` leaves both to a ScreenList. `full` also uses the whole width. */
  layout?: "scroll" | "list" | "full";
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The root of every screen. It owns the background, the safe areas and keyboard avoidance. */
export function Screen({
  title,
  headerActions,
  onBack,
  layout = "scroll",
  footer,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const isInNavigator = useContext(NavigationContext) !== undefined;
  const bottomBarHeight = (tabBarHeight ?? insets.bottom) + (footer ? footerHeight : 0);

  const footerView = footer ? (
    <View
      style={styles.footer}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <View style={[styles.centered, styles.footerContent]}>{footer}</View>
    </View>
  ) : null;

  return (
    <View
      style={[
        styles.root,
        {
          paddingTop: insets.top,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <BackgroundGlows />
      {isInNavigator && <ToastOffset bottomBarHeight={bottomBarHeight} />}
      {title !== undefined && (
        <ScreenHeader title={title} actions={headerActions} onBack={onBack} />
      )}
      {layout === "scroll" ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
          >
            <View style={[styles.centered, styles.scrollContent]}>{children}</View>
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: tabBarHeight ?? bottomInset }}>
            {footerView}
          </KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.fill, layout === "list" && styles.centered]}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  centered: { alignSelf: "center", width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  scrollContent: { ...SCREEN_CONTENT_STYLE, gap: spacing.lg },
  footer: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.background },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xs,
  },
}));
