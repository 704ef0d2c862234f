import type { InterfaceLanguage, Solution } from "@dogear/contract";
import { solveProblem } from "@dogear/curriculum/solver";
import { convertQueryToPlainText } from "@dogear/text";
import type { RecognizedPage } from "@dogear/vision";
import { Logger } from "@nestjs/common";

const MIN_CONFIDENCE = 0.9;
const MATH_CHARACTER = /[^\s\p{Script=Han}]/u;

const logger = new Logger("findSolution");

function isReadingDoubtful(page: RecognizedPage): boolean {
  return page.lines
    .flatMap((line) => line.characters)
    .some(({ text, confidence }) => confidence < MIN_CONFIDENCE && MATH_CHARACTER.test(text));
}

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
    const solution = solveProblem(page ? text : convertQueryToPlainText(text), language);
    return (
      solution && { ...solution, needsConfirmation: page !== undefined && isReadingDoubtful(page) }
    );
  } catch (error) {
    logger.error(error);
    return null;
  }
}
