import type { MediaLookupResponse, MediaUploadResponse, StorageUsage } from "@dogear/contract";
import type { ApiClient } from "./client";

const TRANSFER_TIMEOUT_MS = 120_000;
const MIN_UPLOAD_BYTES_PER_MS = 10;

interface UploadOptions {
  byteCount: number;
  signal: AbortSignal;
  onProgress: (progress: number) => void;
}

/** `form` has the file in its `file` field. */
export async function uploadMedia(
  api: ApiClient,
  form: FormData,
  { byteCount, signal, onProgress }: UploadOptions,
): Promise<MediaUploadResponse> {
  const response = await api.post<MediaUploadResponse>("/media", form, {
    signal,
    timeout: TRANSFER_TIMEOUT_MS + Math.ceil(byteCount / MIN_UPLOAD_BYTES_PER_MS),
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
  return response.data;
}

export async function downloadMedia(api: ApiClient, key: string): Promise<Uint8Array> {
  const response = await api.get<ArrayBuffer>(`/media/${key}`, {
    responseType: "arraybuffer",
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}

export async function fetchMissingMediaKeys(api: ApiClient, keys: string[]): Promise<string[]> {
  return (await api.post<MediaLookupResponse>("/media/lookup", { keys })).data.missingKeys;
}

export async function fetchStorageUsage(api: ApiClient): Promise<StorageUsage> {
  return (await api.get<StorageUsage>("/media/usage")).data;
}
