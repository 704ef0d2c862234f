import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join, sep } from "node:path";

export interface DataFile {
  /** `<subject>/<topic>/<knowledge point>.yaml`, relative to the data directory. */
  path: string;
  content: string;
}

const DATA_DIRECTORY = join(__dirname, "../../data");

/** Increment when a code change alters the records that the same data expands to. */
const ENGINE_REVISION = 1;

export function readDataFiles(): DataFile[] {
  return readdirSync(DATA_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((path) => /\.ya?ml$/.test(path))
    .map((path) => path.replaceAll(sep, "/"))
    .sort()
    .map((path) => ({ path, content: readFileSync(join(DATA_DIRECTORY, path), "utf8") }));
}

/** Returns a hash that changes whenever the records do. It parses no file. */
export function getCurriculumVersion(): string {
  const hash = createHash("sha256").update(String(ENGINE_REVISION));
  for (const { path, content } of readDataFiles()) hash.update(path).update(content);
  return hash.digest("hex");
}
