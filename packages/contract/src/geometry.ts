export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Four x, y pairs, clockwise from the top left. */
export type Corners = [number, number, number, number, number, number, number, number];

/** Scales a size to fit inside `bounds`, by no more than `maxScale`. */
export function fitSize({ width, height }: Size, bounds: Size, maxScale = Infinity): Size {
  const scale = Math.min(maxScale, bounds.width / width, bounds.height / height);
  return { width: width * scale, height: height * scale };
}
