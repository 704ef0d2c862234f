import type { Environment } from "@dogear/backend/common/settings";
import { type ChildProcess, spawn, type StdioOptions } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const DEV_APP_DIRECTORY = path.join(__dirname, "../app");

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
};

/** Starts the Expo CLI in `projectDirectory`, without telemetry or requests to Expo's servers. */
export function spawnExpo(
  projectDirectory: string,
  args: string[],
  environment: Environment = {},
  stdio: StdioOptions = "inherit",
): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio,
  });
}

export async function runExpo(...options: Parameters<typeof spawnExpo>): Promise<void> {
  const [exitCode] = await once(spawnExpo(...options), "exit");
  if (exitCode !== 0) throw new Error(`expo ${options[1].join(" ")} exited with code ${exitCode}.`);
}
