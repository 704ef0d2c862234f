import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { create } from "zustand";
import { describeError } from "../i18n/describe-error";
import { createUseStyles, MAX_CONTENT_WIDTH, radii, spacing } from "../theme";
import { AppText } from "./AppText";
import { Button } from "./Button";

const DURATION_MS = 3_500;
const EXTENDED_DURATION_MS = 8_000;

interface Toast {
  message: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

const useToastStore = create<{ toast: Toast | null; bottomBarHeight: number }>(() => ({
  toast: null,
  bottomBarHeight: 0,
}));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showErrorToast(error: unknown): void {
  const { title, message } = describeError(error);
  showToast({ message: title, detail: message });
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Keeps toasts above the footer and tab bar of the focused screen. */
export function ToastOffset({ bottomBarHeight }: { bottomBarHeight: number }) {
  useFocusEffect(useCallback(() => useToastStore.setState({ bottomBarHeight }), [bottomBarHeight]));
  return null;
}

export function ToastHost() {
  const styles = useStyles();
  const { toast, bottomBarHeight } = useToastStore();

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(
      hideToast,
      toast.action || toast.detail ? EXTENDED_DURATION_MS : DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const runAction = () => {
    hideToast();
    toast.action?.onPress();
  };
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      style={[styles.container, { bottom: bottomBarHeight + spacing.lg }]}
    >
      <View role="status" style={styles.toast}>
        <View style={styles.text}>
          <AppText variant="captionStrong">{toast.message}</AppText>
          {toast.detail ? (
            <AppText variant="caption" color="secondary">
              {toast.detail}
            </AppText>
          ) : null}
        </View>
        {toast.action && (
          <Button variant="text" shape="pill" label={toast.action.label} onPress={runAction} />
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createUseStyles(({ colors, elevation }) => ({
  container: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
  },
  toast: {
    ...elevation.cardPressed,
    flexDirection: "row",
    alignItems: "center",
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
    pointerEvents: "box-none",
  },
  text: { flex: 1, paddingVertical: spacing.md, pointerEvents: "none" },
}));
