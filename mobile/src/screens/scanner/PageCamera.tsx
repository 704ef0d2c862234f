import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Toggle } from "../../components/Toggle";
import { updateSettings, useSettingsStore } from "../../stores/settings";
import { CameraPreview } from "../capture/CameraPreview";
import type { Camera } from "../capture/useCamera";
import { EdgeOverlay } from "./EdgeOverlay";

/** One 4:3 size for the overlay and the shutter, since a change of size restarts the camera. */
const PICTURE_SIZE = Platform.select({ ios: "Photo", android: "3264x2448" });

/** The camera preview with the live edge overlay. */
export function PageCamera({ camera, isSpread = false }: { camera: Camera; isSpread?: boolean }) {
  const isEdgeOverlayOn = useSettingsStore((settings) => settings.isEdgeOverlayOn);
  return (
    <CameraPreview camera={camera} pictureSize={PICTURE_SIZE}>
      {isEdgeOverlayOn && <EdgeOverlay camera={camera} isSpread={isSpread} />}
    </CameraPreview>
  );
}

/** Some regions force the shutter sound, which the overlay would play for every frame. */
export function EdgeOverlaySwitch() {
  const { t } = useTranslation("scanner");
  const isEdgeOverlayOn = useSettingsStore((settings) => settings.isEdgeOverlayOn);
  return (
    <Toggle
      label={t("edges.switch")}
      labelVariant="captionStrong"
      value={isEdgeOverlayOn}
      onChange={(isOn) => updateSettings({ isEdgeOverlayOn: isOn })}
    />
  );
}
