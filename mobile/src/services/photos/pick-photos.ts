import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from "@dogear/contract";
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { Platform } from "react-native";
import { flattenTransparency } from "./flatten-transparency";
import { type Photo, PhotoError } from "./photo";

/**
 * Below 1 the picker re-encodes, which keeps an iPhone's photo under MAX_PHOTO_BYTES. Android
 * reports the original's size either way, and would decode each photo before any limit is checked.
 */
const PICKER_QUALITY = Platform.OS === "android" ? 1 : 0.8;
const MIME_TYPES_WITH_ALPHA = ["image/png", "image/webp", "image/gif"];

/** Opens the gallery. Returns no assets when the user cancels. */
export async function pickAssets(selectionLimit: number): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    quality: PICKER_QUALITY,
    allowsMultipleSelection: selectionLimit > 1,
    orderedSelection: true,
    selectionLimit,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  }).catch((error: unknown) => {
    throw new PhotoError("UNREADABLE_IMAGE", String(error));
  });
  return assets ?? [];
}

/** Checks a gallery asset against the photo limits and returns it as an opaque photo. */
export async function convertAssetToPhoto({
  uri,
  width,
  height,
  fileSize,
  mimeType = "",
}: ImagePickerAsset): Promise<Photo> {
  if (fileSize === 0) throw new PhotoError("EMPTY_FILE", "fileSize is 0.");
  if ((fileSize ?? 0) > MAX_PHOTO_BYTES || width * height > MAX_PHOTO_PIXELS) {
    throw new PhotoError(
      "FILE_TOO_LARGE",
      `The photo has ${fileSize} bytes and ${width}×${height} pixels.`,
    );
  }
  if (width <= 0 || height <= 0)
    throw new PhotoError("UNREADABLE_IMAGE", `The picker reports a size of ${width}×${height}.`);
  return MIME_TYPES_WITH_ALPHA.includes(mimeType)
    ? flattenTransparency(uri)
    : { uri, width, height };
}
