import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Touchable } from "../../components/Touchable";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { type ColorName, radii, useTheme } from "../../theme";
import { MediaImage } from "../sync/MediaImage";

export const PHOTO_PREVIEW_HEIGHT = 140;

interface PhotoPreviewProps {
  mediaKey: string;
  label: string;
  height?: number;
  background?: ColorName;
}

/** A whole image that opens in the zoomable viewer. */
export function PhotoPreview({
  mediaKey,
  label,
  height = PHOTO_PREVIEW_HEIGHT,
  background = "inset",
}: PhotoPreviewProps) {
  const { t } = useTranslation("capture");
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  return (
    <Touchable
      aria-label={t("enlarge", { label })}
      onPress={() => navigation.navigate("PhotoViewer", { mediaKey, title: label })}
      style={[styles.frame, { height, backgroundColor: colors[background] }]}
    >
      <MediaImage
        mediaKey={mediaKey}
        label={label}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radii.control, overflow: "hidden" } });
