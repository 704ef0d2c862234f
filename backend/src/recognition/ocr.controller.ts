import type { OcrResponse } from "@dogear/contract";
import { Body, Controller, HttpCode, Post, UploadedFile } from "@nestjs/common";
import { ApiError } from "../common/api-error";
import { OcrRequestDto } from "./ocr.dto";
import { PhotoUpload } from "./photo-upload";
import { RecognitionService } from "./recognition.service";

@Controller("ocr")
export class OcrController {
  constructor(private readonly recognition: RecognitionService) {}

  @Post()
  @HttpCode(200)
  @PhotoUpload()
  recognizeText(
    @Body() { lang }: OcrRequestDto,
    @UploadedFile() photo?: Express.Multer.File,
  ): Promise<OcrResponse> {
    if (!photo) throw new ApiError("INVALID_REQUEST", "The multipart file `photo` is required.");
    return this.recognition.recognizeTextPhoto(photo.buffer, lang);
  }
}
