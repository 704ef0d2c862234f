import { useIsFocused } from "@react-navigation/native";
import { Mutex } from "async-mutex";
import { type CameraView, type CameraViewProps, useCameraPermissions } from "expo-camera";
import { useCallback, useEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import { playCaptureHaptic } from "../../device/haptics";
import type { Photo } from "../../services/photos/photo";

/** Keeps a full-size photo of an ordinary phone under MAX_PHOTO_BYTES. */
const CAPTURE_QUALITY = 0.8;

export type CameraStatus = "requesting" | "denied" | "unavailable" | "starting" | "ready";
export type Camera = ReturnType<typeof useCamera>;

/** Asks for the camera permission and holds the state of one CameraView. */
export function useCamera() {
  const mountedView = useRef<CameraView>(null);
  const captureMutex = useRef(new Mutex());
  const isFocused = useIsFocused();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [viewStatus, setViewStatus] = useState<CameraStatus>("starting");
  const [isTorchOn, setIsTorchOn] = useState(false);

  // The user may return from the system's settings with the permission granted.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  const ref = useCallback((view: CameraView | null) => {
    mountedView.current = view;
    if (view) return;
    // The next view has to start again, and a capture of the unmounted one may never settle.
    setViewStatus((status) => (status === "ready" ? "starting" : status));
    captureMutex.current = new Mutex();
  }, []);

  /** Runs one capture at a time, because iOS refuses overlapping ones. */
  const runCapture = useCallback(
    <Result>(capture: (view: CameraView) => Promise<Result>) =>
      captureMutex.current.runExclusive(() => {
        if (!mountedView.current) throw new Error("runCapture requires a mounted CameraView.");
        return capture(mountedView.current);
      }),
    [],
  );

  const takePhoto = (): Promise<Photo> =>
    runCapture((view) => {
      playCaptureHaptic();
      return view.takePictureAsync({ quality: CAPTURE_QUALITY, imageType: "jpg" });
    });

  const viewProps: CameraViewProps = {
    active: isFocused,
    enableTorch: isTorchOn,
    animateShutter: false,
    onCameraReady: () => setViewStatus("ready"),
    onMountError: () => setViewStatus("unavailable"),
  };

  const statusWithoutPermission: CameraStatus = permission ? "denied" : "requesting";
  const status = permission?.granted ? viewStatus : statusWithoutPermission;
  return {
    ref,
    status,
    viewProps,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    runCapture,
    takePhoto,
  };
}
