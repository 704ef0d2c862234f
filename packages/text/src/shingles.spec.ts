import { getShingleHashes } from "./shingles";

test.each([
  ["abcdefghij", 3],
  ["一二三四五", 3],
  ["12+345", 3],
  ["1+1", 1],
  ["", 0],
])("%s has %i shingles", (text, expectedCount) => {
  expect(getShingleHashes(text)).toHaveLength(expectedCount);
});

test("a substring's shingles are among those of the whole text", () => {
  expect(getShingleHashes("小明有12个苹果吃了3个")).toEqual(
    expect.arrayContaining(getShingleHashes("12个苹果吃了")),
  );
});

test("hashes fit a PostgreSQL integer", () => {
  const hashes = getShingleHashes("thequickbrownfoxjumpsoverthelazydog");
  expect(hashes).toEqual([...Int32Array.from(hashes)]);
});
