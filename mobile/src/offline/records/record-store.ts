import {
  createTextVersions,
  parseRecordData,
  type RecordFields,
  type RecordInput,
  type RecordType,
} from "@dogear/contract";
import { desc, eq, type SQL } from "drizzle-orm";
import { isInList } from "../database/bulk-sql";
import type { Database, DatabaseAccess } from "../database/local-database";
import { commitEdits, type EditContext } from "./commit-edits";
import { type LocalRecord, toLocalRecord } from "./local-record";
import {
  groupRecordsByType,
  listIds,
  readRecordTrees,
  type RecordContent,
  selectRecordRows,
} from "./record-rows";
import { RECORD_TABLES } from "./record-tables";

export interface RecordQuery {
  /** A condition on the columns of the type's table. */
  where?: SQL;
  /** The default is newest first. */
  orderBy?: SQL[];
  limit?: number;
  offset?: number;
}

export type RecordPatch<Type extends RecordType> = Partial<RecordInput<Type>>;

/** What a deletion removed, descendants included. `restoreRecords` takes it. */
export type DeletedRecords = readonly RecordContent[];

function readRow(db: Database, type: RecordType, id: string) {
  return selectRecordRows(db, type).where(eq(RECORD_TABLES[type].id, id)).get();
}

async function readRecord<Type extends RecordType>(db: Database, type: Type, id: string) {
  const row = await readRow(db, type, id);
  return row ? (toLocalRecord(row) as LocalRecord<Type>) : null;
}

function differsFromBase({ field, text }: { field: string; text: string }, baseText: RecordFields) {
  return field in baseText && baseText[field] !== text;
}

/** Reads and writes synced records. Each write commits together with its outbox entry. */
export class RecordStore {
  constructor(
    private readonly database: DatabaseAccess,
    private readonly context: EditContext,
  ) {}

  getRecord<Type extends RecordType>(type: Type, id: string): Promise<LocalRecord<Type> | null> {
    return readRecord(this.database.db, type, id);
  }

  async listRecords<Type extends RecordType>(
    type: Type,
    { where, orderBy, limit = Number.MAX_SAFE_INTEGER, offset = 0 }: RecordQuery = {},
  ): Promise<LocalRecord<Type>[]> {
    const table = RECORD_TABLES[type];
    const rows = await selectRecordRows(this.database.db, type)
      .where(where)
      .orderBy(...(orderBy ?? [desc(table.createdAt), desc(table.id)]))
      .limit(limit)
      .offset(offset);
    return rows.map(toLocalRecord) as LocalRecord<Type>[];
  }

  /** Lists the records of `type` whose `parentField` is `parentId`, newest first. */
  listChildRecords<Type extends RecordType>(type: Type, parentId: string) {
    return this.listRecords(type, { where: eq(RECORD_TABLES[type].parentId, parentId) });
  }

  async countRecords(type: RecordType, where?: SQL): Promise<number> {
    return this.database.db.$count(RECORD_TABLES[type], where);
  }

  /** Returns the record's id. A live or deleted record with the same `id` is replaced. */
  async createRecord<Type extends RecordType>(
    type: Type,
    input: RecordInput<Type>,
    id = this.context.createId(),
  ): Promise<string> {
    const createdAt = input.createdAt ?? new Date(this.context.clock.getTime()).toISOString();
    const data = parseRecordData(type, { ...input, createdAt });
    await this.database.runTransaction((db) => commitEdits(db, this.context, [{ type, id, data }]));
    return id;
  }

  /**
   * Returns the updated record, or null when it does not exist. An equal value is not an edit.
   * An editor passes the typed text that it started from as `baseText`, so that text which synced
   * in while it was open is kept as an earlier version.
   */
  updateRecord<Type extends RecordType>(
    type: Type,
    id: string,
    patch: RecordPatch<Type> | ((current: LocalRecord<Type>) => RecordPatch<Type>),
    baseText?: RecordPatch<Type>,
  ): Promise<LocalRecord<Type> | null> {
    return this.database.runTransaction(async (db) => {
      const row = await readRow(db, type, id);
      if (!row) return null;
      const current = toLocalRecord(row) as LocalRecord<Type>;
      const fields = typeof patch === "function" ? patch(current) : patch;
      const data = parseRecordData(type, { ...row.data, ...fields });
      if (JSON.stringify(data) === JSON.stringify(row.data)) return current;

      data.createdAt ??= current.createdAt;
      const replaced = { type, id, updatedAt: new Date(row.updatedAt), data: row.data };
      const textVersions = createTextVersions(replaced, data).filter((version) =>
        differsFromBase(version.data, baseText ?? {}),
      );
      await commitEdits(db, this.context, [{ type, id, data }, ...textVersions]);
      return readRecord(db, type, id);
    });
  }

  /** Deletes the records and their descendants, such as the pages of a document. */
  deleteRecords(type: RecordType, ids: string[]): Promise<DeletedRecords> {
    return this.deleteMatchingRecords(type, isInList(RECORD_TABLES[type].id, ids));
  }

  deleteAllRecords(type: RecordType): Promise<DeletedRecords> {
    return this.deleteMatchingRecords(type, undefined);
  }

  /** Undoes a deletion, synced or not. A record that another phone has revived stays as it is. */
  restoreRecords(records: DeletedRecords): Promise<void> {
    return this.database.runTransaction(async (db) => {
      for (const [type, group] of groupRecordsByType([...records])) {
        const isInGroup = isInList(RECORD_TABLES[type].id, listIds(group));
        const liveIds = new Set(listIds(await selectRecordRows(db, type).where(isInGroup)));
        const absentRecords = group.filter(({ id }) => !liveIds.has(id));
        await commitEdits(db, this.context, absentRecords);
      }
    });
  }

  private deleteMatchingRecords(type: RecordType, condition: SQL | undefined) {
    return this.database.runTransaction(async (db) => {
      const records = await readRecordTrees(db, type, condition);
      const deletions = records.map((record) => ({ ...record, data: null }));
      await commitEdits(db, this.context, deletions);
      return records;
    });
  }
}
