import type { GradeRange } from "@dogear/contract";
import { crc32 } from "node:zlib";

const WORDING_RANGE = 2 ** 32;
const TOPIC_RANGE = 2 ** 16;

/**
 * Packs a question's level, topic and wording into one safe integer, in that order of significance.
 * In an index on this key, a question's neighbors are its most similar questions.
 */
export function createSimilarityKey(grades: GradeRange, topic: string, wording: string): number {
  const level = grades.firstIndex + grades.lastIndex;
  return (level * TOPIC_RANGE + (crc32(topic) % TOPIC_RANGE)) * WORDING_RANGE + crc32(wording);
}

/** Returns the middle of the grade band, in half grades. */
export function getLevel(similarityKey: number): number {
  return Math.floor(similarityKey / (TOPIC_RANGE * WORDING_RANGE));
}

export function getWordingHash(similarityKey: number): number {
  return similarityKey % WORDING_RANGE;
}
