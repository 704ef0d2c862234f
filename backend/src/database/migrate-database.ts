import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import path from "node:path";
import { Client } from "pg";
import { CONNECTION_TIMEOUT_MS } from "./database.settings";

const MIGRATIONS_DIRECTORY = path.join(__dirname, "../../drizzle");

async function runWithClient<T>(
  databaseUrl: string,
  operation: (client: Client) => Promise<T>,
): Promise<T> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    // The message is empty when every address of the host refuses the connection.
    throw new Error(`Connecting to DATABASE_URL failed: ${cause.message || cause.code}`, { cause });
  });
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

/** Returns the timestamp of the latest applied migration, or 0 if there is none. */
async function readMigrationTimestamp(client: Client): Promise<number> {
  const { rowCount } = await client.query(
    "select where to_regclass('drizzle.__drizzle_migrations') is not null",
  );
  if (rowCount === 0) return 0;
  const { rows } = await client.query<{ timestamp: string | null }>(
    "select max(created_at) as timestamp from drizzle.__drizzle_migrations",
  );
  return Number(rows[0].timestamp);
}

/** Applies pending migrations. Concurrent calls run one after another. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithClient(databaseUrl, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('dogear_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}

/** Accepts a newer database, so that the previous release can restart during an upgrade. */
export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const appliedTimestamp = await runWithClient(databaseUrl, readMigrationTimestamp);
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  if (migrations.some(({ folderMillis }) => folderMillis > appliedTimestamp))
    throw new Error("The database of DATABASE_URL has pending migrations. Run `npm run migrate`.");
}
