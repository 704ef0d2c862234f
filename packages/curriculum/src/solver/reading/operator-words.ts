const NUMBER = String.raw`(\d+(?:[./]\d+)?)`;

/** 除 alone is left out: `7除56` means 56÷7, and students often use it the other way round. */
const OPERATIONS = [
  [`${NUMBER} (?:plus|add|加上?) ${NUMBER}`, "$1+$2"],
  [`${NUMBER} (?:minus|subtract|take away|减去?) ${NUMBER}`, "$1-$2"],
  [`${NUMBER} (?:times|multiplied by|乘以?) ${NUMBER}`, "$1×$2"],
  [`${NUMBER} (?:divided by|除以) ${NUMBER}`, "$1÷$2"],
  [String.raw`([\d.]+) (?:squared|的平方)`, "$1²"],
  [String.raw`([\d.]+) (?:cubed|的立方)`, "$1³"],
].map(([source, replacement]) => ({
  pattern: new RegExp(`^${source}(?= (?:[=＝]|$))`.replaceAll(" ", "\\s*"), "i"),
  replacement,
}));

/** Rewrites `7 times 8` as `7×8`. Words give two operations no clear order, so only one is read. */
export function replaceOperatorWord(math: string): string {
  return OPERATIONS.reduce(
    (text, { pattern, replacement }) => text.replace(pattern, replacement),
    math,
  );
}
