const INDEX_SHINGLE_WEIGHT = 8;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** The information in a UTF-16 code unit: 3 for CJK, 1 for a letter, 2 for a digit or operator. */
export function getCharacterWeight(characterCode: number): number {
  if (characterCode >= 0x2e80) return 3;
  const isLetter = characterCode >= 0x41 && characterCode < 0x2000 && characterCode !== 0xf7;
  return isLetter ? 1 : 2;
}

/**
 * Returns the signed 32-bit FNV-1a hash of the shingle at each position of `text`. A text lighter
 * than one shingle hashes whole, so that it can be found exactly.
 */
export function hashShingles(text: string, shingleWeight = INDEX_SHINGLE_WEIGHT): Int32Array {
  const hashes = new Int32Array(text.length);
  for (let start = 0; start < text.length; start++) {
    let hash = FNV_OFFSET_BASIS;
    let weight = 0;
    for (let index = start; index < text.length && weight < shingleWeight; index++) {
      const characterCode = text.charCodeAt(index);
      hash = Math.imul(hash ^ characterCode, FNV_PRIME);
      weight += getCharacterWeight(characterCode);
    }
    if (weight < shingleWeight && start > 0) return hashes.subarray(0, start);
    hashes[start] = hash;
  }
  return hashes;
}

/** Returns the distinct hashes that index `normalizedText`. */
export function getShingleHashes(normalizedText: string): number[] {
  return [...new Set(hashShingles(normalizedText))];
}
