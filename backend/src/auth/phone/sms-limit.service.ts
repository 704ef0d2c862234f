import { CODE_RESEND_INTERVAL_SECONDS } from "@dogear/contract";
import { Injectable } from "@nestjs/common";
import { days, seconds } from "@nestjs/throttler";
import { desc, eq, lte, sql } from "drizzle-orm";
import { ApiError } from "../../common/api-error";
import { Clock } from "../../common/clock";
import { DatabaseService, type Queryable } from "../../database/database.service";
import { phoneCodes } from "../auth.schema";
import { AuthSettings } from "../auth.settings";

const LIMIT_WINDOW_MS = days(1);
const LIMIT_PER_PHONE = 10;
const LIMIT_PER_DEVICE = 50;

type LimitedColumn = "phoneHash" | "deviceHash" | "addressHash";
type NewCode = Record<LimitedColumn | "codeHash", string>;

@Injectable()
export class SmsLimitService {
  constructor(
    private readonly database: DatabaseService,
    private readonly settings: AuthSettings,
    private readonly clock: Clock,
  ) {}

  /** Stores `code` and returns its id, or throws RATE_LIMITED. Exact across server instances. */
  async reserveCode(code: NewCode): Promise<number> {
    const createdAt = this.clock.now();
    const windowStart = new Date(createdAt.getTime() - LIMIT_WINDOW_MS);
    await this.database.db.delete(phoneCodes).where(lte(phoneCodes.createdAt, windowStart));
    return this.database.db.transaction(async (transaction) => {
      await this.enforceLimit(transaction, code, "phoneHash", LIMIT_PER_PHONE);
      await this.enforceResendInterval(transaction, code.phoneHash);
      await this.enforceLimit(transaction, code, "deviceHash", LIMIT_PER_DEVICE);
      await this.enforceLimit(
        transaction,
        code,
        "addressHash",
        this.settings.SMS_LIMIT_PER_ADDRESS,
      );
      const [{ id }] = await transaction
        .insert(phoneCodes)
        .values({ ...code, createdAt })
        .returning();
      return id;
    });
  }

  /** Also locks the value of `column` until the transaction ends. */
  private async enforceLimit(
    transaction: Queryable,
    code: NewCode,
    column: LimitedColumn,
    limit: number,
  ): Promise<void> {
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${code[column]}, 0))`,
    );
    const [codeAtLimit] = await selectLatestCode(transaction, column, code[column]).offset(
      limit - 1,
    );
    if (codeAtLimit) this.refuseUntil(codeAtLimit.createdAt.getTime() + LIMIT_WINDOW_MS);
  }

  private async enforceResendInterval(transaction: Queryable, phoneHash: string): Promise<void> {
    const [latestCode] = await selectLatestCode(transaction, "phoneHash", phoneHash);
    if (latestCode && !latestCode.isUsed)
      this.refuseUntil(latestCode.createdAt.getTime() + seconds(CODE_RESEND_INTERVAL_SECONDS));
  }

  private refuseUntil(allowedAt: number): void {
    const retryAfterSeconds = Math.ceil((allowedAt - this.clock.now().getTime()) / 1_000);
    if (retryAfterSeconds > 0)
      throw new ApiError("RATE_LIMITED", "An SMS limit is reached.", { retryAfterSeconds });
  }
}

export function selectLatestCode(db: Queryable, column: LimitedColumn, value: string) {
  return db
    .select()
    .from(phoneCodes)
    .where(eq(phoneCodes[column], value))
    .orderBy(desc(phoneCodes.id))
    .limit(1);
}
