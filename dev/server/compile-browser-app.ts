import { once } from "node:events";
import { createServer } from "node:net";
import { setTimeout } from "node:timers/promises";
import { DEV_APP_DIRECTORY, spawnExpo } from "./expo-cli";
import { listenOnLoopback } from "./listen-on-loopback";

const POLL_INTERVAL_MS = 250;
/** The URL of a bundle, in the page's script tag or in another bundle's dynamic import. */
const BUNDLE_PATH = /"(\/[^"]+\.bundle\?platform=web[^"]*)"/g;

async function findFreePort(): Promise<string> {
  const server = createServer();
  const [, port] = (await listenOnLoopback(server)).split(":");
  await once(server.close(), "close");
  return port;
}

function isReachable(url: string): Promise<boolean> {
  return fetch(url).then(
    () => true,
    () => false,
  );
}

async function requestAllBundles(origin: string): Promise<void> {
  const paths = new Set(["/"]);
  // The loop also visits the paths that it adds.
  for (const path of paths) {
    const source = await (await fetch(origin + path)).text();
    for (const [, bundlePath] of source.matchAll(BUNDLE_PATH)) paths.add(bundlePath);
  }
}

/**
 * Fills Metro's cache through a temporary dev server. Metro compiles on request, so with an empty
 * cache the page would stay blank for over a minute.
 */
export async function compileBrowserApp(): Promise<void> {
  const port = await findFreePort();
  const origin = `http://localhost:${port}`;
  const expo = spawnExpo(DEV_APP_DIRECTORY, ["start", "--port", port, "--host", "localhost"], {}, [
    "ignore",
    "ignore",
    "inherit",
  ]);
  process.once("exit", () => expo.kill());
  try {
    while (expo.exitCode === null && !(await isReachable(origin)))
      await setTimeout(POLL_INTERVAL_MS);
    await requestAllBundles(origin);
  } finally {
    expo.kill();
  }
}
