/** Every UTC offset in use is a multiple of 15 minutes. */
const OFFSET_STEP_MS = 15 * 60_000;

export interface AllowanceDay {
  usedCount: number;
  endsAt: Date;
  /** The time zone in which `endsAt` is midnight. */
  timeZone: string;
}

/** Returns the first instant after `time` at which the date changes in `timeZone`. */
function getNextMidnight(time: Date, timeZone: string): Date {
  const dateFormat = new Intl.DateTimeFormat("en", { timeZone });
  const date = dateFormat.format(time);
  let timestamp = Math.floor(time.getTime() / OFFSET_STEP_MS) * OFFSET_STEP_MS;
  while (dateFormat.format(timestamp) === date) timestamp += OFFSET_STEP_MS;
  return new Date(timestamp);
}

/**
 * Returns `lastDay` until it ends, and then a new day. After a change of time zone, the new day
 * ends no earlier than it would have in the previous zone, so that a change gains no day.
 */
export function getCurrentDay(now: Date, timeZone: string, lastDay?: AllowanceDay): AllowanceDay {
  if (!lastDay) return { usedCount: 0, endsAt: getNextMidnight(now, timeZone), timeZone };
  if (now < lastDay.endsAt) return lastDay;
  const earliestEnd = getNextMidnight(lastDay.endsAt, lastDay.timeZone);
  return getCurrentDay(new Date(Math.max(now.getTime(), earliestEnd.getTime() - 1)), timeZone);
}
