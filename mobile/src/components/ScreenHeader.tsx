import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "../theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";
import { useBackButton } from "./useBackButton";

interface ScreenHeaderProps {
  title: string;
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({ title, actions, onBack }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = onBack ?? navigation.goBack;
  useBackButton(onBack !== undefined, goBack);
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon={ArrowLeft} label={t("back")} onPress={goBack} />
      <AppText
        role={title ? "heading" : undefined}
        variant="subheading"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.sm + spacing.xs },
  title: { flex: 1 },
});
