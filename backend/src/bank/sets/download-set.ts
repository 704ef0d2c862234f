import axios from "axios";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { extract } from "tar";
import type { PublicSet } from "./public-sets";

export const GITHUB_ARCHIVE_URL = "https://codeload.github.com";

const DOWNLOAD_TIMEOUT_MS = 60_000;
const DATA_FILE = /\.(?:jsonl?|png|jpe?g)$/i;

/** Extracts the data files of `set`, at its pinned commit, into `directory`. */
export async function downloadSet(
  set: PublicSet,
  directory: string,
  archiveBaseUrl: string,
): Promise<void> {
  const url = `${archiveBaseUrl}/${set.repository}/tar.gz/${set.commit}`;
  try {
    const response = await axios.get<Readable>(url, {
      responseType: "stream",
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    await pipeline(
      response.data,
      extract({ cwd: directory, strip: 1, strict: true, filter: (name) => DATA_FILE.test(name) }),
    );
  } catch (cause) {
    throw new Error(
      `${url} could not be downloaded (${String(cause)}). ` +
        `Copy the ${set.repository} repository to this machine and pass --from DIR.`,
      { cause },
    );
  }
}
