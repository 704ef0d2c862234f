import { getShingleHashes } from "@dogear/text";
import { crc32 } from "node:zlib";

const MIN_INDEXED_SHINGLE_COUNT = 28;
/** A long stem keeps this proportion of its shingles, because a photo shows only a part of it. */
const MIN_INDEXED_SHINGLE_RATIO = 1 / 10;
const MAX_INDEXED_NUMBER_HASH_COUNT = 10;
const MAX_QUERY_SHINGLE_COUNT = 500;
const MAX_QUERY_NUMBER_HASH_COUNT = 100;

const NUMBER_AND_NEXT_CHARACTER = /[\d.]+./g;

/** Bottom-k sampling: a stem and a query that share hashes also tend to sample the same ones. */
function addSmallest(sample: Set<number>, hashes: number[], count: number): void {
  for (const hash of new Int32Array(hashes).sort().subarray(0, count)) sample.add(hash);
}

/**
 * Hashes each two consecutive numbers, once with the character after the first and once with the
 * character after the second. These hashes separate questions that share all of their wording.
 */
function getNumberPairHashes(normalizedText: string): number[] {
  const tokens = `${normalizedText} `.match(NUMBER_AND_NEXT_CHARACTER) ?? [];
  const hashes: number[] = [];
  for (let index = 1; index < tokens.length; index++) {
    const first = tokens[index - 1];
    const second = tokens[index];
    hashes.push(crc32(`${first} ${second.slice(0, -1)}`), crc32(`${first.slice(0, -1)} ${second}`));
  }
  return hashes;
}

function sampleHashes(
  normalizedText: string,
  shingleCount: number,
  numberHashCount: number,
): number[] {
  const sample = new Set<number>();
  addSmallest(sample, getShingleHashes(normalizedText), shingleCount);
  addSmallest(sample, getNumberPairHashes(normalizedText), numberHashCount);
  return [...sample];
}

/** Returns the distinct hashes under which a question is indexed. */
export function getStemHashes(normalizedStem: string): number[] {
  const shingleCount = Math.max(
    MIN_INDEXED_SHINGLE_COUNT,
    Math.ceil(normalizedStem.length * MIN_INDEXED_SHINGLE_RATIO),
  );
  return sampleHashes(normalizedStem, shingleCount, MAX_INDEXED_NUMBER_HASH_COUNT);
}

/** Returns the distinct hashes to look up for a query. */
export function getQueryHashes(normalizedQuery: string): number[] {
  return sampleHashes(normalizedQuery, MAX_QUERY_SHINGLE_COUNT, MAX_QUERY_NUMBER_HASH_COUNT);
}
