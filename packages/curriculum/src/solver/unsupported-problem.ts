/** The text is ambiguous, past a limit, or not a kind of problem that the solver works. */
export class UnsupportedProblemError extends Error {}

export function assertSupported(condition: unknown, message: string): asserts condition {
  if (!condition) throw new UnsupportedProblemError(message);
}
