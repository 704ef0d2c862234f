import { MAX_PHOTO_BYTES } from "@dogear/contract";
import type { NestInterceptor, Type } from "@nestjs/common";
import { FileInterceptor } from "@nestjs/platform-express";

const MAX_FIELD_COUNT = 16;
const MAX_FIELD_BYTES = 65_536;

/** Buffers the multipart file `fieldName` for `@UploadedFile()`, or fails with FILE_TOO_LARGE. */
export function ImageUploadInterceptor(fieldName: string): Type<NestInterceptor> {
  return FileInterceptor(fieldName, {
    limits: {
      fileSize: MAX_PHOTO_BYTES,
      files: 1,
      fields: MAX_FIELD_COUNT,
      fieldSize: MAX_FIELD_BYTES,
    },
  });
}
