import type { INestApplicationContext } from "@nestjs/common";
import { RecognitionService } from "../recognition/recognition.service";
import { warmUpSolvers } from "./find-solution";

/** Loads the recognizer and the solvers, so that the first search is as fast as later ones. */
export async function warmUpSearch(app: INestApplicationContext): Promise<void> {
  warmUpSolvers();
  await app.get(RecognitionService).warmUp();
}
