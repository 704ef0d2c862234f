import { getHorizontalDistance } from "./box";
import type { InkSymbol } from "./elements";
import { isReadingOfSign } from "./signs";

export interface ReadCharacter {
  text: string;
  confidence: number;
  x: number;
}

/** Where a symbol lies along the line that was read. */
export interface Slot {
  symbol: InkSymbol;
  left: number;
  right: number;
}

/** The characters that were read for each symbol. */
export type Alignment = Map<InkSymbol, ReadCharacter[]>;

// Costs are in digit heights, like the distances that are added to them.
const UNREAD_SYMBOL_COST = 0.8;
const UNREAD_SPECK_COST = 0.3;
const MISMATCH_COST = 0.9;
const MAX_DISTANCE = 3;
/** In digit heights. */
const MIN_CHARACTER_WIDTH = 0.5;
const SMALL_SIGN = /[-.,=·]/;

export function isSpeck({ width, height, digitHeight }: InkSymbol): boolean {
  return Math.max(width, height) < 0.45 * digitHeight;
}

/** Returns how many touching characters fit in `symbol`. */
export function getCapacity({ width, digitHeight }: InkSymbol): number {
  return Math.max(1, Math.floor(width / digitHeight / MIN_CHARACTER_WIDTH));
}

function isMismatch(symbol: InkSymbol, { text }: ReadCharacter): boolean {
  if (symbol.sign) return !isReadingOfSign(text, symbol.sign);
  return isSpeck(symbol)
    ? /[\p{L}\d]/u.test(text)
    : getCapacity(symbol) === 1 && SMALL_SIGN.test(text);
}

interface Path {
  cost: number;
  /** For each slot so far, the index after its last character. */
  ends: number[];
}

/** `paths[count]` is the cheapest way to give `count` characters to the slots so far. */
function extendPaths(
  paths: Path[],
  slot: Slot,
  characters: ReadCharacter[],
  digitHeight: number,
): Path[] {
  const { symbol } = slot;
  const extended: Path[] = [];
  const relaxPath = (path: Path, end: number, cost: number) => {
    if (cost < (extended[end]?.cost ?? Infinity))
      extended[end] = { cost, ends: [...path.ends, end] };
  };
  paths.forEach((path, start) => {
    relaxPath(path, start, path.cost + (isSpeck(symbol) ? UNREAD_SPECK_COST : UNREAD_SYMBOL_COST));
    let { cost } = path;
    for (let index = start; index < characters.length; index++) {
      const distance = getHorizontalDistance(slot, characters[index].x) / digitHeight;
      if (distance > MAX_DISTANCE) break;
      const isSurplus = index - start >= getCapacity(symbol);
      cost +=
        distance +
        MISMATCH_COST * (Number(isSurplus) + Number(isMismatch(symbol, characters[index])));
      relaxPath(path, index + 1, cost);
    }
  });
  return extended;
}

/**
 * Assigns `characters` to `slots` in order. The reader's positions are too coarse to take the
 * nearest slot. Returns null if a character is far from all ink.
 */
export function alignCharacters(
  slots: Slot[],
  characters: ReadCharacter[],
  digitHeight: number,
): Alignment | null {
  let paths: Path[] = [{ cost: 0, ends: [] }];
  for (const slot of slots) paths = extendPaths(paths, slot, characters, digitHeight);
  const ends = paths[characters.length]?.ends;
  if (!ends) return null;
  return new Map(
    slots.map(({ symbol }, index) => [symbol, characters.slice(ends[index - 1] ?? 0, ends[index])]),
  );
}
