import { CameraView, type CameraViewProps } from "expo-camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { EmptyState } from "../../components/EmptyState";
import { showErrorToast } from "../../components/Toast";
import { useAppServices } from "../../services/app-services";
import { spacing } from "../../theme";
import type { Camera } from "./useCamera";

/** The live camera with `children` above it, or the reason that there is no camera. */
export function CameraPreview({
  camera,
  children,
  onLayout,
  ...cameraProps
}: CameraViewProps & { camera: Camera }) {
  const { t } = useTranslation("capture");
  const { openAppSettings } = useAppServices();
  const { status, viewProps } = camera;

  if (status === "denied" || status === "unavailable") {
    const settingsAction = {
      label: t("openSettings"),
      onPress: () => void openAppSettings().catch(showErrorToast),
    };
    return (
      <ScrollView contentContainerStyle={styles.explanation}>
        <EmptyState
          icon={CameraOff}
          title={t(`${status}.title`)}
          message={t(`${status}.message`)}
          action={status === "denied" ? settingsAction : undefined}
        />
      </ScrollView>
    );
  }
  return (
    <View onLayout={onLayout} style={styles.preview}>
      {/* Android releases the camera only when the view unmounts. */}
      {status !== "requesting" && viewProps.active && (
        <CameraView
          ref={camera.ref}
          style={StyleSheet.absoluteFill}
          {...viewProps}
          {...cameraProps}
        />
      )}
      {status === "ready" && children}
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { flexGrow: 1, justifyContent: "center", paddingHorizontal: spacing.lg },
  preview: { flex: 1, overflow: "hidden" },
});
