import { readFile } from "node:fs/promises";
import type { AppDriver } from "./app-driver";

/** Runs `action` and returns the file that it shares. The browser build shares by downloading. */
export async function receiveSharedFile({ page }: AppDriver, action: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent("download"), action()]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
