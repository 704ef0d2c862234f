export function waitForTimeout(timeoutMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, timeoutMs));
}

/** Lets the screen render and handle touches between the synchronous steps of a long task. */
export function yieldToEventLoop(): Promise<void> {
  return waitForTimeout(0);
}
