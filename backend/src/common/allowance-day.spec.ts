import fc from "fast-check";
import { getCurrentDay } from "./allowance-day";

const HOUR_MS = 3_600_000;

test.each([
  ["Asia/Shanghai", "2027-03-01T15:59:59Z", "2027-03-01T16:00:00Z"],
  ["Asia/Shanghai", "2027-03-01T16:00:00Z", "2027-03-02T16:00:00Z"],
  ["Asia/Kathmandu", "2027-03-01T00:00:00Z", "2027-03-01T18:15:00Z"],
])("in %s, the day of %s ends at %s", (timeZone, now, expectedEnd) => {
  expect(getCurrentDay(new Date(now), timeZone).endsAt).toEqual(new Date(expectedEnd));
});

test("the day on which daylight saving time starts has 23 hours", () => {
  const saturday = getCurrentDay(new Date("2027-03-13T17:00:00Z"), "America/New_York");
  const sunday = getCurrentDay(saturday.endsAt, "America/New_York", saturday);
  expect(sunday.endsAt.getTime() - saturday.endsAt.getTime()).toBe(23 * HOUR_MS);
});

test("no sequence of time zones makes a day shorter than 24 hours", () => {
  const timeZones = fc.constantFrom("UTC", "Asia/Tokyo", "Pacific/Kiritimati", "Pacific/Honolulu");
  fc.assert(
    fc.property(fc.array(timeZones, { minLength: 1, maxLength: 5 }), (sequence) => {
      let day = getCurrentDay(new Date("2027-01-01T12:00:00Z"), "UTC");
      for (const timeZone of sequence) {
        const nextDay = getCurrentDay(day.endsAt, timeZone, day);
        expect(nextDay.endsAt.getTime() - day.endsAt.getTime()).toBeGreaterThanOrEqual(
          24 * HOUR_MS,
        );
        day = nextDay;
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});
