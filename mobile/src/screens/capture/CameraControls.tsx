import Flashlight from "lucide-react-native/icons/flashlight";
import Images from "lucide-react-native/icons/images";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Stack";
import { Touchable } from "../../components/Touchable";
import { createUseStyles, radii, spacing, useTheme } from "../../theme";
import type { Camera } from "./useCamera";

const SHUTTER_SIZE = 76;

interface CameraControlsProps {
  camera: Camera;
  hint: string;
  isBusy: boolean;
  onShutter: () => void;
  onGallery: () => void;
}

/** The gallery button, the shutter and the torch. */
export function CameraControls({
  camera,
  hint,
  isBusy,
  onShutter,
  onGallery,
}: CameraControlsProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation("capture");
  const isReady = camera.status === "ready";
  const isUnusable = camera.status === "denied" || camera.status === "unavailable";
  return (
    <Column>
      <AppText variant="caption" color="secondary" align="center">
        {isUnusable ? t("galleryHint") : hint}
      </AppText>
      <Row justify="space-around">
        <IconButton
          variant="outlined"
          icon={Images}
          label={t("gallery")}
          isDisabled={isBusy}
          onPress={onGallery}
        />
        <Touchable
          aria-label={t("shutter")}
          disabled={!isReady || isBusy}
          onPress={() => onShutter()}
          style={[styles.shutterRing, !isReady && styles.disabled]}
        >
          <View style={styles.shutter}>
            {isBusy && <ActivityIndicator aria-hidden color={colors.onAction} />}
          </View>
        </Touchable>
        <IconButton
          variant="outlined"
          icon={Flashlight}
          label={t("torch")}
          isOn={camera.isTorchOn}
          isDisabled={!isReady}
          onPress={camera.toggleTorch}
        />
      </Row>
    </Column>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.text,
  },
  shutter: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.action,
  },
  disabled: { opacity: 0.35 },
}));
