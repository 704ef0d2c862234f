import type { InterfaceLanguage, Solution } from "@dogear/contract";
import { solveFamilyQuestion } from "@dogear/curriculum";
import { mayHaveCubeRoot, mayStartWithDecimal, solveProblem } from "@dogear/curriculum/solver";
import { convertQueryToPlainText } from "@dogear/text";
import type { RecognizedPage } from "@dogear/vision";
import { isReadingDoubtful } from "@dogear/vision/math-layout";
import { Logger } from "@nestjs/common";

const logger = new Logger("findSolution");

/**
 * Computes the solution of `text`, which was recognized from `page` or else typed. A solver's
 * failure is logged and gives null, because the bank's matches are still worth returning.
 */
export function findSolution(
  text: string,
  language: InterfaceLanguage,
  page?: RecognizedPage,
): Solution | null {
  try {
    const plainText = page ? text : convertQueryToPlainText(text);
    const solution = solveProblem(plainText, language) ?? solveFamilyQuestion(text);
    if (!solution) return null;
    const isDoubtful = page ? isReadingDoubtful(page.lines) : mayStartWithDecimal(text);
    return { ...solution, needsConfirmation: isDoubtful || mayHaveCubeRoot(plainText) };
  } catch (error) {
    logger.error(error);
    return null;
  }
}

/** Compiles the grammar and loads the question families, which the first search would otherwise do. */
export function warmUpSolvers(): void {
  solveProblem("1+1");
  solveFamilyQuestion("");
}
