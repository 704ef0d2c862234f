import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

const MAX_WIDTH_PX = 1_200;

/** Returns the URI of a temporary JPEG, or null when the user cancels. The server cannot read HEIC. */
export async function pickScreenshot(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
  if (!assets) return null;
  const context = ImageManipulator.manipulate(assets[0].uri);
  if (assets[0].width > MAX_WIDTH_PX) context.resize({ width: MAX_WIDTH_PX });
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}
