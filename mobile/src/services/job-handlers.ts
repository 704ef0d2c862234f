import type { JobHandler } from "../offline/jobs/job-type";
import type { AppServices } from "./app-services";
import { downloadFigureHandler } from "./figures/figure-store";
import { searchHandler } from "./search/search-job";
import { listMistakesJobHandlers } from "./mistakes/job-handlers";
import { listNotesJobHandlers } from "./notes/job-handlers";
import { listPickJobHandlers } from "./pick/job-handlers";
import { listScannerJobHandlers } from "./scanner/job-handlers";
import { listTranslateJobHandlers } from "./translate/job-handlers";

export function listJobHandlers(services: AppServices): JobHandler[] {
  return [
    searchHandler,
    downloadFigureHandler,
    ...listMistakesJobHandlers(services),
    ...listNotesJobHandlers(services),
    ...listPickJobHandlers(services),
    ...listScannerJobHandlers(services),
    ...listTranslateJobHandlers(services),
  ];
}
