import {
  FREE_QUOTA_BYTES,
  MEMBER_QUOTA_BYTES,
  STORAGE_KINDS,
  type StorageKind,
  type StorageUsage,
} from "@dogear/contract";
import { Injectable } from "@nestjs/common";
import { sql, sum } from "drizzle-orm";
import { ApiError } from "../common/api-error";
import { DatabaseService, type Queryable } from "../database/database.service";
import { MembershipService } from "../membership/membership.service";
import { matchLiveFiles } from "./media-queries";
import { mediaFiles, mediaReferences } from "./media.schema";

const totalBytes = sum(mediaFiles.byteCount).mapWith(Number);

/**
 * A file counts toward the first of `STORAGE_KINDS` among its references. Grouping both tables by
 * key reads each once, whereas a join can make one index look-up for every file.
 */
async function sumBytesByKind(db: Queryable, userId: string) {
  const kinds = sql`(${sql.param(STORAGE_KINDS)}::text[])`;
  const { rows } = await db.execute<{ kind: StorageKind | null; totalBytes: number }>(sql`
    with entries as (
      select key, byte_count, null as kind_index from ${mediaFiles} where ${matchLiveFiles(userId)}
      union all
      select key, 0, array_position(${kinds}, kind) from ${mediaReferences} where user_id = ${userId}
    ), files as (
      select max(byte_count) as byte_count, min(kind_index) as kind_index from entries group by key
    )
    select ${kinds}[kind_index] as kind, sum(byte_count)::float8 as "totalBytes"
    from files group by kind_index`);
  return rows;
}

@Injectable()
export class StorageUsageService {
  constructor(
    private readonly database: DatabaseService,
    private readonly memberships: MembershipService,
  ) {}

  async getUsage(userId: string): Promise<StorageUsage> {
    const { db } = this.database;
    const rows = await sumBytesByKind(db, userId);
    const bytesByKind: Record<StorageKind, number> = {
      documents: 0,
      mistakes: 0,
      exports: 0,
      history: 0,
      other: 0,
    };
    for (const row of rows) bytesByKind[row.kind ?? "other"] += row.totalBytes;
    const usedBytes = rows.reduce((total, row) => total + row.totalBytes, 0);
    return { usedBytes, quotaBytes: await this.getQuotaBytes(db, userId), bytesByKind };
  }

  /** Throws QUOTA_EXCEEDED unless `byteCount` more bytes fit. Returns the quota. */
  async checkQuota(db: Queryable, userId: string, byteCount: number): Promise<number> {
    const [row] = await db.select({ totalBytes }).from(mediaFiles).where(matchLiveFiles(userId));
    const usedBytes = row.totalBytes ?? 0;
    const quotaBytes = await this.getQuotaBytes(db, userId);
    if (usedBytes + byteCount <= quotaBytes) return quotaBytes;
    const message = `The file has ${byteCount} bytes; ${usedBytes} of ${quotaBytes} are in use.`;
    throw new ApiError("QUOTA_EXCEEDED", message, { usedBytes, quotaBytes });
  }

  private async getQuotaBytes(db: Queryable, userId: string): Promise<number> {
    return (await this.memberships.isMember(userId, db)) ? MEMBER_QUOTA_BYTES : FREE_QUOTA_BYTES;
  }
}
