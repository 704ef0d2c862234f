import { toByteArray } from "base64-js";
import type { TransferredFileName } from "../../src/device/recognizer/protocol";

const chunksByFileName = new Map<TransferredFileName, Blob[]>();

export function decodeBase64(base64: string): Blob {
  return new Blob([toByteArray(base64) as BlobPart]);
}

export function appendChunk(fileName: TransferredFileName, base64: string): void {
  const chunks = chunksByFileName.get(fileName) ?? [];
  chunksByFileName.set(fileName, [...chunks, decodeBase64(base64)]);
}

/** Returns a transferred file, and releases its chunks. */
export function takeFile(fileName: TransferredFileName, mimeType?: string): Blob {
  const chunks = chunksByFileName.get(fileName);
  if (!chunks) throw new Error(`The file "${fileName}" has not been transferred.`);
  chunksByFileName.delete(fileName);
  return new Blob(chunks, { type: mimeType });
}

export function takeScriptUrl(fileName: TransferredFileName): string {
  return URL.createObjectURL(takeFile(fileName, "text/javascript"));
}
