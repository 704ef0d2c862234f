import {
  IDEMPOTENCY_KEY_HEADER,
  type InterfaceLanguage,
  type SearchAllowance,
  type SearchResponse,
} from "@dogear/contract";
import { Body, Controller, Get, Headers, HttpCode, Post, UploadedFile } from "@nestjs/common";
import { ApiError } from "../common/api-error";
import { Access, type Caller, CurrentCaller } from "../common/caller";
import { PhotoUpload } from "../recognition/photo-upload";
import { AllowanceService } from "./allowance/allowance.service";
import { PreferredLanguage } from "./preferred-language";
import { SearchDto } from "./search.dto";
import { SearchService } from "./search.service";

@Controller("search")
@Access("guest")
export class SearchController {
  constructor(
    private readonly search: SearchService,
    private readonly allowance: AllowanceService,
  ) {}

  @Post()
  @HttpCode(200)
  @PhotoUpload()
  searchQuestion(
    @CurrentCaller() caller: Caller,
    @PreferredLanguage() language: InterfaceLanguage,
    @Body() { text }: SearchDto,
    @UploadedFile() photo?: Express.Multer.File,
    @Headers(IDEMPOTENCY_KEY_HEADER) idempotencyKey?: string,
  ): Promise<SearchResponse> {
    if (photo) {
      return this.search.searchPhoto({ caller, photo: photo.buffer, idempotencyKey }, language);
    }
    if (typeof text === "string") return this.search.searchText(caller, text, language);
    throw new ApiError("INVALID_REQUEST", "Either the file `photo` or `text` is required.");
  }

  @Get("allowance")
  getAllowance(@CurrentCaller() caller: Caller): Promise<SearchAllowance> {
    return this.allowance.getAllowance(caller);
  }
}
