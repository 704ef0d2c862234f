import { extractCode } from "./extract-code";

test.each([
  ["12", "12"],
  ["012 345", "012345"],
  ["０１２３４５", "012345"],
  ["98012345", "012345"],
  ["【折角】5 分钟内有效，验证码 012345。", "012345"],
  ["Your code is 012345. It lasts 5 minutes.", "012345"],
])("reads %s as %s", (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
