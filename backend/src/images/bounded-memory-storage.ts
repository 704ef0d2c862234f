import type { Request } from "express";
import type { StorageEngine } from "multer";
import { finished } from "node:stream";
import { createBusyError } from "../common/api-error";

/**
 * Buffers uploads as multer's memory storage does, but refuses one with BUSY when those of the
 * unanswered requests exceed `maxBytes`. It counts received bytes, so a slow upload reserves nothing.
 */
export function createBoundedMemoryStorage(maxBytes: number): StorageEngine {
  let totalBytes = 0;

  async function bufferFile(request: Request, file: Express.Multer.File): Promise<Buffer> {
    const chunks: Buffer[] = [];
    let fileBytes = 0;
    try {
      // Destroying the stream would make multer report an AbortError instead of BUSY.
      for await (const chunk of file.stream.iterator({ destroyOnReturn: false })) {
        if (totalBytes + chunk.length > maxBytes)
          throw createBusyError(`The uploads in progress exceed ${maxBytes} bytes.`);
        chunks.push(chunk);
        fileBytes += chunk.length;
        totalBytes += chunk.length;
      }
    } catch (error) {
      totalBytes -= fileBytes;
      throw error;
    }
    finished(request.res ?? request, () => (totalBytes -= fileBytes));
    return Buffer.concat(chunks);
  }

  return {
    _handleFile: (request, file, callback) =>
      bufferFile(request, file).then(
        (buffer) => callback(null, { buffer, size: buffer.length }),
        callback,
      ),
    _removeFile: (_request, _file, callback) => callback(null),
  };
}
