import { Image, type ImageProps } from "expo-image";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useMedia } from "../../offline/react/useMedia";
import { MediaPlaceholder } from "./MediaPlaceholder";
import { UploadMarker } from "./UploadMarker";

type MediaKey = string | null | undefined;

interface MediaImageProps extends Pick<ImageProps, "contentFit" | "onLoad"> {
  mediaKey: MediaKey;
  /** Shown until `mediaKey` is on the phone; usually its thumbnail. */
  fallbackKey?: MediaKey;
  /** The file whose upload is marked, such as the page that a thumbnail stands for. */
  uploadKey?: MediaKey;
  /** The accessibility label. Without it the image is decorative. */
  label?: string;
  cachePolicy?: "memory" | "none";
  /** It must give the image a size. */
  style?: StyleProp<ViewStyle>;
}

/** Shows the photo of a media key, or why it is not on this phone. */
export function MediaImage({
  mediaKey,
  fallbackKey,
  uploadKey = mediaKey,
  label = "",
  style,
  ...imageProps
}: MediaImageProps) {
  const media = useMedia(mediaKey);
  const fallback = useMedia(fallbackKey);
  const uri = media.uri ?? fallback.uri;
  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={mediaKey}
          // The library's disk cache would outlive a deleted account.
          cachePolicy="memory"
          accessible={label !== ""}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
      {!uri && media.status !== "local" && <MediaPlaceholder status={media.status} />}
      {uploadKey ? <UploadMarker mediaKey={uploadKey} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
