import { listSyncedMediaKeys, type SyncChange, type SyncPullResponse } from "@dogear/contract";
import { Injectable } from "@nestjs/common";
import { and, between, eq, lt, sql } from "drizzle-orm";
import { Clock } from "../common/clock";
import { DatabaseService } from "../database/database.service";
import { MediaService } from "../media/media.service";
import type { ServerRecord } from "./server-record";
import { hasCommit, readLatestCommit } from "./sync-commits";
import { formatCursor, type SyncCursor } from "./sync-cursor";
import { syncRecords } from "./sync.schema";

// A phone stores a page in one transaction, during which its screens cannot query.
const MAX_PAGE_RECORD_COUNT = 500;
const MAX_PAGE_DATA_LENGTH = 500_000;

function toSyncChange({ type, id, updatedAt, deleted, data, version }: ServerRecord): SyncChange {
  return {
    type,
    id,
    updatedAt: updatedAt.toISOString(),
    deleted,
    data: deleted ? {} : data,
    version,
  };
}

@Injectable()
export class PullService {
  constructor(
    private readonly database: DatabaseService,
    private readonly media: MediaService,
    private readonly clock: Clock,
  ) {}

  async pullChanges(userId: string, since: SyncCursor | undefined): Promise<SyncPullResponse> {
    const { db } = this.database;
    const { id: commitId, lastSequence } = await readLatestCommit(db, userId);
    const isCursorKnown =
      !since || since.commitId === commitId || (await hasCommit(db, userId, since.commitId));
    const knownSequence = since && isCursorKnown ? since.sequence : 0;

    const records = await this.readPage(userId, knownSequence + 1, lastSequence);
    const sequence = records.at(-1)?.sequence ?? knownSequence;
    const mediaKeys = records.flatMap(({ type, data }) => listSyncedMediaKeys(type, data));
    return {
      changes: records.map(toSyncChange),
      cursor: formatCursor({ sequence, commitId }),
      hasMore: sequence < lastSequence,
      isCursorReset: !isCursorKnown,
      missingMediaKeys: await this.media.listMissingKeys(userId, mediaKeys),
      serverTime: this.clock.now().toISOString(),
    };
  }

  private async readPage(userId: string, firstSequence: number, lastSequence: number) {
    if (firstSequence > lastSequence) return [];
    const { db } = this.database;
    const { type, id, updatedAt, deleted, data, version, sequence, dataLength } = syncRecords;
    const columns = { type, id, updatedAt, deleted, data, version, sequence };
    const precedingLength = sql`sum(${dataLength}) over (order by ${sequence}) - ${dataLength}`;
    const page = db
      .select({ ...columns, precedingLength: precedingLength.as("preceding") })
      .from(syncRecords)
      .where(and(eq(syncRecords.userId, userId), between(sequence, firstSequence, lastSequence)))
      .orderBy(sequence)
      .limit(MAX_PAGE_RECORD_COUNT)
      .as("page");
    return db
      .select()
      .from(page)
      .where(lt(page.precedingLength, MAX_PAGE_DATA_LENGTH))
      .orderBy(page.sequence);
  }
}
