import { convertAssetToPhoto, pickAssets } from "../../services/photos/pick-photos";
import { renderPhoto } from "../../services/photos/render-photo";

/** Returns the URI of a temporary JPEG, or null when the user cancels. The server cannot read HEIC. */
export async function pickScreenshot(): Promise<string | null> {
  const [asset] = await pickAssets(1);
  if (!asset) return null;
  const photo = await convertAssetToPhoto(asset);
  return (await renderPhoto(photo.uri)).uri;
}
