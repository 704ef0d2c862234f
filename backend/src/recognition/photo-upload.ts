import { applyDecorators, UseGuards, UseInterceptors } from "@nestjs/common";
import { ImageUploadInterceptor } from "../images/image-upload.interceptor";
import { RecognitionCapacityGuard } from "./recognition-capacity.guard";

/** Buffers the file `photo` for `@UploadedFile()`, unless the recognition queue is full. */
export function PhotoUpload(): MethodDecorator {
  return applyDecorators(
    UseGuards(RecognitionCapacityGuard),
    UseInterceptors(ImageUploadInterceptor("photo")),
  );
}
