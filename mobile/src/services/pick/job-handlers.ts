import type { JobHandler } from "../../offline/jobs/job-type";
import type { AppServices } from "../app-services";
import { findSolutionsHandler } from "./solution-job";

export function listPickJobHandlers(_services: AppServices): JobHandler[] {
  return [findSolutionsHandler];
}
