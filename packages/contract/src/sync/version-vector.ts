/**
 * The counter of the latest edit that a record includes from each replica, by hexadecimal replica
 * id. It distinguishes a repeated change, a successor and a conflict without trusting any clock.
 */
export type VersionVector = Record<string, number>;

/** Tests whether `version` includes every edit of `other`. */
export function includesVersion(version: VersionVector, other: VersionVector): boolean {
  return Object.entries(other).every(([replicaId, counter]) => version[replicaId] >= counter);
}

export function mergeVersions(first: VersionVector, second: VersionVector): VersionVector {
  const merged = { ...first };
  for (const [replicaId, counter] of Object.entries(second)) {
    merged[replicaId] = Math.max(counter, merged[replicaId] ?? 0);
  }
  return merged;
}

/** The counter is at least `timeMs`, so a replica restored from a backup does not reuse one. */
export function incrementVersion(
  version: VersionVector,
  replicaId: string,
  timeMs: number,
): VersionVector {
  return { ...version, [replicaId]: Math.max(timeMs, (version[replicaId] ?? 0) + 1) };
}
