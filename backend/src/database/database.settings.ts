import { Matches } from "class-validator";

export class DatabaseSettings {
  @Matches(/^postgres(ql)?:\/\//, { message: "DATABASE_URL must be a postgresql:// URL" })
  DATABASE_URL!: string;
}
