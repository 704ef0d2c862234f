import type { JobHandler } from "../../offline/jobs/job-type";
import type { AppServices } from "../app-services";
import { updateTotalsHandler } from "../documents/document-totals";
import { createProcessPageHandler } from "./process-page";

export function listScannerJobHandlers(_services: AppServices): JobHandler[] {
  // Metro does not inline a namespace import, so a static one would load Skia at launch.
  const loadSkia = () => import("@shopify/react-native-skia");
  return [createProcessPageHandler(loadSkia), updateTotalsHandler];
}
