import { IsInt, Matches, Min } from "class-validator";

export const CONNECTION_TIMEOUT_MS = 10_000;

export class DatabaseSettings {
  @Matches(/^postgres(ql)?:\/\//, { message: "DATABASE_URL must be a postgresql:// URL" })
  DATABASE_URL!: string;

  /** The connections that one instance opens at most. */
  @IsInt()
  @Min(2)
  DATABASE_POOL_SIZE: number = 10;

  /** A connection whose query takes longer is closed. 0 disables the timeout. */
  @IsInt()
  @Min(0)
  DATABASE_QUERY_TIMEOUT_MS: number = 25_000;
}
