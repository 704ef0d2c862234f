import { fitSize, type Rectangle } from "@dogear/contract";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLayoutSize } from "../../components/useLayoutSize";
import type { Photo } from "../../services/photos/photo";
import { spacing } from "../../theme";
import { CropBox } from "./CropBox";

interface PhotoCropperProps {
  photo: Photo;
  crop: Rectangle;
  onChange: (crop: Rectangle) => void;
}

/** A still photo, fitted to the free space, under a crop box. */
export function PhotoCropper({ photo, crop, onChange }: PhotoCropperProps) {
  const { t } = useTranslation("capture");
  const [availableSize, handleLayout] = useLayoutSize();
  const frame = availableSize && fitSize(photo, availableSize);
  return (
    <View onLayout={handleLayout} style={styles.container}>
      {frame && (
        <View style={frame}>
          <Image
            source={{ uri: photo.uri }}
            accessibilityLabel={t("photo")}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
          <CropBox frame={frame} crop={crop} onChange={onChange} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center", margin: spacing.lg },
});
