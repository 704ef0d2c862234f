import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export interface WebStackAddresses {
  apiUrl: string;
  /** Opens the browser build, connected to `apiUrl`. */
  appUrl: string;
  databaseUrl: string;
}

/**
 * Builds and serves the browser app, with an API on a temporary database. They run in a child
 * process because Playwright's TypeScript loader does not support Nest's decorators.
 */
export async function startWebStack(): Promise<WebStackAddresses & { stop: () => Promise<void> }> {
  const child = fork(path.join(__dirname, "web-stack-process.ts"), {
    execArgv: ["--require", "@swc-node/register"],
  });
  const exited = once(child, "exit");
  const addresses = await new Promise<WebStackAddresses>((resolve, reject) => {
    child.once("message", resolve);
    child.once("exit", (exitCode) =>
      reject(new Error(`The web stack exited with code ${exitCode}.`)),
    );
  });
  return {
    ...addresses,
    stop: async () => {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}
