/** Returns the upper median, or undefined if `values` is empty. */
export function getMedian(values: number[]): number | undefined {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}
