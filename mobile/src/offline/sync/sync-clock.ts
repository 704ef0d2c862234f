import { and, eq, notBetween, sql } from "drizzle-orm";
import type { Database } from "../database/local-database";
import { StoredValue } from "../database/stored-value";
import { outbox } from "./outbox.schema";

/** A smaller change of the offset is network latency, not a change of the device's clock. */
const OFFSET_TOLERANCE_MS = 5_000;

export interface ClockSample {
  serverTime: number;
  /** The server's time minus the device's time. */
  offsetMs: number;
}

const storedSample = new StoredValue<ClockSample>("sync.clock");

/** Estimates the server's time, in milliseconds since the epoch, from the device's clock. */
export class SyncClock {
  private sample?: ClockSample;

  constructor(readonly getDeviceTime: () => number) {}

  getTime(): number {
    return this.getDeviceTime() + (this.sample?.offsetMs ?? 0);
  }

  async loadSample(db: Database): Promise<void> {
    this.sample = await storedSample.readValue(db);
  }

  /**
   * Stores `sample`, and corrects the edits that were stamped while the offset was out of date.
   * Every unverified edit happened between the previous sample and this one, so a time inside that
   * interval is kept: the device's clock may have changed only after the edit.
   */
  async applySample(db: Database, sample: ClockSample): Promise<void> {
    const previous = this.sample;
    const errorMs = sample.offsetMs - (previous?.offsetMs ?? 0);
    const isUnverified = eq(outbox.isTimeVerified, false);
    if (Math.abs(errorMs) > OFFSET_TOLERANCE_MS) {
      const isOutOfRange =
        previous && notBetween(outbox.editedAt, previous.serverTime, sample.serverTime);
      await db
        .update(outbox)
        .set({ editedAt: sql`${outbox.editedAt} + ${errorMs}` })
        .where(and(isUnverified, isOutOfRange));
    }
    await db.update(outbox).set({ isTimeVerified: true }).where(isUnverified);
    await storedSample.writeValue(db, sample);
    this.sample = sample;
  }
}
