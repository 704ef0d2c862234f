import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { type ColorName, spacing } from "../theme";
import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { type IconComponent, IconTile } from "./Icon";
import { Column } from "./Stack";

interface EmptyStateProps {
  icon: IconComponent;
  iconColor?: ColorName;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Secondary actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, iconColor, title, message, action, children }: EmptyStateProps) {
  return (
    <Column gap="lg" style={styles.container}>
      <Column align="center" gap="sm">
        <IconTile icon={icon} color={iconColor} size={64} />
        <AppText role="heading" variant="subheading" align="center" style={styles.title}>
          {title}
        </AppText>
        {message ? (
          <AppText color="secondary" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      <Column>
        {action && <Button {...action} />}
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "center", width: "100%", maxWidth: 360, paddingVertical: spacing.xl },
  title: { marginTop: spacing.sm },
});
