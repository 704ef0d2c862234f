import type { CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

/** Android resizes by sampling, so this leaves Skia several pixels to average for each one it keeps. */
const FRAME_WIDTH_PX = 384;

/** Silently captures what the camera sees, as a small upright JPEG. */
export type CameraFrameCapture = (view: CameraView) => Promise<Uint8Array>;

export const capturePhoneCameraFrame: CameraFrameCapture = async (view) => {
  // `skipProcessing` would be faster, but with `pictureRef` it never resolves on Android.
  const picture = await view.takePictureAsync({
    pictureRef: true,
    shutterSound: false,
    quality: 0.5,
  });
  const context = ImageManipulator.manipulate(picture).resize({ width: FRAME_WIDTH_PX });
  const frame = await context.renderAsync().finally(() => {
    context.release();
    picture.release();
  });
  const { uri } = await frame.saveAsync({ format: SaveFormat.JPEG }).finally(() => frame.release());
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
};
