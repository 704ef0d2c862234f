import { Global, Module } from "@nestjs/common";
import { provideSettings } from "../common/settings";
import { DatabaseService } from "./database.service";
import { DatabaseSettings } from "./database.settings";

@Global()
@Module({
  providers: [provideSettings(DatabaseSettings), DatabaseService],
  exports: [DatabaseService],
})
export class DatabaseModule {}
