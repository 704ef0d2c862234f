import "reflect-metadata";
import { type Environment, loadEnvironment, parseSettings } from "../../common/settings";
import { DatabaseSettings } from "../../database/database.settings";
import { assertDatabaseMigrated } from "../../database/migrate-database";
import { runImportCommand } from "./import-command";

async function prepareDatabase(environment: Environment): Promise<string> {
  const { DATABASE_URL } = parseSettings(DatabaseSettings, environment);
  await assertDatabaseMigrated(DATABASE_URL);
  return DATABASE_URL;
}

runImportCommand(process.argv.slice(2), loadEnvironment(), prepareDatabase).then((exitCode) => {
  process.exitCode = exitCode;
});
