import { Injectable, Logger, type OnApplicationShutdown } from "@nestjs/common";
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import { Pool } from "pg";
import { DatabaseSettings } from "./database.settings";

const CONNECTION_TIMEOUT_MS = 10_000;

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
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      // JIT compilation costs more than the short queries it would speed up.
      options: "-c jit=off",
    });
    // A dropped connection emits "error" on its client, and on the pool when the client is idle.
    // Either event ends the process unless it has a listener.
    this.pool.on("connect", (client) =>
      client.on("error", (error) => this.logger.warn(error.message)),
    );
    this.pool.on("error", () => undefined);
    this.db = drizzle(this.pool, { casing: "snake_case" });
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
