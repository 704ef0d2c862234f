import { IDEMPOTENCY_KEY_HEADER } from "@dogear/contract";
import { Body, Controller, Headers, Post, UploadedFile, UseInterceptors } from "@nestjs/common";
import { Throttle } from "@nestjs/throttler";
import { Access, type Caller, CurrentCaller } from "../common/caller";
import { ImageUploadInterceptor } from "../images/image-upload.interceptor";
import { FeedbackDto } from "./feedback.dto";
import { FeedbackService } from "./feedback.service";

const LIMIT_PER_MINUTE = 20;

@Controller("feedback")
export class FeedbackController {
  constructor(private readonly feedbackService: FeedbackService) {}

  @Post()
  @Access("guest")
  @Throttle({ caller: { limit: LIMIT_PER_MINUTE } })
  @UseInterceptors(ImageUploadInterceptor("screenshot"))
  submitFeedback(
    @CurrentCaller() caller: Caller,
    @Body() { text }: FeedbackDto,
    @UploadedFile() screenshot?: Express.Multer.File,
    @Headers(IDEMPOTENCY_KEY_HEADER) idempotencyKey?: string,
  ): Promise<void> {
    return this.feedbackService.submitFeedback(caller, {
      text,
      screenshot: screenshot?.buffer,
      idempotencyKey,
    });
  }
}
