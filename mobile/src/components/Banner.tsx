import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet } from "react-native";
import { radii, spacing, type StatusTone, useTheme } from "../theme";
import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconComponent } from "./Icon";
import { Column, Row } from "./Stack";

const TONE_ICONS = { error: CircleAlert, success: CircleCheck, warning: TriangleAlert, info: Info };

interface BannerProps {
  tone: StatusTone;
  title: string;
  message?: string;
  icon?: IconComponent;
  action?: ButtonProps;
}

export function Banner({ tone, title, message, icon = TONE_ICONS[tone], action }: BannerProps) {
  const { colors } = useTheme();
  return (
    <Row
      role={tone === "error" ? "alert" : "status"}
      align="flex-start"
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon icon={icon} color={tone} />
      <Column fill gap="xs">
        <AppText variant="bodyStrong" color={tone}>
          {title}
        </AppText>
        {message ? <AppText variant="caption">{message}</AppText> : null}
        {action && <Button variant="outlined" shape="pill" style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.sm + spacing.xs, borderRadius: radii.control },
  action: { alignSelf: "flex-start", marginTop: spacing.xs },
});
