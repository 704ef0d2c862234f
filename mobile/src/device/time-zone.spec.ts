import { convertToIanaTimeZone } from "./time-zone";

test.each([
  ["Asia/Shanghai", "Asia/Shanghai"],
  ["GMT+08:00", "Etc/GMT-8"],
  ["GMT+0800", "Etc/GMT-8"],
  ["GMT-10:00", "Etc/GMT+10"],
  ["GMT+11", "Etc/GMT-11"],
])("%s is sent as %s", (timeZone, expected) => {
  expect(convertToIanaTimeZone(timeZone)).toBe(expected);
});
