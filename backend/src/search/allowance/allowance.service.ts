import { DAILY_PHOTO_SEARCH_LIMIT, type SearchAllowance } from "@dogear/contract";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { createHash } from "node:crypto";
import { type AllowanceDay, getCurrentDay } from "../../common/allowance-day";
import { ApiError } from "../../common/api-error";
import type { Caller } from "../../common/caller";
import { Clock } from "../../common/clock";
import { DatabaseService } from "../../database/database.service";
import { MembershipService } from "../../membership/membership.service";
import { searchAllowances } from "./search-allowances.schema";

/** Two days' worth, so that a retry after midnight is still recognized. */
const MAX_FINGERPRINT_COUNT = 2 * DAILY_PHOTO_SEARCH_LIMIT;

type AllowanceRow = typeof searchAllowances.$inferSelect;

export interface PhotoSearchRequest {
  caller: Caller;
  photo: Buffer;
  idempotencyKey?: string;
}

/** The photo is part of the fingerprint, so a key that is reused for another photo counts again. */
function getFingerprint({ photo, idempotencyKey }: PhotoSearchRequest): string | null {
  if (!idempotencyKey) return null;
  return createHash("sha256").update(`${idempotencyKey}\n`).update(photo).digest("base64url");
}

function isRetry(row: AllowanceRow | undefined, fingerprint: string | null): boolean {
  return row !== undefined && fingerprint !== null && row.fingerprints.includes(fingerprint);
}

function convertToAllowance({ usedCount }: Pick<AllowanceDay, "usedCount">): SearchAllowance {
  return { remainingToday: DAILY_PHOTO_SEARCH_LIMIT - usedCount };
}

@Injectable()
export class AllowanceService {
  constructor(
    private readonly database: DatabaseService,
    private readonly membership: MembershipService,
    private readonly clock: Clock,
  ) {}

  async getAllowance(caller: Caller): Promise<SearchAllowance> {
    if (await this.isUnlimited(caller)) return { remainingToday: null };
    return convertToAllowance(this.getDay(caller, await this.findRow(caller)));
  }

  /** Runs `search` unless the daily limit is reached, and counts it only when it succeeds. */
  async runCountedSearch<T>(
    request: PhotoSearchRequest,
    search: () => Promise<T>,
  ): Promise<T & SearchAllowance> {
    const { caller } = request;
    if (await this.isUnlimited(caller)) return { ...(await search()), remainingToday: null };

    const fingerprint = getFingerprint(request);
    const row = await this.findRow(caller);
    if (!isRetry(row, fingerprint)) this.assertBelowLimit(this.getDay(caller, row));
    const result = await search();
    return { ...result, ...(await this.countSearch(caller, fingerprint)) };
  }

  private countSearch(caller: Caller, fingerprint: string | null): Promise<SearchAllowance> {
    return this.database.db.transaction(async (transaction) => {
      // The upsert locks the caller's row, so concurrent searches are counted one after another.
      const [row] = await transaction
        .insert(searchAllowances)
        .values({ callerKey: caller.key, userId: caller.userId, ...this.getDay(caller) })
        .onConflictDoUpdate({ target: searchAllowances.callerKey, set: { userId: caller.userId } })
        .returning();
      const day = this.getDay(caller, row);
      if (isRetry(row, fingerprint)) return convertToAllowance(day);
      this.assertBelowLimit(day);

      const usedCount = day.usedCount + 1;
      const fingerprints = row.fingerprints.concat(fingerprint ?? []).slice(-MAX_FINGERPRINT_COUNT);
      await transaction
        .update(searchAllowances)
        .set({ usedCount, fingerprints, endsAt: day.endsAt, timeZone: day.timeZone })
        .where(eq(searchAllowances.callerKey, caller.key));
      return convertToAllowance({ usedCount });
    });
  }

  private assertBelowLimit({ usedCount, endsAt }: AllowanceDay): void {
    if (usedCount < DAILY_PHOTO_SEARCH_LIMIT) return;
    throw new ApiError(
      "DAILY_LIMIT_REACHED",
      `The limit of ${DAILY_PHOTO_SEARCH_LIMIT} photo searches a day is reached.`,
      { retryAfterSeconds: Math.ceil((endsAt.getTime() - this.clock.now().getTime()) / 1_000) },
    );
  }

  private getDay(caller: Caller, row?: AllowanceRow): AllowanceDay {
    return getCurrentDay(this.clock.now(), caller.timeZone, row);
  }

  private async isUnlimited({ userId }: Caller): Promise<boolean> {
    return userId !== null && this.membership.isMember(userId);
  }

  private async findRow(caller: Caller): Promise<AllowanceRow | undefined> {
    const [row] = await this.database.db
      .select()
      .from(searchAllowances)
      .where(eq(searchAllowances.callerKey, caller.key));
    return row;
  }
}
