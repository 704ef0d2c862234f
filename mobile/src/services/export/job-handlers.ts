import type { JobHandler } from "../../offline/jobs/job-type";
import type { AppServices } from "../app-services";

export function listExportJobHandlers(_services: AppServices): JobHandler[] {
  return [];
}
