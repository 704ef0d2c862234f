import type { StorageKind } from "@dogear/contract";
import { Injectable } from "@nestjs/common";
import { and, eq, isNotNull, sql } from "drizzle-orm";
import { Clock } from "../common/clock";
import type { Queryable } from "../database/database.service";
import { isAnyOf, isUnreferenced, matchLiveFiles } from "./media-queries";
import { mediaFiles, mediaReferences } from "./media.schema";

export interface RecordMedia {
  recordKey: string;
  kind: StorageKind;
  /** Empty for a deleted record. */
  keys: string[];
}

/** Tracks which live records use which files. */
@Injectable()
export class MediaReferencesService {
  constructor(private readonly clock: Clock) {}

  /**
   * Releases the files that lose their last reference, and reinstates the released files that
   * gain one, as after an undo. `transaction` holds the lock of `lockUserData`.
   */
  async replaceReferences(transaction: Queryable, userId: string, records: RecordMedia[]) {
    if (records.length === 0) return;
    const recordKeys = records.map(({ recordKey }) => recordKey);
    const removedReferences = await transaction
      .delete(mediaReferences)
      .where(
        and(eq(mediaReferences.userId, userId), isAnyOf(mediaReferences.recordKey, recordKeys)),
      )
      .returning({ key: mediaReferences.key });
    await this.addReferences(transaction, userId, records);

    const removedKeys = removedReferences.map(({ key }) => key);
    if (removedKeys.length === 0) return;
    await transaction
      .update(mediaFiles)
      .set({ releasedAt: this.clock.now() })
      .where(matchLiveFiles(userId, and(isAnyOf(mediaFiles.key, removedKeys), isUnreferenced)));
  }

  private async addReferences(transaction: Queryable, userId: string, records: RecordMedia[]) {
    const keys = records.flatMap((record) => record.keys);
    if (keys.length === 0) return;
    await transaction.insert(mediaReferences).select(sql`
      select distinct ${userId}::uuid, "recordKey", unnest(keys), kind
      from json_to_recordset(${JSON.stringify(records)})
        as records("recordKey" text, keys text[], kind text)`);

    const isReleased = and(eq(mediaFiles.userId, userId), isNotNull(mediaFiles.releasedAt));
    await transaction
      .update(mediaFiles)
      .set({ releasedAt: null })
      .where(and(isReleased, isAnyOf(mediaFiles.key, keys)));
  }
}
