import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { getCurrentDay } from "../common/allowance-day";
import { ApiError } from "../common/api-error";
import type { Caller } from "../common/caller";
import { Clock } from "../common/clock";
import { DatabaseService, type Queryable } from "../database/database.service";
import { aiAllowances } from "./ai-allowances.schema";
import { ModelServerSettings } from "./model-server.settings";

const ALL_GUESTS: Caller = { key: "all guests", userId: null, timeZone: "UTC" };
const ALL_CALLERS: Caller = { key: "all callers", userId: null, timeZone: "UTC" };
/** Anyone can generate device ids, so guests must not be able to exhaust the overall limit. */
const GUEST_RATIO = 0.5;

@Injectable()
export class AiLimitService {
  constructor(
    private readonly database: DatabaseService,
    private readonly settings: ModelServerSettings,
    private readonly clock: Clock,
  ) {}

  /** Counts a call toward every limit, or throws AI_LIMIT_REACHED and counts nothing. */
  async countCall(caller: Caller): Promise<void> {
    const { AI_LIMIT_PER_CALLER, AI_LIMIT_OVERALL } = this.settings;
    const guestLimit = Math.ceil(AI_LIMIT_OVERALL * GUEST_RATIO);
    // Every transaction locks its rows in this order, so none can deadlock.
    await this.database.db.transaction(async (transaction) => {
      await this.incrementCount(transaction, caller, AI_LIMIT_PER_CALLER);
      if (!caller.userId) await this.incrementCount(transaction, ALL_GUESTS, guestLimit);
      await this.incrementCount(transaction, ALL_CALLERS, AI_LIMIT_OVERALL);
    });
  }

  private async incrementCount(
    transaction: Queryable,
    { key, userId, timeZone }: Caller,
    limit: number,
  ): Promise<void> {
    const now = this.clock.now();
    // The upsert locks the row, which makes the count exact across server instances.
    const [row] = await transaction
      .insert(aiAllowances)
      .values({ callerKey: key, userId, ...getCurrentDay(now, timeZone) })
      .onConflictDoUpdate({ target: aiAllowances.callerKey, set: { userId } })
      .returning();
    const day = getCurrentDay(now, timeZone, row);
    if (day.usedCount >= limit) {
      throw new ApiError("AI_LIMIT_REACHED", `The limit for ${key} is ${limit} AI calls a day.`, {
        retryAfterSeconds: Math.ceil((day.endsAt.getTime() - now.getTime()) / 1_000),
      });
    }
    await transaction
      .update(aiAllowances)
      .set({ ...day, usedCount: day.usedCount + 1 })
      .where(eq(aiAllowances.callerKey, key));
  }
}
