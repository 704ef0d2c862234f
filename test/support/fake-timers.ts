import { type Clock, install } from "@sinonjs/fake-timers";

/** Fakes timeouts, intervals and the date in each test of the enclosing Jest scope. */
export function setUpFakeTimers() {
  let clock: Clock;
  beforeEach(() => {
    clock = install({
      now: Date.now(),
      toFake: ["setTimeout", "clearTimeout", "setInterval", "clearInterval", "Date"],
    });
  });
  afterEach(() => clock.uninstall());

  return function advanceTime(durationMs: number) {
    return clock.tickAsync(durationMs);
  };
}
