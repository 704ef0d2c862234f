import { yieldToEventLoop } from "../timers";
import type { FontLoader } from "./fonts/font-loader";

/** How long a build may run before it lets the screen render and handle touches. */
const TIME_SLICE_MS = 100;

export class BuildCanceledError extends Error {}

/** Takes the finished fraction of a task. It rejects once the build has been canceled. */
export type ProgressReporter = (progress: number) => Promise<void>;

export interface BuildContext {
  loadFont: FontLoader;
  reportProgress: ProgressReporter;
}

/** Creates a reporter that yields to the event loop, and calls `onProgress`, once a time slice. */
export function createProgressReporter(
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): ProgressReporter {
  let sliceStartTime = performance.now();
  return async (progress) => {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress(progress);
      await yieldToEventLoop();
      sliceStartTime = performance.now();
    }
    if (signal.aborted) throw new BuildCanceledError("The build's signal was aborted.");
  };
}

/** Returns the reporter of a stage that covers `start` to `end` of the whole task. */
export function createStageReporter(
  reportProgress: ProgressReporter,
  start: number,
  end: number,
): ProgressReporter {
  return (progress) => reportProgress(start + progress * (end - start));
}

/** Maps `items` one at a time, and reports progress after each. */
export async function mapWithProgress<Item, Result>(
  items: readonly Item[],
  reportProgress: ProgressReporter,
  mapItem: (item: Item, index: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    results.push(await mapItem(item, index));
    await reportProgress((index + 1) / items.length);
  }
  return results;
}
