import axios from "axios";
import { createHash } from "node:crypto";
import path from "node:path";
import type { RemoteFile } from "./model-sources";

/** Applies to connecting and to each stall, not to the whole download. */
const TIMEOUT_MS = 10_000;

export type ProgressReporter = (message: string) => void;

/** Downloads `file` into memory, and throws unless it has the expected hash. */
export async function downloadFile(
  file: RemoteFile,
  reportProgress: ProgressReporter,
): Promise<Buffer> {
  const { data } = await axios
    .get<Buffer>(file.url, {
      responseType: "arraybuffer",
      timeout: TIMEOUT_MS,
      maxContentLength: file.byteCount,
      onDownloadProgress: ({ loaded }) =>
        reportProgress(
          `${path.basename(file.url)}: ${Math.floor((100 * loaded) / file.byteCount)}%`,
        ),
    })
    .catch((cause: Error) => {
      throw new Error(`Downloading ${file.url} failed: ${cause.message}`, { cause });
    });
  const sha256 = createHash("sha256").update(data).digest("hex");
  if (sha256 !== file.sha256)
    throw new Error(`${file.url} has SHA-256 ${sha256}; expected ${file.sha256}.`);
  return data;
}
