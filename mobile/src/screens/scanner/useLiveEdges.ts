import type { Corners } from "@dogear/contract";
import { createOverlaySmoother, type Size } from "@dogear/vision/edges";
import * as skia from "@shopify/react-native-skia";
import { useEffect, useState } from "react";
import { useAppServices } from "../../services/app-services";
import { locatePageInFrame } from "../../services/scanner/imaging/locate-page";
import { runInSkiaWorkspace } from "../../services/scanner/imaging/skia-workspace";
import type { Camera } from "../capture/useCamera";

/** Leaves the camera and the JS thread free for the shutter between frames. */
const FRAME_INTERVAL_MS = 200;

export interface PageOutline {
  corners: Corners;
  frameSize: Size;
}

/** Tracks the page in the camera's view. expo-camera has no frame callback, so this polls stills. */
export function useLiveEdges({ runCapture }: Camera, isSpread: boolean): PageOutline | null {
  const { captureCameraFrame } = useAppServices();
  const [outline, setOutline] = useState<PageOutline | null>(null);

  useEffect(() => {
    const smoothCorners = createOverlaySmoother();
    let isMounted = true;

    const detectOutline = async (): Promise<PageOutline | null> => {
      const frameBytes = await runCapture(captureCameraFrame);
      const { edges, frameSize } = await runInSkiaWorkspace(skia, (workspace) =>
        locatePageInFrame(workspace, frameBytes, isSpread),
      );
      const corners = smoothCorners(edges);
      return corners && { corners, frameSize };
    };

    const updateOutline = async () => {
      // A capture fails while the camera starts or the app is in the background.
      const nextOutline = await detectOutline().catch(() => null);
      if (!isMounted) return;
      setOutline(nextOutline);
      timeout = setTimeout(updateOutline, FRAME_INTERVAL_MS);
    };

    let timeout = setTimeout(updateOutline, FRAME_INTERVAL_MS);
    return () => {
      isMounted = false;
      clearTimeout(timeout);
    };
  }, [runCapture, captureCameraFrame, isSpread]);

  return outline;
}
