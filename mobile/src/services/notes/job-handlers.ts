import type { JobHandler } from "../../offline/jobs/job-type";
import type { AppServices } from "../app-services";
import { createRecognitionHandlers } from "./recognition-handlers";

export function listNotesJobHandlers({ recognizer }: AppServices): JobHandler[] {
  return createRecognitionHandlers(recognizer);
}
