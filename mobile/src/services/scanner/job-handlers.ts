import * as skia from "@shopify/react-native-skia";
import type { JobHandler } from "../../offline/jobs/job-type";
import type { AppServices } from "../app-services";
import { updateTotalsHandler } from "../documents/document-totals";
import { createProcessPageHandler } from "./process-page";

export function listScannerJobHandlers(_services: AppServices): JobHandler[] {
  return [createProcessPageHandler(skia), updateTotalsHandler];
}
