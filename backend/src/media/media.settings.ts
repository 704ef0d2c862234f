import { IsOptional, IsString, IsUrl } from "class-validator";

export class DiskSettings {
  @IsString({ message: "MEDIA_DIR or S3_ENDPOINT must be set" })
  MEDIA_DIR!: string;
}

export class S3Settings {
  @IsUrl({ protocols: ["http", "https"], require_protocol: true, require_tld: false })
  S3_ENDPOINT!: string;

  /** An existing private bucket. */
  @IsString()
  S3_BUCKET!: string;

  @IsString()
  S3_ACCESS_KEY!: string;

  @IsString()
  S3_SECRET_KEY!: string;

  /** When unset, the client asks the server for the bucket's region. */
  @IsOptional()
  @IsString()
  S3_REGION?: string;
}
