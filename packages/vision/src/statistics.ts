export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 when `values` is empty. */
export function getMean(values: number[]): number {
  return getSum(values) / Math.max(1, values.length);
}

/** Returns the upper median, or undefined if `values` is empty. */
export function getMedian(values: number[]): number | undefined {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}

/** Returns the median of `getValue`, with each item weighted by its width, or 0 without items. */
export function getWidthWeightedMedian<T extends { width: number }>(
  items: T[],
  getValue: (item: T) => number,
): number {
  let remainingWidth = getSum(items.map((item) => item.width)) / 2;
  for (const item of [...items].sort((first, second) => getValue(first) - getValue(second))) {
    remainingWidth -= item.width;
    if (remainingWidth <= 0) return getValue(item);
  }
  return 0;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}
