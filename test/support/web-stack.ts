import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export interface WebStackAddresses {
  apiUrl: string;
  /** Opens the browser build, connected to `apiUrl`. */
  appUrl: string;
  databaseUrl: string;
}

/** Server code runs in a child process, because Playwright's loader does not support Nest's decorators. */
function forkScript(fileName: string) {
  return fork(path.join(__dirname, fileName), { execArgv: ["--require", "@swc-node/register"] });
}

/** Builds the browser app, unless SKIP_WEB_EXPORT is set. */
export async function exportWebApp(): Promise<void> {
  if (process.env.SKIP_WEB_EXPORT) return;
  const [exitCode] = await once(forkScript("web-export-process.ts"), "exit");
  if (exitCode !== 0) throw new Error(`The web export exited with code ${exitCode}.`);
}

/** Serves the exported browser app, with an API on a temporary database. */
export async function startWebStack(): Promise<WebStackAddresses & { stop: () => Promise<void> }> {
  const child = forkScript("web-stack-process.ts");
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
