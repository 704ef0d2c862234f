import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import path from "node:path";
import { Client } from "pg";

const MIGRATIONS_DIRECTORY = path.join(__dirname, "../../drizzle");

/** Applies pending migrations. Concurrent calls run one after another. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('dogear_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
