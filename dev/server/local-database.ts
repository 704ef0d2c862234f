import type { Environment } from "@dogear/backend/common/settings";
import { migrateDatabase } from "@dogear/backend/database/migrate-database";
import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { Client, escapeIdentifier, type QueryResult } from "pg";

const DEV_DATABASE_NAME = "dogear_dev";
const SOCKET_DIRECTORIES = ["/var/run/postgresql", "/run/postgresql", "/tmp"];

/** Returns DATABASE_URL, or else the server that `psql` would connect to. */
function getServerUrl(environment: Environment): string {
  if (environment.DATABASE_URL) return environment.DATABASE_URL;
  const port = environment.PGPORT ?? "5432";
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${port}`),
  );
  const parameters = new URLSearchParams({
    host: environment.PGHOST ?? socketDirectory ?? "localhost",
    port,
    user: environment.PGUSER ?? userInfo().username,
  });
  return `postgresql://localhost/postgres?${parameters}`;
}

function replaceDatabaseName(serverUrl: string, databaseName: string): string {
  const url = new URL(serverUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runAdminQuery(
  serverUrl: string,
  sql: string,
  values?: string[],
): Promise<QueryResult> {
  const client = new Client(serverUrl);
  try {
    await client.connect();
    return await client.query(sql, values);
  } catch (cause) {
    throw new Error(
      `PostgreSQL is not usable (${String(cause)}). Start it, or set DATABASE_URL to a role with ` +
        "CREATEDB, for example postgresql://user:password@localhost:5432/dogear.",
      { cause },
    );
  } finally {
    await client.end();
  }
}

/** Returns the URL of the migrated dev database: DATABASE_URL, or else a local `dogear_dev`. */
export async function prepareDevDatabase(environment: Environment): Promise<string> {
  const databaseUrl =
    environment.DATABASE_URL || (await createLocalDevDatabase(getServerUrl(environment)));
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}

async function createLocalDevDatabase(serverUrl: string): Promise<string> {
  const { rowCount } = await runAdminQuery(
    serverUrl,
    "select from pg_database where datname = $1",
    [DEV_DATABASE_NAME],
  );
  if (rowCount === 0) await createDatabase(serverUrl, DEV_DATABASE_NAME);
  return replaceDatabaseName(serverUrl, DEV_DATABASE_NAME);
}

async function createDatabase(serverUrl: string, databaseName: string): Promise<void> {
  await runAdminQuery(
    serverUrl,
    `create database ${escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
  );
}

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates an empty, migrated database for one test file or benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = getServerUrl(process.env);
  const databaseName = `dogear_tmp_${randomBytes(6).toString("hex")}`;
  await createDatabase(serverUrl, databaseName);
  const url = replaceDatabaseName(serverUrl, databaseName);
  await migrateDatabase(url);
  return {
    url,
    drop: async () => {
      await runAdminQuery(
        serverUrl,
        `drop database ${escapeIdentifier(databaseName)} with (force)`,
      );
    },
  };
}
