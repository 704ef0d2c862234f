import {
  IDEMPOTENCY_KEY_HEADER,
  type InterfaceLanguage,
  type PageSearchResponse,
} from "@dogear/contract";
import { Body, Controller, Headers, HttpCode, Post, UploadedFile } from "@nestjs/common";
import { ApiError } from "../common/api-error";
import { type Caller, CurrentCaller } from "../common/caller";
import { PhotoUpload } from "../recognition/photo-upload";
import { PreferredLanguage } from "../search/preferred-language";
import { PageSearchDto } from "./page-search.dto";
import { PageSearchService } from "./page-search.service";

@Controller("search/page")
export class PageSearchController {
  constructor(private readonly pageSearch: PageSearchService) {}

  @Post()
  @HttpCode(200)
  @PhotoUpload()
  searchPage(
    @CurrentCaller() caller: Caller,
    @PreferredLanguage() language: InterfaceLanguage,
    @Body() { boxes }: PageSearchDto,
    @UploadedFile() photo?: Express.Multer.File,
    @Headers(IDEMPOTENCY_KEY_HEADER) idempotencyKey?: string,
  ): Promise<PageSearchResponse> {
    if (!photo) throw new ApiError("INVALID_REQUEST", "The file `photo` is required.");
    return this.pageSearch.searchPage(
      { caller, photo: photo.buffer, idempotencyKey },
      language,
      boxes,
    );
  }
}
