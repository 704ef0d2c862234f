import { and, eq, isNull, notExists, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { users } from "../account/users.schema";
import { ApiError } from "../common/api-error";
import type { Queryable } from "../database/database.service";
import { mediaFiles, mediaReferences } from "./media.schema";

/** Unlike `inArray`, binds `values` as one parameter, so their count is unlimited. */
export function isAnyOf(column: SQLWrapper, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** Makes the transactions that change one user's records or files run one after another. */
export async function lockUserData(transaction: Queryable, userId: string): Promise<void> {
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for("no key update");
  if (!user) throw new ApiError("UNAUTHENTICATED", "The account is deleted.");
}

export function matchLiveFiles(userId: string, condition?: SQL): SQL | undefined {
  return and(eq(mediaFiles.userId, userId), isNull(mediaFiles.releasedAt), condition);
}

const isReferenceToFile = and(
  eq(mediaReferences.userId, mediaFiles.userId),
  eq(mediaReferences.key, mediaFiles.key),
);

export const isUnreferenced = notExists(
  sql`(select from ${mediaReferences} where ${isReferenceToFile})`,
);
