import { SignInService } from "@dogear/backend/auth/sign-in.service";
import { DatabaseService } from "@dogear/backend/database/database.service";
import { mediaFiles } from "@dogear/backend/media/media.schema";
import { type SyncChange, type SyncPullResponse, TRIAL_DAYS } from "@dogear/contract";
import type { DevServer } from "@dogear/dev-server/start-dev-server";
import { randomUUID } from "node:crypto";
import { createUserClient } from "../support/test-accounts";

// Playwright tests import these from sync-data, because they cannot load Nest's decorators.
export * from "./sync-data";

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
export const YEAR_MS = 365 * DAY_MS;

/** Creates a user, with a plain HTTP client for the sync and media routes. */
export async function createApiUser(server: DevServer) {
  const session = await server.app.get(SignInService).signInUser("phone", randomUUID());
  const client = createUserClient(server, session.token);

  async function pullPage(since?: string): Promise<SyncPullResponse> {
    return (await client.get("/sync").query({ since }).expect(200)).body;
  }

  async function pullChanges(since?: string): Promise<SyncChange[]> {
    const { changes, cursor, hasMore } = await pullPage(since);
    return hasMore ? [...changes, ...(await pullChanges(cursor))] : changes;
  }

  return {
    session,
    client,
    pullPage,
    pullChanges,
    pushChanges: async (...changes: unknown[]) =>
      (await client.post("/sync").send({ changes }).expect(200)).body,
    uploadFile: (file: Buffer) => client.post("/media").attach("file", file, "upload"),
    getUsage: async () => (await client.get("/media/usage").expect(200)).body,
  };
}

export type ApiUser = Awaited<ReturnType<typeof createApiUser>>;

export function expireTrials(server: DevServer) {
  server.clock.advanceTime(TRIAL_DAYS * DAY_MS);
}

/** Creates a user whose trial has ended. `usedBytes` is a row of the ledger with no content. */
export async function createFreeUser(server: DevServer, usedBytes: number) {
  const user = await createApiUser(server);
  expireTrials(server);
  await addUsedBytes(server, user, usedBytes);
  return user;
}

/** Returns the key of the added row. */
export async function addUsedBytes(server: DevServer, user: ApiUser, byteCount: number) {
  const key = `${randomUUID().replaceAll("-", "").repeat(2)}.pdf`;
  await server.app.get(DatabaseService).db.insert(mediaFiles).values({
    userId: user.session.user.id,
    key,
    objectName: "absent",
    contentType: "application/pdf",
    byteCount,
    uploadedAt: server.clock.now(),
  });
  return key;
}

/** Backs up every user's records. The returned function restores the backup. */
export async function backUpRecords(server: DevServer) {
  const { pool } = server.app.get(DatabaseService);
  const columns = "user_id, id, type, sequence, updated_at, version, deleted, parent_id, data";
  await pool.query(`
    create table records_backup as select ${columns} from sync_records;
    create table commits_backup as select * from sync_commits`);
  return () =>
    pool.query(`
      delete from sync_records;
      delete from sync_commits;
      insert into sync_records (${columns}) select * from records_backup;
      insert into sync_commits select * from commits_backup;
      drop table records_backup, commits_backup`);
}
