import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { AppText } from "../../components/AppText";
import { Button, type ButtonProps } from "../../components/Button";
import { Column, Row } from "../../components/Stack";
import { radii, spacing, type StatusTone, useTheme } from "../../theme";

interface NoticeBarProps {
  tone: StatusTone;
  title: string;
  detail?: string;
  action: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

/** A notice with its action on the same row, which leaves more room for the text than a Banner. */
export function NoticeBar({ tone, title, detail, action, style }: NoticeBarProps) {
  const { colors } = useTheme();
  return (
    <Row role="status" style={[styles.bar, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      <Column fill gap="none">
        <AppText variant="captionStrong" color={tone}>
          {title}
        </AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </Column>
      <Button variant="text" shape="pill" {...action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xs,
    borderRadius: radii.control,
  },
});
