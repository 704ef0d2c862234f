import { EventEmitter } from "eventemitter3";
import type { ApiClient } from "../api/client";
import type { StorageServices } from "../device/storage/storage-services";
import { type Database, LocalDatabase } from "./database/local-database";
import { JobQueue, type JobQueueOptions } from "./jobs/job-queue";
import { type JobType, SINGLETON_JOB_KEY } from "./jobs/job-type";
import { MediaStore } from "./media/media-store";
import { prefetchThumbnailsHandler } from "./media/prefetch-thumbnails";
import { trimMediaCacheHandler, trimMediaCacheJob } from "./media/trim-media-cache";
import { uploadHandler } from "./media/upload-handler";
import type { EditContext } from "./records/commit-edits";
import { RecordStore } from "./records/record-store";
import { requeueOutboxEntries } from "./sync/outbox";
import { SyncClock } from "./sync/sync-clock";
import { syncHandler } from "./sync/sync-handler";
import { syncJob } from "./sync/sync-job";

const REPLICA_ID_LENGTH = 12;
/** Leaves the database to the first screen's queries after a launch. */
const CACHE_TRIM_DELAY_MS = 10_000;
const BUILT_IN_HANDLERS = [
  syncHandler,
  uploadHandler,
  prefetchThumbnailsHandler,
  trimMediaCacheHandler,
];

export interface ScopeOptions extends JobQueueOptions {
  /** Null for the guest. */
  userId: string | null;
  deviceId: string;
  api: ApiClient;
  storage: StorageServices;
  getDeviceTime: () => number;
}

export interface ScopeTransaction {
  db: Database;
  records: RecordStore;
  jobs: {
    enqueueJob<Payload>(
      type: JobType<Payload>,
      key: string,
      payload: NoInfer<Payload>,
    ): Promise<void>;
  };
}

function getScopeId(userId: string | null): string {
  return userId ?? "guest";
}

function getDatabaseName(userId: string | null): string {
  return `${getScopeId(userId)}.db`;
}

/** Everything on this phone that belongs to one account, or to the guest. */
export class Scope {
  /** The user's id, or "guest". */
  readonly id: string;
  readonly userId: string | null;
  readonly api: ApiClient;
  readonly db: Database;
  readonly clock: SyncClock;
  readonly jobs: JobQueue;
  readonly media: MediaStore;
  readonly records: RecordStore;
  readonly events = new EventEmitter<"synced">();
  private readonly editContext: EditContext;

  static async openScope(options: ScopeOptions): Promise<Scope> {
    const { sqlite } = options.storage;
    const database = new LocalDatabase(await sqlite.openDatabase(getDatabaseName(options.userId)));
    await database.applyMigrations(sqlite.migrations);
    const scope = new Scope(database, options);
    await scope.clock.loadSample(scope.db);
    // An updated server may accept what it refused before.
    await requeueOutboxEntries(scope.db, "refused");
    return scope;
  }

  private constructor(
    readonly database: LocalDatabase,
    private readonly options: ScopeOptions,
  ) {
    const { userId, deviceId, api, storage, getDeviceTime } = options;
    const jobHandlers = [...BUILT_IN_HANDLERS, ...options.jobHandlers];
    this.id = getScopeId(userId);
    this.userId = userId;
    this.api = api;
    this.db = database.db;
    this.clock = new SyncClock(getDeviceTime);
    this.jobs = new JobQueue(this, { ...options, jobHandlers });
    this.media = new MediaStore(this, storage);
    this.editContext = {
      replicaId: deviceId.slice(-REPLICA_ID_LENGTH),
      isSynced: userId !== null,
      clock: this.clock,
      jobs: this.jobs,
      createId: () => storage.crypto.createUuid(),
    };
    this.records = new RecordStore(database, this.editContext);
  }

  /** Returns a random UUID. */
  createId(): string {
    return this.editContext.createId();
  }

  /**
   * Commits everything that `operation` writes through its argument, or nothing. Any other use of
   * this scope's database waits for the commit, so awaiting it inside `operation` deadlocks.
   */
  runTransaction<Result>(operation: (transaction: ScopeTransaction) => Promise<Result>) {
    return this.database.runTransaction((db) =>
      operation({
        db,
        records: new RecordStore({ db, runTransaction: (write) => write(db) }, this.editContext),
        jobs: {
          enqueueJob: (type, key, payload) => this.jobs.enqueueJob(type, key, payload, { db }),
        },
      }),
    );
  }

  /** Enqueues a sync, which also retries the blocked uploads that now fit the quota. */
  async requestSync(): Promise<void> {
    if (this.userId !== null) await this.jobs.enqueueJob(syncJob, SINGLETON_JOB_KEY, null);
  }

  requestCacheTrim(): Promise<void> {
    const options = { startDelayMs: CACHE_TRIM_DELAY_MS };
    return this.jobs.enqueueJob(trimMediaCacheJob, SINGLETON_JOB_KEY, null, options);
  }

  async close(): Promise<void> {
    this.jobs.stopJobs();
    this.jobs.abortRunningJobs();
    await this.database.close();
  }

  /** Closes the scope, and deletes its database and files. */
  async eraseData(): Promise<void> {
    await this.close();
    await this.options.storage.sqlite.deleteDatabase(getDatabaseName(this.userId));
    await this.media.deleteDirectory();
  }
}
