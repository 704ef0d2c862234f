import { MAX_MEDIA_LOOKUP_KEY_COUNT, MEDIA_KEY_PATTERN } from "@dogear/contract";
import { ArrayMaxSize, IsArray, Matches } from "class-validator";

export class MediaLookupDto {
  @Matches(MEDIA_KEY_PATTERN, { each: true })
  @ArrayMaxSize(MAX_MEDIA_LOOKUP_KEY_COUNT)
  @IsArray()
  keys!: string[];
}
