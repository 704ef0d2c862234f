import type { SharingService } from "@dogear/mobile/src/device/sharing/sharing-service";

const CHUNK_BYTE_COUNT = 4 * 2 ** 20;

/** Hands `bytes` to the browser a chunk at a time, so the page never holds a second copy. */
async function createBlob(bytes: Uint8Array, type: string): Promise<Blob> {
  const chunks: Blob[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = new Blob([bytes.subarray(offset, offset + CHUNK_BYTE_COUNT) as BlobPart]);
    // A read resolves once the browser process has taken the chunk.
    await chunk.slice(0, 1).arrayBuffer();
    chunks.push(chunk);
  }
  return new Blob(chunks, { type });
}

/** Downloads the file in place of opening a share sheet. */
export const browserSharingService: SharingService = {
  async shareFile({ fileName, mimeType, bytes }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(await createBlob(bytes, mimeType));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
