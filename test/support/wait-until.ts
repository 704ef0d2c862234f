import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 45_000;

export async function waitUntil(condition: () => boolean | Promise<boolean>) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`condition is still false after ${TIMEOUT_MS} ms.`);
    await sleep(POLL_INTERVAL_MS);
  }
}
