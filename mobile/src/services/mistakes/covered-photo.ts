import type { PhotoEdit, Rectangle } from "@dogear/contract";
import { ImageFormat, Skia, type SkImage } from "@shopify/react-native-skia";
import type { Scope } from "../../offline/scope";
import { type Photo, PhotoError } from "../photos/photo";
import { renderPhoto } from "../photos/render-photo";
import { THUMBNAIL_LONG_EDGE_PX } from "../photos/save-photo";
import { EMPTY_PHOTO_EDIT, hasPhotoEdit, scaleRectangle } from "./photo-edit";

const JPEG_QUALITY = 88;
/** White, so that a cover prints as blank paper. */
const COVER_COLOR = "white";

/** A mistake's original photo, decoded for editing. */
export interface EditablePhoto {
  mistakeId: string;
  photo: Photo;
  image: SkImage;
  savedEdit: PhotoEdit;
}

/** Returns null when the mistake does not exist or has no photo. */
export async function loadEditablePhoto(
  scope: Scope,
  mistakeId: string,
): Promise<EditablePhoto | null> {
  const mistake = await scope.records.getRecord("mistake", mistakeId);
  if (!mistake?.photoKey) return null;
  const bytes = await scope.media.readBytes(mistake.photoKey);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) throw new PhotoError("UNREADABLE_IMAGE", `Skia cannot decode ${mistake.photoKey}.`);
  const uri = await scope.media.getFileUri(mistake.photoKey);
  const photo = { uri, width: image.width(), height: image.height() };
  return { mistakeId, photo, image, savedEdit: mistake.photoEdit ?? EMPTY_PHOTO_EDIT };
}

function roundRectangle({ x, y, width, height }: Rectangle): Rectangle {
  return { x: Math.floor(x), y: Math.floor(y), width: Math.ceil(width), height: Math.ceil(height) };
}

/** The covered pixels are absent from the JPEG, so no export of it can reveal them. */
function renderCoveredPhoto(image: SkImage, { crop, covers }: PhotoEdit): Uint8Array {
  const size = { width: image.width(), height: image.height() };
  const area = roundRectangle(scaleRectangle(crop, size));
  const surface = Skia.Surface.Make(area.width, area.height);
  if (!surface)
    throw new PhotoError("FILE_TOO_LARGE", `Skia cannot allocate ${area.width}×${area.height}.`);

  const canvas = surface.getCanvas();
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(COVER_COLOR));
  canvas.clear(Skia.Color(COVER_COLOR));
  canvas.translate(-area.x, -area.y);
  canvas.drawImage(image, 0, 0);
  for (const cover of covers) canvas.drawRect(scaleRectangle(cover, size), paint);

  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  for (const resource of [snapshot, paint, surface]) resource.dispose();
  return bytes;
}

/** Stores the covered version of a mistake's photo, or removes it when `edit` changes nothing. */
export async function savePhotoEdit(
  scope: Scope,
  { mistakeId, photo, image }: EditablePhoto,
  edit: PhotoEdit,
): Promise<void> {
  const { media, records } = scope;
  const photoEdit = hasPhotoEdit(edit) ? edit : null;
  const coveredPhotoKey = photoEdit && (await media.saveBytes(renderCoveredPhoto(image, edit)));
  const uri = coveredPhotoKey ? await media.getFileUri(coveredPhotoKey) : photo.uri;
  const thumbnail = await renderPhoto(uri, { maxLongEdge: THUMBNAIL_LONG_EDGE_PX });
  const thumbnailKey = await media.saveUri(thumbnail.uri);
  await records.updateRecord("mistake", mistakeId, { photoEdit, coveredPhotoKey, thumbnailKey });
}
