/** `3. 14×2` is read as question 3, but Chinese textbooks print 3.14 with the same gap. */
export function mayStartWithDecimal(text: string): boolean {
  return /^\D*\d{1,3}[.．] \d/.test(text);
}

/** `3√27` is read as a product, but it is also how a cube root is typed or recognized. */
export function mayHaveCubeRoot(text: string): boolean {
  return Array.from(text.matchAll(/(?<![\d.])3 ?√ ?\(?[-−]?([\d.]+)/g)).some(([, radicand]) =>
    Number.isInteger(Math.cbrt(Number(radicand.replace(".", "")))),
  );
}
