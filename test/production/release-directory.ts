import type { Environment } from "@dogear/backend/common/settings";
import { execFile } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");

/** Lists what the Dockerfile copies into its final image, so that the check covers that list. */
function listReleasePaths() {
  const dockerfile = readFileSync(path.join(PROJECT_DIRECTORY, "Dockerfile"), "utf8");
  const runtimeStages = dockerfile.split(/^FROM /m).filter((stage) => !stage.includes("AS build"));
  const copyInstructions = runtimeStages
    .join("")
    .matchAll(/^COPY (?:--from=\S+ \/app\/)?(.+) \S+$/gm);
  return [...copyInstructions].flatMap(([, sources]) => sources.split(" "));
}

/** Runs npm without the loader and the project paths that Jest's environment holds. */
export function runNpm(directory: string, args: string[], environment: Environment = {}) {
  const { NODE_OPTIONS, npm_config_local_prefix, ...inheritedEnvironment } = process.env;
  const env = { ...inheritedEnvironment, ...environment };
  return promisify(execFile)("npm", args, { cwd: directory, env });
}

/** Copies the output of `npm run build` to a new directory, with production dependencies only. */
export async function createReleaseDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "dogear-release-"));
  for (const releasePath of listReleasePaths()) {
    cpSync(path.join(PROJECT_DIRECTORY, releasePath), path.join(directory, releasePath), {
      recursive: true,
    });
  }
  await runNpm(directory, ["ci", "--omit=dev", "--prefer-offline", "--no-audit", "--no-fund"]);
  return directory;
}
