import { Clock } from "@dogear/backend/common/clock";

export class AdjustableClock extends Clock {
  private offsetMs = 0;

  override now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
