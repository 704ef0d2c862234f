import { normalizePhoneNumber } from "./index";

test.each([
  ["138 0013 8000", "CN", "+8613800138000"],
  ["138-0013–8000", "CN", "+8613800138000"],
  ["＋８６　１３８００１３８０００", "US", "+8613800138000"],
  ["(+86) 13800138000", "GB", "+8613800138000"],
  ["013800138000", "CN", "+8613800138000"],
  ["008613800138000", "CN", "+8613800138000"],
  ["\u202d138 0013 8000\u202c", "CN", "+8613800138000"],
  ["07400 123456", "GB", "+447400123456"],
  ["0 201 555 0123", "US", "+12015550123"],
] as const)("normalizes %s in region %s", (input, region, expected) => {
  expect(normalizePhoneNumber(input, region)).toBe(expected);
});

test.each(["", "1380013800", "010 6552 9988", "call 13800138000"])("rejects %j", (input) => {
  expect(normalizePhoneNumber(input)).toBeNull();
});
