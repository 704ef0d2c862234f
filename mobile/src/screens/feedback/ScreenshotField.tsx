import { useMutation } from "@tanstack/react-query";
import { Image } from "expo-image";
import ImagePlus from "lucide-react-native/icons/image-plus";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { InlineError } from "../../components/ErrorState";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Stack";
import { radii } from "../../theme";
import { pickScreenshot } from "./pick-screenshot";

interface ScreenshotFieldProps {
  uri: string | null;
  onChange: (uri: string | null) => void;
}

export function ScreenshotField({ uri, onChange }: ScreenshotFieldProps) {
  const { t } = useTranslation("feedback");
  const picker = useMutation({
    mutationFn: pickScreenshot,
    onSuccess: (pickedUri) => onChange(pickedUri),
  });
  if (!uri) {
    return (
      <Column>
        <Button
          variant="outlined"
          icon={ImagePlus}
          label={t("screenshot.add")}
          isLoading={picker.isPending}
          onPress={picker.mutate}
        />
        {picker.isError && <InlineError error={{ code: "UNREADABLE_IMAGE" }} />}
      </Column>
    );
  }
  return (
    <Card variant="flat">
      <Row gap="md">
        <Image source={{ uri }} alt="" accessibilityLabel="" style={styles.thumbnail} />
        <Column fill>
          <AppText variant="bodyStrong">{t("screenshot.attached")}</AppText>
        </Column>
        <IconButton icon={X} label={t("screenshot.remove")} onPress={() => onChange(null)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 80, borderRadius: radii.small },
});
