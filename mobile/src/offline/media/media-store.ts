import {
  detectMediaFormat,
  formatMediaKey,
  getMediaContentType,
  isMediaKey,
} from "@dogear/contract";
import { Mutex } from "async-mutex";
import { and, eq, type SQL } from "drizzle-orm";
import { ApiError } from "../../api/api-error";
import { downloadMedia } from "../../api/media";
import type { StorageServices } from "../../device/storage/storage-services";
import { replaceRows } from "../database/bulk-sql";
import type { Scope } from "../scope";
import { type MediaFile, mediaFiles, mediaReferences } from "./media.schema";

/** `lastUsedAt` is no more precise than this, so that showing a file seldom writes. */
const LAST_USE_RESOLUTION_MS = 60 * 60_000;

function formatHex(buffer: ArrayBuffer): string {
  return Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, "0")).join("");
}

/**
 * The JPEG, PNG, WebP and PDF files of one scope, by media key. A file is uploaded once a synced
 * field of a record names it. Reading a file that is not on the phone downloads it first, and
 * rejects with NOT_FOUND when the server does not have it either.
 */
export class MediaStore {
  /** Keeps a file and its row consistent between concurrent saves and deletions. */
  private readonly mutex = new Mutex();
  private readonly activeDownloads = new Map<string, Promise<void>>();

  constructor(
    private readonly scope: Scope,
    private readonly storage: StorageServices,
  ) {}

  /** Stores `bytes` and returns their key. */
  async saveBytes(bytes: Uint8Array): Promise<string> {
    const format = detectMediaFormat(bytes);
    if (!format) throw new ApiError("UNREADABLE_IMAGE", "bytes must be a JPEG, PNG, WebP or PDF.");
    const key = formatMediaKey(formatHex(await this.storage.crypto.computeSha256(bytes)), format);
    await this.storeFile(key, bytes, { isUploaded: false });
    return key;
  }

  /** Stores a copy of a temporary file and returns its key. */
  async saveUri(uri: string): Promise<string> {
    return this.saveBytes(await this.storage.files.readUri(uri));
  }

  /** Returns a URI for display or sharing. It must not be stored. */
  async getFileUri(key: string): Promise<string> {
    await this.ensureLocalFile(key);
    return this.storage.files.getFileUri(this.getPath(key));
  }

  async readBytes(key: string): Promise<Uint8Array> {
    return this.storage.files.readUri(await this.getFileUri(key));
  }

  /** Creates a multipart body for axios with the file in `field`. */
  async createFormData(field: string, key: string): Promise<FormData> {
    await this.ensureLocalFile(key);
    const form = new FormData();
    const contentType = getMediaContentType(key);
    await this.storage.files.appendFormFile(form, field, this.getPath(key), contentType);
    return form;
  }

  /** Returns undefined when the file is not on this phone. */
  findLocalFile(key: string): Promise<MediaFile | undefined> {
    return this.scope.db.select().from(mediaFiles).where(eq(mediaFiles.key, key)).get();
  }

  async ensureLocalFile(key: string): Promise<void> {
    const file = await this.findLocalFile(key);
    if (file) return this.touchFile(file);

    const download =
      this.activeDownloads.get(key) ??
      this.downloadFile(key).finally(() => this.activeDownloads.delete(key));
    this.activeDownloads.set(key, download);
    return download;
  }

  /** Keeps a file that no record or job names until the cache is full. `holder` can fetch it again. */
  markAsCached(holder: string, key: string): Promise<void> {
    return replaceRows(this.scope.db, mediaReferences, [{ holder, key, role: "cached" }]);
  }

  /** Deletes the phone's copy of a file if its row still meets `condition`. */
  evictFile(key: string, condition: SQL | undefined): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const isEvictable = and(eq(mediaFiles.key, key), condition);
      const deletedRows = await this.scope.db.delete(mediaFiles).where(isEvictable).returning();
      if (deletedRows.length > 0) await this.storage.files.deleteFile(this.getPath(key));
    });
  }

  deleteDirectory(): Promise<void> {
    return this.mutex.runExclusive(() => this.storage.files.deleteDirectory(this.getDirectory()));
  }

  private async downloadFile(key: string): Promise<void> {
    if (this.scope.userId === null || !isMediaKey(key))
      throw new ApiError("NOT_FOUND", `No file has the key "${key}".`);
    await this.storeFile(key, await downloadMedia(this.scope.api, key), { isUploaded: true });
  }

  private storeFile(key: string, bytes: Uint8Array, { isUploaded }: { isUploaded: boolean }) {
    return this.mutex.runExclusive(async () => {
      const existingFile = await this.findLocalFile(key);
      if (existingFile) return this.touchFile(existingFile);
      // The row is written last, so an interrupted write never counts as a file.
      await this.storage.files.writeFile(this.getPath(key), bytes);
      const lastUsedAt = this.scope.clock.getTime();
      const row = { key, byteCount: bytes.length, isUploaded, lastUsedAt };
      await this.scope.database.runTransaction((db) => db.insert(mediaFiles).values(row));
    });
  }

  private async touchFile(file: MediaFile): Promise<void> {
    const lastUsedAt = this.scope.clock.getTime();
    if (Math.abs(lastUsedAt - file.lastUsedAt) < LAST_USE_RESOLUTION_MS) return;
    await this.scope.db
      .update(mediaFiles)
      .set({ lastUsedAt, unusedSince: null })
      .where(eq(mediaFiles.key, file.key));
  }

  private getDirectory(): string {
    return `media/${this.scope.id}`;
  }

  private getPath(key: string): string {
    return `${this.getDirectory()}/${key}`;
  }
}
