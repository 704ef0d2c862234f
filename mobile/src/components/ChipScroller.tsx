import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../theme";

/** One line of chips that scrolls under the screen's gutters. */
export function ChipScroller({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
