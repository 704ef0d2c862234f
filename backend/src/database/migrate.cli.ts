import "reflect-metadata";
import { loadEnvironment, parseSettings } from "../common/settings";
import { DatabaseSettings } from "./database.settings";
import { migrateDatabase } from "./migrate-database";

async function main(): Promise<void> {
  await migrateDatabase(parseSettings(DatabaseSettings, loadEnvironment()).DATABASE_URL);
  console.log("The database is up to date.");
}

main().catch((error: Error) => {
  // Drizzle's message is the failed statement, and its cause is PostgreSQL's reason.
  console.error(error.message, error.cause instanceof Error ? `\n${error.cause.message}` : "");
  process.exit(1);
});
