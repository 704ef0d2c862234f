import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { createUseStyles, spacing } from "../theme";
import { AppText } from "./AppText";
import { Icon, type IconComponent } from "./Icon";
import { Column } from "./Stack";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

/** A divided row of a settings list or an action sheet. Stack rows in a Column with no gap. */
export function ListRow({ title, subtitle, icon, trailing, isDestructive, onPress }: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon icon={icon} size={22} color={isDestructive ? "error" : "link"} />}
      <Column fill gap="none">
        <AppText variant="bodyStrong" color={isDestructive ? "error" : "text"}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="muted" size={20} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm + spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
}));
