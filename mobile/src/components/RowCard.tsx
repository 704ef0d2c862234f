import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { spacing } from "../theme";
import { Card } from "./Card";
import { Touchable, type TouchableProps } from "./Touchable";

interface RowCardProps extends Omit<TouchableProps, "style"> {
  /** A control beside the pressable content. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A pressable row of a list of records. */
export function RowCard({ trailing, style, ...props }: RowCardProps) {
  return (
    <Card variant="flat" style={[styles.card, style]}>
      <Touchable style={styles.content} {...props} />
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    padding: 0,
    marginBottom: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm + spacing.xs,
    padding: spacing.sm + spacing.xs,
  },
});
