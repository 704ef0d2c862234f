import { formatRecordKey, getParentId, type RecordIdentity } from "@dogear/contract";
import { and, count, eq, type SQL, sql } from "drizzle-orm";
import type { Queryable } from "../database/database.service";
import { isAnyOf } from "../media/media-queries";
import type { ServerRecord } from "./server-record";
import { syncCommits, syncRecords } from "./sync.schema";

const UPSERT_OPTIONS = {
  target: [syncRecords.userId, syncRecords.id, syncRecords.type],
  set: {
    sequence: sql`excluded.sequence`,
    updatedAt: sql`excluded.updated_at`,
    version: sql`excluded.version`,
    deleted: sql`excluded.deleted`,
    parentId: sql`excluded.parent_id`,
    data: sql`excluded.data`,
  },
};

/**
 * Selects `records` in the column order of `syncRecords`, with sequences after `lastSequence`.
 * One array for each column is several times faster to build than one parameter for each value.
 */
function selectRows(userId: string, records: ServerRecord[], lastSequence: number): SQL {
  const bindColumn = (getValue: (record: ServerRecord) => unknown) =>
    sql.param(records.map(getValue));
  return sql`
    select ${userId}::uuid, id, type, ${lastSequence}::bigint + ordinal,
      updated_at, version, deleted, parent_id, data
    from unnest(
      ${bindColumn(({ id }) => id)}::uuid[],
      ${bindColumn(({ type }) => type)}::text[],
      ${bindColumn(({ updatedAt }) => updatedAt.toISOString())}::timestamptz[],
      ${bindColumn(({ version }) => JSON.stringify(version))}::json[],
      ${bindColumn(({ deleted }) => deleted)}::boolean[],
      ${bindColumn(({ type, data }) => getParentId(type, data))}::uuid[],
      ${bindColumn(({ data }) => JSON.stringify(data))}::json[]
    ) with ordinality as records(id, type, updated_at, version, deleted, parent_id, data, ordinal)`;
}

/** The records that one push reads and writes. `transaction` holds the lock of `lockUserData`. */
export class PushTransaction {
  private readonly knownRecords = new Map<string, ServerRecord>();
  private readonly stagedRecords = new Map<string, ServerRecord>();
  private readonly changedRecords = new Map<string, ServerRecord>();

  constructor(
    private readonly transaction: Queryable,
    private readonly userId: string,
    private lastSequence: number,
  ) {}

  /** Makes the stored records with these ids available to `findRecord`. */
  async loadRecords(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    for (const record of await this.readRecords(isAnyOf(syncRecords.id, ids))) {
      if (!this.findRecord(record)) this.knownRecords.set(formatRecordKey(record), record);
    }
  }

  findRecord(identity: RecordIdentity): ServerRecord | undefined {
    return this.knownRecords.get(formatRecordKey(identity));
  }

  stageRecord(record: ServerRecord): void {
    const key = formatRecordKey(record);
    this.knownRecords.set(key, record);
    this.stagedRecords.set(key, record);
    this.changedRecords.set(key, record);
  }

  listChangedRecords(): ServerRecord[] {
    return [...this.changedRecords.values()];
  }

  /** Reads the live pages of a document, as of the last `writeStagedRecords`. */
  readPages(documentId: string): Promise<ServerRecord[]> {
    return this.readRecords(
      and(eq(syncRecords.type, "page"), eq(syncRecords.parentId, documentId)),
    );
  }

  /** Counts the live pages of each document that has any, as of the last `writeStagedRecords`. */
  async countPages(documentIds: string[]) {
    const isPage = and(eq(syncRecords.type, "page"), isAnyOf(syncRecords.parentId, documentIds));
    return this.transaction
      .select({ documentId: sql<string>`${syncRecords.parentId}`, pageCount: count() })
      .from(syncRecords)
      .where(and(eq(syncRecords.userId, this.userId), isPage))
      .groupBy(syncRecords.parentId);
  }

  async writeStagedRecords(): Promise<void> {
    const records = [...this.stagedRecords.values()];
    if (records.length === 0) return;
    const rows = selectRows(this.userId, records, this.lastSequence);
    this.lastSequence += records.length;
    this.stagedRecords.clear();
    await this.transaction.insert(syncRecords).select(rows).onConflictDoUpdate(UPSERT_OPTIONS);
  }

  async writeCommit(): Promise<void> {
    if (this.changedRecords.size === 0) return;
    const { userId, lastSequence } = this;
    await this.transaction.insert(syncCommits).values({ userId, lastSequence });
  }

  private async readRecords(condition: SQL | undefined): Promise<ServerRecord[]> {
    const isMatch = and(eq(syncRecords.userId, this.userId), condition);
    return this.transaction.select().from(syncRecords).where(isMatch);
  }
}
