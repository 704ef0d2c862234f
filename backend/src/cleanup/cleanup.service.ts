import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from "@nestjs/common";
import { and, like, lt } from "drizzle-orm";
import moment from "moment";
import { GUEST_KEY_PREFIX } from "../common/caller";
import { Clock } from "../common/clock";
import { DatabaseService } from "../database/database.service";
import { MediaCleanupService } from "../media/media-cleanup.service";
import { aiAllowances } from "../model-server/ai-allowances.schema";
import { searchAllowances } from "../search/allowance/search-allowances.schema";

const CLEANUP_INTERVAL_MS = 60 * 60_000;
/**
 * Counted from a row's `endsAt`. `getCurrentDay` needs the row throughout the following day, so
 * that a change of time zone gains no day, and its fingerprints keep a late retry free.
 */
const GUEST_ALLOWANCE_RETENTION_DAYS = 7;

/** Deletes expired data periodically. Several server instances can run it at once. */
@Injectable()
export class CleanupService implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(CleanupService.name);
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly database: DatabaseService,
    private readonly mediaCleanup: MediaCleanupService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    const runCleanup = () =>
      this.deleteExpiredData().catch((error: unknown) => this.logger.error(error));
    this.timer = setInterval(runCleanup, CLEANUP_INTERVAL_MS).unref();
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  async deleteExpiredData(): Promise<void> {
    await this.mediaCleanup.sweepFiles();
    await this.deleteExpiredGuestAllowances();
  }

  /** A user's rows are deleted with the account, but nothing else deletes a guest's. */
  private async deleteExpiredGuestAllowances(): Promise<void> {
    const cutoff = moment.utc(this.clock.now()).subtract(GUEST_ALLOWANCE_RETENTION_DAYS, "days");
    for (const table of [searchAllowances, aiAllowances]) {
      const isGuest = like(table.callerKey, `${GUEST_KEY_PREFIX}%`);
      await this.database.db.delete(table).where(and(isGuest, lt(table.endsAt, cutoff.toDate())));
    }
  }
}
