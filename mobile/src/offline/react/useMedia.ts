import { useEffect, useState } from "react";
import { hasErrorCode } from "../../api/api-error";
import { uploadJob } from "../media/upload-queue";
import type { Scope } from "../scope";
import { useJob } from "./useJobs";
import { useScope } from "./useSession";

/**
 * - `none`: there is no key.
 * - `loading`: the file is being looked up or downloaded.
 * - `not_uploaded`: only another phone has the file.
 * - `unreachable`: the download failed, usually for lack of a network.
 */
export type MediaState =
  | { status: "local"; uri: string }
  | { status: "none" | "loading" | "not_uploaded" | "unreachable"; uri?: undefined };

export interface UploadState {
  /** `blocked` is by the storage quota. */
  status: "waiting" | "uploading" | "blocked" | "failed";
  /** From 0 to 1. */
  progress: number;
}

async function loadMediaState(scope: Scope, key: string): Promise<MediaState> {
  try {
    return { status: "local", uri: await scope.media.getFileUri(key) };
  } catch (error) {
    return { status: hasErrorCode(error, "NOT_FOUND") ? "not_uploaded" : "unreachable" };
  }
}

/** Resolves `key` to a URI, downloading the file if needed. It retries after each sync. */
export function useMedia(key: string | null | undefined): MediaState {
  const scope = useScope();
  const [result, setResult] = useState<{ scope: Scope; key: string; state: MediaState }>();

  useEffect(() => {
    if (!key) return;
    let isMounted = true;
    const refreshState = async () => {
      const state = await loadMediaState(scope, key);
      if (!isMounted) return;
      setResult({ scope, key, state });
      if (state.status !== "local") scope.events.once("synced", refreshState);
    };
    void refreshState();
    return () => {
      isMounted = false;
      scope.events.off("synced", refreshState);
    };
  }, [scope, key]);

  if (!key) return { status: "none" };
  return result?.scope === scope && result.key === key ? result.state : { status: "loading" };
}

/** Returns null when this phone has nothing to upload for `key`. */
export function useUploadState(key: string | null | undefined): UploadState | null {
  const job = useJob(uploadJob, key ?? "");
  if (!job) return null;
  const { status, errorCode, progress } = job;
  if (errorCode === "QUOTA_EXCEEDED") return { status: "blocked", progress };
  if (status === "failed") return { status, progress };
  return { status: status === "running" ? "uploading" : "waiting", progress };
}
