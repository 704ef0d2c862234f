import { IsIn, IsInt, IsOptional, IsString, Max, Min } from "class-validator";

export class ServerSettings {
  @IsString()
  HOST: string = "0.0.0.0";

  @IsInt()
  @Min(0)
  @Max(65_535)
  PORT: number = 3000;

  @IsIn(["silent", "error", "warn", "info", "debug"])
  LOG_LEVEL: string = "info";

  /** Reverse proxies between the client and this server. */
  @IsInt()
  @Min(0)
  TRUSTED_PROXY_COUNT: number = 0;

  /** Comma-separated browser origins that may call the API. The phone app needs none. */
  @IsOptional()
  @IsString()
  CORS_ORIGINS?: string;

  /** Requests a minute to one route. */
  @IsInt()
  @Min(1)
  RATE_LIMIT_PER_CALLER: number = 600;

  @IsInt()
  @Min(1)
  RATE_LIMIT_PER_ADDRESS: number = 30_000;
}
