export const SHINGLE_WEIGHT = 8;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** The information in a UTF-16 code unit: 3 for CJK, 1 for a letter, 2 for a digit or operator. */
export function getCharacterWeight(characterCode: number): number {
  if (characterCode >= 0x2e80) return 3;
  const isLetter = characterCode >= 0x41 && characterCode < 0x2000 && characterCode !== 0xf7;
  return isLetter ? 1 : 2;
}

/**
 * Returns the distinct signed 32-bit FNV-1a hashes of the shingles of `normalizedText`, one shingle
 * from each position. A text lighter than one shingle hashes whole, which finds it exactly.
 */
export function getShingleHashes(normalizedText: string): number[] {
  const hashes = new Set<number>();
  for (let start = 0; start < normalizedText.length; start++) {
    let hash = FNV_OFFSET_BASIS;
    let weight = 0;
    for (let index = start; index < normalizedText.length && weight < SHINGLE_WEIGHT; index++) {
      const characterCode = normalizedText.charCodeAt(index);
      hash = Math.imul(hash ^ characterCode, FNV_PRIME);
      weight += getCharacterWeight(characterCode);
    }
    if (weight >= SHINGLE_WEIGHT || start === 0) hashes.add(hash);
  }
  return [...hashes];
}
