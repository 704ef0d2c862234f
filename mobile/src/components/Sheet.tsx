import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createUseStyles, MAX_CONTENT_WIDTH, radii, spacing } from "../theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";

const SLIDE_IN_ANIMATION = {
  animationName: {
    from: { transform: [{ translateY: 48 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 180,
  animationTimingFunction: "ease-out",
} as const;

export interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Called once the system has presented the sheet. */
  onShow?: () => void;
  children: ReactNode;
}

/** A bottom sheet. It is a modal, so it covers the tab bar and toasts; show its errors inside it. */
export function Sheet({ isVisible, title, onClose, onShow, children }: SheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    // Without a modal animation, iOS can present a picker or the next sheet as soon as this closes.
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onShow={onShow}
    >
      <GestureHandlerRootView>
        <Pressable
          accessible={false}
          focusable={false}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, !isMotionReduced && SLIDE_IN_ANIMATION]}
          >
            <Row style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon={X} label={t("close")} color="secondary" onPress={onClose} />
            </Row>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.raised,
  },
  header: { paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.md },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
