import { BYTES_PER_MB } from "./limits";

export const MAX_PDF_BYTES = 200 * BYTES_PER_MB;
export const MAX_MEDIA_LOOKUP_KEY_COUNT = 1_000;

/** A file that several kinds of record use is counted under the first of them. */
export const STORAGE_KINDS = ["documents", "mistakes", "exports", "history", "other"] as const;
export type StorageKind = (typeof STORAGE_KINDS)[number];

export interface MediaFormat {
  extension: "jpg" | "png" | "webp" | "pdf";
  contentType: string;
  /** Matches the first `MEDIA_SIGNATURE_LENGTH` bytes, read as Latin-1. */
  signature: RegExp;
}

export const MEDIA_SIGNATURE_LENGTH = 12;

const MEDIA_FORMATS: MediaFormat[] = [
  { extension: "jpg", contentType: "image/jpeg", signature: /^\xff\xd8\xff/ },
  { extension: "png", contentType: "image/png", signature: /^\x89PNG/ },
  { extension: "webp", contentType: "image/webp", signature: /^RIFF[^]{4}WEBP/ },
  { extension: "pdf", contentType: "application/pdf", signature: /^%PDF-/ },
];

export const MEDIA_KEY_PATTERN = /^[0-9a-f]{64}\.(jpg|png|webp|pdf)$/;

export function detectMediaFormat(bytes: Uint8Array): MediaFormat | undefined {
  const header = String.fromCharCode(...bytes.subarray(0, MEDIA_SIGNATURE_LENGTH));
  return MEDIA_FORMATS.find((format) => format.signature.test(header));
}

/** A key depends only on the file's content, so an offline phone and the server agree on it. */
export function formatMediaKey(sha256Hex: string, format: MediaFormat): string {
  return `${sha256Hex}.${format.extension}`;
}

export function isMediaKey(value: unknown): value is string {
  return typeof value === "string" && MEDIA_KEY_PATTERN.test(value);
}

export function getMediaContentType(key: string): string {
  const format = MEDIA_FORMATS.find(({ extension }) => key.endsWith(`.${extension}`));
  if (!format) throw new Error(`key "${key}" is not a media key.`);
  return format.contentType;
}
