import type { InterfaceLanguage, Solution } from "@dogear/contract";
import { isWorkingCorrect } from "./checking/check-working";
import { formatSolution } from "./formatting/format-solution";
import { workProblem } from "./methods/work-problem";
import { readProblem } from "./reading/read-problem";
import { UnsupportedProblemError } from "./unsupported-problem";

/**
 * Works the one math problem that makes up the whole of `text`, which is plain text. Returns null
 * if the text is anything else, is ambiguous, or if a step fails its check. `fallbackLanguage`
 * applies when the text has no words.
 */
export function solveProblem(
  text: string,
  fallbackLanguage: InterfaceLanguage = "en",
): Omit<Solution, "needsConfirmation"> | null {
  try {
    const { problem, language } = readProblem(text);
    const working = workProblem(problem);
    if (!isWorkingCorrect(problem, working)) return null;
    return formatSolution(problem, working, language ?? fallbackLanguage);
  } catch (error) {
    if (error instanceof UnsupportedProblemError) return null;
    throw error;
  }
}
