import type { JobHandler } from "../../offline/jobs/job-type";
import type { AppServices } from "../app-services";
import { downloadQuestionHandler } from "./question-store";

export function listMistakesJobHandlers(_services: AppServices): JobHandler[] {
  return [downloadQuestionHandler];
}
