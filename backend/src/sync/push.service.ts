import {
  formatRecordKey,
  listSyncedMediaKeys,
  RECORD_DEFINITIONS,
  type SyncPushResponse,
} from "@dogear/contract";
import { Injectable } from "@nestjs/common";
import { Clock } from "../common/clock";
import { DatabaseService } from "../database/database.service";
import { lockUserData } from "../media/media-queries";
import { MediaReferencesService, type RecordMedia } from "../media/media-references.service";
import { mergeChange } from "./merge-change";
import { type IncomingChange, parseChanges } from "./parse-changes";
import { PushTransaction } from "./push-transaction";
import { recoverPages, retainDocumentTitle } from "./recover-pages";
import type { ServerRecord } from "./server-record";
import { readLatestCommit } from "./sync-commits";

async function applyChanges(push: PushTransaction, changes: IncomingChange[]): Promise<void> {
  await push.loadRecords(changes.map(({ id }) => id));
  const textVersions: ServerRecord[] = [];
  for (const change of changes) {
    const stored = push.findRecord(change);
    const result = mergeChange(stored, change);
    if (result.record) push.stageRecord(retainDocumentTitle(result.record, stored));
    textVersions.push(...(result.textVersions ?? []));
  }

  await push.loadRecords(textVersions.map(({ id }) => id));
  for (const textVersion of textVersions) {
    if (!push.findRecord(textVersion)) push.stageRecord(textVersion);
  }
  await push.writeStagedRecords();
}

function listRecordMedia(records: ServerRecord[]): RecordMedia[] {
  return records.flatMap((record) => {
    const { mediaFields, storageKind: kind = "other" } = RECORD_DEFINITIONS[record.type];
    if (!mediaFields) return [];
    const keys = listSyncedMediaKeys(record.type, record.data);
    return { recordKey: formatRecordKey(record), kind, keys };
  });
}

@Injectable()
export class PushService {
  constructor(
    private readonly database: DatabaseService,
    private readonly mediaReferences: MediaReferencesService,
    private readonly clock: Clock,
  ) {}

  async pushChanges(userId: string, inputs: unknown[]): Promise<SyncPushResponse> {
    const { changes, refused } = parseChanges(inputs, this.clock.now());
    await this.database.db.transaction(async (transaction) => {
      // Under the lock, sequences are issued in commit order, so a cursor never skips a record.
      await lockUserData(transaction, userId);
      const { lastSequence } = await readLatestCommit(transaction, userId);
      const push = new PushTransaction(transaction, userId, lastSequence);
      await applyChanges(push, changes);
      await recoverPages(push);
      const recordMedia = listRecordMedia(push.listChangedRecords());
      await this.mediaReferences.replaceReferences(transaction, userId, recordMedia);
      await push.writeCommit();
    });
    return { refused };
  }
}
