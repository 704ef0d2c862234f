import { and, desc, eq } from "drizzle-orm";
import type { Queryable } from "../database/database.service";
import { syncCommits } from "./sync.schema";

/** The commit of a user who has pushed nothing. Every history contains it. */
const EMPTY_COMMIT = { id: "00000000-0000-0000-0000-000000000000", lastSequence: 0 };

export async function readLatestCommit(db: Queryable, userId: string) {
  const [commit = EMPTY_COMMIT] = await db
    .select({ id: syncCommits.id, lastSequence: syncCommits.lastSequence })
    .from(syncCommits)
    .where(eq(syncCommits.userId, userId))
    .orderBy(desc(syncCommits.lastSequence))
    .limit(1);
  return commit;
}

export async function hasCommit(db: Queryable, userId: string, commitId: string): Promise<boolean> {
  const isMatch = and(eq(syncCommits.id, commitId), eq(syncCommits.userId, userId));
  return commitId === EMPTY_COMMIT.id || (await db.$count(syncCommits, isMatch)) > 0;
}
