import {
  MAX_PDF_BYTES,
  type MediaLookupResponse,
  type MediaUploadResponse,
  type StorageUsage,
} from "@dogear/contract";
import {
  Body,
  Controller,
  Get,
  HttpCode,
  Param,
  Post,
  Res,
  UploadedFile,
  UseInterceptors,
} from "@nestjs/common";
import { FileInterceptor } from "@nestjs/platform-express";
import { Throttle } from "@nestjs/throttler";
import type { Response } from "express";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { pipeline } from "node:stream/promises";
import { ApiError } from "../common/api-error";
import { CurrentUserId } from "../common/caller";
import { MediaLookupDto } from "./media.dto";
import { MediaService } from "./media.service";
import { hasSystemErrorCode } from "./object-store/object-store";
import { prepareUpload } from "./prepare-upload";
import { StorageUsageService } from "./storage-usage.service";

const UPLOAD_LIMITS = { fileSize: MAX_PDF_BYTES, files: 1, fields: 8, fieldSize: 1_024 };
/** A new phone downloads a thousand thumbnails while its user opens pages. */
const MAX_DOWNLOADS_PER_MINUTE = 3_000;

@Controller("media")
export class MediaController {
  constructor(
    private readonly media: MediaService,
    private readonly usage: StorageUsageService,
  ) {}

  @Post()
  @HttpCode(200)
  @UseInterceptors(FileInterceptor("file", { dest: tmpdir(), limits: UPLOAD_LIMITS }))
  async uploadFile(
    @CurrentUserId() userId: string,
    @UploadedFile() file: Express.Multer.File | undefined,
  ): Promise<MediaUploadResponse> {
    if (!file) throw new ApiError("INVALID_REQUEST", "The multipart field `file` is required.");
    try {
      return await this.media.storeFile(userId, await prepareUpload(file));
    } finally {
      await rm(file.path, { force: true });
    }
  }

  @Post("lookup")
  @HttpCode(200)
  async lookUpKeys(
    @CurrentUserId() userId: string,
    @Body() { keys }: MediaLookupDto,
  ): Promise<MediaLookupResponse> {
    return { missingKeys: await this.media.listMissingKeys(userId, keys) };
  }

  @Get("usage")
  getUsage(@CurrentUserId() userId: string): Promise<StorageUsage> {
    return this.usage.getUsage(userId);
  }

  @Get(":key")
  @Throttle({ caller: { limit: MAX_DOWNLOADS_PER_MINUTE } })
  async downloadFile(
    @CurrentUserId() userId: string,
    @Param("key") key: string,
    @Res() response: Response,
  ): Promise<void> {
    const { contentType, byteCount, content } = await this.media.openFile(userId, key);
    // The system's HTTP cache is shared by every account on a tablet.
    response.type(contentType).set({ "Content-Length": byteCount, "Cache-Control": "no-store" });
    await pipeline(content, response).catch((error: unknown) => {
      const isClientDisconnect = hasSystemErrorCode(error, "ERR_STREAM_PREMATURE_CLOSE");
      if (!isClientDisconnect) throw error;
    });
  }
}
