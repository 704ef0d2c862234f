/** The source of the current time for every business rule. */
export class Clock {
  now(): Date {
    return new Date();
  }
}
