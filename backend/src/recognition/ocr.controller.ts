import type { OcrResponse } from "@dogear/contract";
import {
  Body,
  Controller,
  HttpCode,
  HttpStatus,
  Post,
  UploadedFile,
  UseGuards,
  UseInterceptors,
} from "@nestjs/common";
import { ApiError } from "../common/api-error";
import { ImageUploadInterceptor } from "../images/image-upload.interceptor";
import { OcrRequestDto } from "./ocr.dto";
import { RecognitionCapacityGuard } from "./recognition-capacity.guard";
import { RecognitionService } from "./recognition.service";

@Controller("ocr")
export class OcrController {
  constructor(private readonly recognition: RecognitionService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @UseGuards(RecognitionCapacityGuard)
  @UseInterceptors(ImageUploadInterceptor("photo"))
  recognizeText(
    @Body() { lang }: OcrRequestDto,
    @UploadedFile() photo?: Express.Multer.File,
  ): Promise<OcrResponse> {
    if (!photo) throw new ApiError("INVALID_REQUEST", "The multipart file `photo` is required.");
    return this.recognition.recognizeTextPhoto(photo.buffer, lang);
  }
}
