export type SqlValue = string | number | null | Uint8Array;

export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  runStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs any number of statements that have no parameters. */
  runScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface SqliteService {
  /** The SQL scripts of mobile/drizzle, oldest first. */
  migrations: string[];
  openDatabase(name: string): Promise<SqliteConnection>;
  deleteDatabase(name: string): Promise<void>;
}

/** Each `path` is relative to the app's document directory, which an iOS update moves. */
export interface FileStore {
  /** Creates missing parent directories. Rejects with DEVICE_STORAGE_FULL on a full disk. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Reads a URI from `getFileUri`, the camera, the picker or the image manipulator. */
  readUri(uri: string): Promise<Uint8Array>;
  /** The URI is valid until the app restarts, so it must not be stored. */
  getFileUri(path: string): Promise<string>;
  appendFormFile(form: FormData, field: string, path: string, contentType: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing when the directory is missing. */
  deleteDirectory(path: string): Promise<void>;
}

export interface SecretStore {
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
}

/** A flag that is deleted with the app. The iOS keychain outlives it. */
export interface InstallationMarker {
  hasMarker(): boolean;
  createMarker(): void;
}

/** Each `subscribe` function returns the function that unsubscribes. */
export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
  subscribeToForeground(listener: () => void): () => void;
}

export interface CryptoService {
  createUuid(): string;
  computeSha256(bytes: Uint8Array): Promise<ArrayBuffer>;
}

export interface StorageServices {
  sqlite: SqliteService;
  files: FileStore;
  secrets: SecretStore;
  /** Absent where the secrets are always deleted together with the files. */
  installation?: InstallationMarker;
  network: NetworkMonitor;
  crypto: CryptoService;
}
