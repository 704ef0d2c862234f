/** Reads `sums` at a fractional `index` by linear interpolation. */
export function interpolateSum(sums: Float32Array, index: number): number {
  const lowerIndex = index | 0;
  const lower = sums[lowerIndex];
  return index === lowerIndex
    ? lower
    : lower + (index - lowerIndex) * (sums[lowerIndex + 1] - lower);
}
