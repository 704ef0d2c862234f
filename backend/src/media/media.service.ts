import { isMediaKey, type MediaUploadResponse } from "@dogear/contract";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import type { Readable } from "node:stream";
import { ApiError } from "../common/api-error";
import { Clock } from "../common/clock";
import { DatabaseService, type Queryable } from "../database/database.service";
import { MediaCleanupService } from "./media-cleanup.service";
import { isAnyOf, lockUserData, matchLiveFiles } from "./media-queries";
import { mediaFiles } from "./media.schema";
import type { PreparedUpload } from "./prepare-upload";
import { StorageUsageService } from "./storage-usage.service";
import { StoredObjectsService } from "./stored-objects.service";

type NewMediaFile = typeof mediaFiles.$inferInsert;

interface OpenedFile {
  contentType: string;
  byteCount: number;
  content: Readable;
}

async function findLiveFile(db: Queryable, userId: string, key: string) {
  const isMatch = matchLiveFiles(userId, eq(mediaFiles.key, key));
  return (await db.select().from(mediaFiles).where(isMatch)).at(0);
}

/** The files that count toward a user's quota. */
@Injectable()
export class MediaService {
  constructor(
    private readonly database: DatabaseService,
    private readonly objects: StoredObjectsService,
    private readonly usage: StorageUsageService,
    private readonly cleanup: MediaCleanupService,
    private readonly clock: Clock,
  ) {}

  async storeFile(userId: string, upload: PreparedUpload): Promise<MediaUploadResponse> {
    const file =
      (await this.checkUpload(userId, upload)) ?? (await this.storeNewFile(userId, upload));
    return { key: file.key, bytes: file.byteCount };
  }

  /** Another user's key fails exactly as a missing key does. */
  async openFile(userId: string, key: string): Promise<OpenedFile> {
    const file = isMediaKey(key) && (await findLiveFile(this.database.db, userId, key));
    const content = file && (await this.objects.openStream(file.objectName));
    if (!file || !content) throw new ApiError("NOT_FOUND", "No file has this key.");
    return { contentType: file.contentType, byteCount: file.byteCount, content };
  }

  async listMissingKeys(userId: string, keys: string[]): Promise<string[]> {
    if (keys.length === 0) return [];
    const files = await this.database.db
      .select({ key: mediaFiles.key })
      .from(mediaFiles)
      .where(matchLiveFiles(userId, isAnyOf(mediaFiles.key, keys)));
    const storedKeys = new Set(files.map(({ key }) => key));
    return [...new Set(keys)].filter((key) => !storedKeys.has(key));
  }

  /**
   * Returns the existing row of `upload`, or else throws if it does not fit the quota. This only
   * avoids a useless write to the object store: `insertFile` checks again under the lock.
   */
  private checkUpload(userId: string, { key, byteCount }: PreparedUpload) {
    return this.database.db.transaction(
      async (snapshot) => {
        const existingFile = await findLiveFile(snapshot, userId, key);
        if (!existingFile) await this.usage.checkQuota(snapshot, userId, byteCount);
        return existingFile;
      },
      { isolationLevel: "repeatable read" },
    );
  }

  private async storeNewFile(userId: string, upload: PreparedUpload): Promise<NewMediaFile> {
    const { key, contentType, byteCount } = upload;
    const objectName = await this.objects.storeStream(userId, upload.openContent(), byteCount);
    const row = { userId, key, objectName, contentType, byteCount, uploadedAt: this.clock.now() };
    try {
      const file = await this.insertFile(row);
      if (file.objectName !== objectName) await this.objects.enqueueDeletion([objectName]);
      return file;
    } catch (error) {
      // After any other error, such as a lost connection, the row may have been committed.
      if (error instanceof ApiError) await this.objects.enqueueDeletion([objectName]);
      throw error;
    }
  }

  /** Checks and charges the quota. Returns the existing row when a concurrent upload was first. */
  private insertFile(row: NewMediaFile): Promise<NewMediaFile> {
    const { userId, key, byteCount } = row;
    return this.database.db.transaction(async (transaction) => {
      await lockUserData(transaction, userId);
      const existingFile = await findLiveFile(transaction, userId, key);
      if (existingFile) return existingFile;

      const quotaBytes = await this.usage.checkQuota(transaction, userId, byteCount);
      await this.cleanup.purgeBeforeUpload(transaction, { userId, key, quotaBytes });
      await transaction.insert(mediaFiles).values(row);
      return row;
    });
  }
}
