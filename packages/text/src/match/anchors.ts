import { hashShingles } from "../shingles";

/** Two ideographs, three digits or six letters. */
const ANCHOR_WEIGHT = 6;
/** Bounds the work on repetitive text. */
const MAX_POSITIONS_PER_SHINGLE = 8;

/** Tokens that are equal in the stem and the query. Positions are token indexes. */
export interface CommonRun {
  stemStart: number;
  queryStart: number;
  length: number;
}

/** The query's positions by shingle hash. */
export type AnchorIndex = Map<number, number[]>;

export function createAnchorIndex(queryKeys: string): AnchorIndex {
  const index: AnchorIndex = new Map();
  hashShingles(queryKeys, ANCHOR_WEIGHT).forEach((hash, position) => {
    const positions = index.get(hash) ?? [];
    if (positions.length < MAX_POSITIONS_PER_SHINGLE) index.set(hash, [...positions, position]);
  });
  return index;
}

export function extendRun(
  stemKeys: string,
  queryKeys: string,
  stemStart: number,
  queryStart: number,
): CommonRun {
  const maxLength = Math.min(stemKeys.length - stemStart, queryKeys.length - queryStart);
  let length = 0;
  while (length < maxLength && stemKeys[stemStart + length] === queryKeys[queryStart + length]) {
    length++;
  }
  return { stemStart, queryStart, length };
}

/** Finds the maximal common runs that contain a whole shingle. They may overlap and cross. */
export function findAnchors(stemKeys: string, queryKeys: string, index: AnchorIndex): CommonRun[] {
  const anchors: CommonRun[] = [];
  hashShingles(stemKeys, ANCHOR_WEIGHT).forEach((hash, stemStart) => {
    for (const queryStart of index.get(hash) ?? []) {
      const isMaximal = stemStart === 0 || stemKeys[stemStart - 1] !== queryKeys[queryStart - 1];
      if (isMaximal) anchors.push(extendRun(stemKeys, queryKeys, stemStart, queryStart));
    }
  });
  return anchors;
}
