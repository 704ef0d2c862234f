import { IsInt, IsOptional, IsString, Matches, Min, ValidateIf } from "class-validator";

export class ModelServerSettings {
  /** Without it, translation and explanations are unavailable. */
  @IsOptional()
  @Matches(/^https?:\/\/[^\s@]+\/v1\/?$/, {
    message: "MODEL_SERVER_URL must be an http(s) URL that ends in /v1 and has no credentials",
  })
  MODEL_SERVER_URL?: string;

  @ValidateIf((settings: ModelServerSettings) => settings.MODEL_SERVER_URL !== undefined)
  @IsString({ message: "MODEL_NAME is required with MODEL_SERVER_URL" })
  MODEL_NAME?: string;

  /** Sent to the model server as a bearer token. */
  @IsOptional()
  @IsString()
  MODEL_SERVER_KEY?: string;

  /** The model server's context length. The default is Ollama's. */
  @IsInt()
  @Min(1)
  MODEL_CONTEXT_TOKENS: number = 4_096;

  /** Requests that one API instance has open at the model server. */
  @IsInt()
  @Min(1)
  MODEL_CONCURRENCY: number = 4;

  /** Translations and explanations a day, for one account or guest. */
  @IsInt()
  @Min(1)
  AI_LIMIT_PER_CALLER: number = 100;

  /** The same for all callers together. */
  @IsInt()
  @Min(1)
  AI_LIMIT_OVERALL: number = 10_000;
}
