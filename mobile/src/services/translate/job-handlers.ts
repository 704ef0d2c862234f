import type { JobHandler } from "../../offline/jobs/job-type";
import type { AppServices } from "../app-services";
import { translateHandler } from "./translate-job";

export function listTranslateJobHandlers(_services: AppServices): JobHandler[] {
  return [translateHandler];
}
