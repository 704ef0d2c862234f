import { Injectable, Logger, type OnApplicationShutdown } from "@nestjs/common";
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import { Pool } from "pg";
import { isDatabaseOutage } from "./database-outage";
import { CONNECTION_TIMEOUT_MS, DatabaseSettings } from "./database.settings";

const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

@Injectable()
export class DatabaseService implements OnApplicationShutdown {
  private readonly logger = new Logger(DatabaseService.name);
  readonly pool: Pool;
  readonly db: NodePgDatabase;

  constructor(readonly settings: DatabaseSettings) {
    this.pool = new Pool({
      connectionString: settings.DATABASE_URL,
      max: settings.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: settings.DATABASE_QUERY_TIMEOUT_MS,
      // Releases the locks of an instance that lost its network in the middle of a transaction.
      idle_in_transaction_session_timeout: settings.DATABASE_QUERY_TIMEOUT_MS,
      // JIT compilation costs more than the short queries it would speed up.
      options: "-c jit=off",
    });
    // A dropped connection emits "error" on its client, and on the pool when the client is idle.
    // Either event ends the process unless it has a listener.
    this.pool.on("connect", (client) =>
      client.on("error", (err) => this.logger.warn({ err }, "A database connection was lost.")),
    );
    this.pool.on("error", () => undefined);
    this.db = drizzle(this.pool, DRIZZLE_OPTIONS);
    this.db.transaction = this.runTransaction;
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }

  /**
   * Drizzle's own method never releases a connection on which `begin` fails, so outages would
   * exhaust the pool. It also reuses a connection whose `rollback` timed out.
   */
  private readonly runTransaction: NodePgDatabase["transaction"] = async (operation, config) => {
    const client = await this.pool.connect();
    let isConnectionBroken = false;
    try {
      return await drizzle(client, DRIZZLE_OPTIONS).transaction(operation, config);
    } catch (error) {
      isConnectionBroken = isDatabaseOutage(error);
      throw error;
    } finally {
      client.release(isConnectionBroken);
    }
  };
}
