import { Injectable } from "@nestjs/common";
import { and, eq, gt, inArray, isNotNull, isNull, lt, or, type SQL, sql } from "drizzle-orm";
import moment from "moment";
import { Clock } from "../common/clock";
import { DatabaseService, type Queryable } from "../database/database.service";
import { isUnreferenced, lockUserData } from "./media-queries";
import { mediaFiles } from "./media.schema";
import { StoredObjectsService } from "./stored-objects.service";

/** An upload can arrive before the record that names it. */
const UNREFERENCED_UPLOAD_DAYS = 1;
/** An undo or a later edit can need a released file on a phone that never downloaded it. */
const RELEASED_FILE_DAYS = 7;

/** Releases the uploads that no record ever named, and deletes released files. */
@Injectable()
export class MediaCleanupService {
  constructor(
    private readonly database: DatabaseService,
    private readonly objects: StoredObjectsService,
    private readonly clock: Clock,
  ) {}

  /** Several server instances can run it at once. */
  async sweepFiles(): Promise<void> {
    await this.releaseUnreferencedUploads();
    const isExpired = lt(mediaFiles.releasedAt, this.getPastDate(RELEASED_FILE_DAYS));
    await this.database.db.transaction((transaction) => this.purgeFiles(transaction, isExpired));
  }

  /**
   * Purges a released file with the upload's `key`, and the oldest released files beyond
   * `quotaBytes`, so that cycles of uploading and deleting cannot hold unlimited space.
   */
  purgeBeforeUpload(
    transaction: Queryable,
    { userId, key, quotaBytes }: { userId: string; key: string; quotaBytes: number },
  ): Promise<void> {
    const isReleased = and(eq(mediaFiles.userId, userId), isNotNull(mediaFiles.releasedAt));
    const runningBytes = sql`sum(${mediaFiles.byteCount})
      over (order by ${mediaFiles.releasedAt} desc, ${mediaFiles.key})`;
    const releasedFiles = transaction
      .select({ key: mediaFiles.key, runningBytes: runningBytes.as("running_bytes") })
      .from(mediaFiles)
      .where(isReleased)
      .as("released_files");
    const excessKeys = transaction
      .select({ key: releasedFiles.key })
      .from(releasedFiles)
      .where(gt(releasedFiles.runningBytes, quotaBytes));
    const isReplacedOrExcess = or(eq(mediaFiles.key, key), inArray(mediaFiles.key, excessKeys));
    return this.purgeFiles(transaction, and(isReleased, isReplacedOrExcess));
  }

  private async releaseUnreferencedUploads(): Promise<void> {
    const { db } = this.database;
    const isAbandoned = and(
      isNull(mediaFiles.releasedAt),
      lt(mediaFiles.uploadedAt, this.getPastDate(UNREFERENCED_UPLOAD_DAYS)),
      isUnreferenced,
    );
    const owners = await db
      .selectDistinct({ userId: mediaFiles.userId })
      .from(mediaFiles)
      .where(isAbandoned);
    for (const { userId } of owners) {
      await db.transaction(async (transaction) => {
        await lockUserData(transaction, userId);
        await transaction
          .update(mediaFiles)
          .set({ releasedAt: this.clock.now() })
          .where(and(eq(mediaFiles.userId, userId), isAbandoned));
      });
    }
  }

  private async purgeFiles(transaction: Queryable, condition: SQL | undefined): Promise<void> {
    const files = await transaction
      .delete(mediaFiles)
      .where(condition)
      .returning({ objectName: mediaFiles.objectName });
    const objectNames = files.map(({ objectName }) => objectName);
    await this.objects.enqueueDeletion(objectNames, transaction);
  }

  private getPastDate(dayCount: number): Date {
    return moment.utc(this.clock.now()).subtract(dayCount, "days").toDate();
  }
}
