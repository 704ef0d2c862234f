import { BYTES_PER_MB, MAX_PHOTO_BYTES } from "@dogear/contract";
import type { NestInterceptor, Type } from "@nestjs/common";
import { FileInterceptor } from "@nestjs/platform-express";
import { createBoundedMemoryStorage } from "./bounded-memory-storage";

const MAX_FIELD_COUNT = 16;
const MAX_FIELD_BYTES = 65_536;

// All routes share it, because it bounds the memory of the process.
const storage = createBoundedMemoryStorage(200 * BYTES_PER_MB);

/** Buffers the multipart file `fieldName` for `@UploadedFile()`, or fails with FILE_TOO_LARGE. */
export function ImageUploadInterceptor(fieldName: string): Type<NestInterceptor> {
  return FileInterceptor(fieldName, {
    storage,
    limits: {
      fileSize: MAX_PHOTO_BYTES,
      files: 1,
      fields: MAX_FIELD_COUNT,
      fieldSize: MAX_FIELD_BYTES,
    },
  });
}
