import type { CameraFrameCapture } from "@dogear/mobile/src/device/camera-frame";

/** The browser's camera has no `pictureRef`, but it can scale a frame itself. */
export const captureBrowserCameraFrame: CameraFrameCapture = async (view) => {
  const { uri } = await view.takePictureAsync({ scale: 0.32, imageType: "jpg" });
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
};
