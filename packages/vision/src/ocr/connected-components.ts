/** One value a pixel, row by row. */
export interface ScalarImage {
  width: number;
  height: number;
  data: Float32Array;
}

/** Returns the pixel indexes of each 8-connected area whose values exceed `threshold`. */
export function findConnectedComponents(
  { data, width, height }: ScalarImage,
  threshold: number,
): number[][] {
  const isVisited = new Uint8Array(width * height);
  const components: number[][] = [];
  for (let seed = 0; seed < isVisited.length; seed++) {
    if (isVisited[seed] || data[seed] <= threshold) continue;
    isVisited[seed] = 1;
    const component = [seed];
    // The loop also visits the pixels that it appends.
    for (const index of component) {
      const x = index % width;
      const y = (index - x) / width;
      for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row++) {
        for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column++) {
          const neighbor = row * width + column;
          if (isVisited[neighbor] || data[neighbor] <= threshold) continue;
          isVisited[neighbor] = 1;
          component.push(neighbor);
        }
      }
    }
    components.push(component);
  }
  return components;
}
