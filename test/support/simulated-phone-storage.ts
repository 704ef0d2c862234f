import type {
  FileStore,
  NetworkMonitor,
  SecretStore,
  SqliteConnection,
  SqliteService,
  StorageServices,
} from "@dogear/mobile/src/device/storage/storage-services";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { randomUUID, subtle } from "node:crypto";
import { EventEmitter } from "node:events";
import path from "node:path";
import initSqlJs, { type Database } from "sql.js";

const MIGRATIONS = readMigrationFiles({
  migrationsFolder: path.join(__dirname, "../../mobile/drizzle"),
}).map((migration) => migration.sql.join("\n"));

class SimulatedSqlite implements SqliteService {
  migrations = MIGRATIONS;
  readonly databases = new Map<string, Database>();

  async openDatabase(name: string): Promise<SqliteConnection> {
    const database = this.databases.get(name) ?? new (await initSqlJs()).Database();
    this.databases.set(name, database);
    database.run("pragma journal_mode = memory; pragma locking_mode = exclusive");
    let isOpen = true;
    const runStatement: SqliteConnection["runStatement"] = async (sql, parameters) => {
      if (!isOpen) throw new Error(`The connection to "${name}" is closed.`);
      return database.exec(sql, parameters)[0]?.values ?? [];
    };
    return {
      runStatement,
      runScript: async (sql) => void (await runStatement(sql, [])),
      close: async () => void (isOpen = false),
    };
  }

  async deleteDatabase(name: string) {
    this.databases.get(name)?.close();
    this.databases.delete(name);
  }
}

class SimulatedFiles implements FileStore {
  readonly bytesByPath = new Map<string, Uint8Array>();
  /** Assigning another value invalidates every earlier URI, as an iOS update does. */
  documentDirectory = "file:///first-container/";

  async writeFile(filePath: string, bytes: Uint8Array) {
    this.bytesByPath.set(filePath, bytes);
  }

  async readUri(uri: string) {
    const bytes = this.bytesByPath.get(uri.replace(this.documentDirectory, ""));
    if (!bytes) throw new Error(`No file has the URI "${uri}".`);
    return bytes;
  }

  async getFileUri(filePath: string) {
    return this.documentDirectory + filePath;
  }

  async appendFormFile(form: FormData, field: string, filePath: string, type: string) {
    const bytes = await this.readUri(await this.getFileUri(filePath));
    form.append(field, new Blob([new Uint8Array(bytes)], { type }), path.basename(filePath));
  }

  async deleteFile(filePath: string) {
    this.bytesByPath.delete(filePath);
  }

  async deleteDirectory(directory: string) {
    for (const filePath of this.bytesByPath.keys()) {
      if (filePath.startsWith(`${directory}/`)) this.bytesByPath.delete(filePath);
    }
  }
}

class SimulatedNetwork implements NetworkMonitor {
  private readonly events = new EventEmitter();
  isConnected = true;

  async isOnline() {
    return this.isConnected;
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.events.emit("connectivity", isConnected);
  }

  enterForeground() {
    this.events.emit("foreground");
  }

  subscribeToConnectivity(listener: (isOnline: boolean) => void) {
    this.events.on("connectivity", listener);
    return () => this.events.off("connectivity", listener);
  }

  subscribeToForeground(listener: () => void) {
    this.events.on("foreground", listener);
    return () => this.events.off("foreground", listener);
  }
}

/** A phone's storage in memory. It outlives the app's restarts. */
export class SimulatedStorage implements StorageServices {
  private readonly secretsByName = new Map<string, string>();
  readonly sqlite = new SimulatedSqlite();
  readonly files = new SimulatedFiles();
  readonly network = new SimulatedNetwork();
  readonly secrets: SecretStore = {
    getSecret: async (name) => this.secretsByName.get(name) ?? null,
    setSecret: async (name, value) => void this.secretsByName.set(name, value),
  };
  /** Assigning false simulates a new installation on an iPhone, which keeps the secrets. */
  hasInstallationMarker = false;
  readonly installation = {
    hasMarker: () => this.hasInstallationMarker,
    createMarker: () => void (this.hasInstallationMarker = true),
  };
  readonly crypto = {
    createUuid: (): string => randomUUID(),
    computeSha256: (bytes: Uint8Array) => subtle.digest("SHA-256", bytes),
  };
}
