export interface SyncCursor {
  /** The sequence of the last record that the client has. */
  sequence: number;
  /** The latest commit when the cursor was issued. A restored older backup does not have it. */
  commitId: string;
}

export const CURSOR_PATTERN = /^\d{1,15}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function formatCursor({ sequence, commitId }: SyncCursor): string {
  return `${sequence}_${commitId}`;
}

/** `cursor` matches `CURSOR_PATTERN`. */
export function parseCursor(cursor: string): SyncCursor {
  const [sequence, commitId] = cursor.split("_");
  return { sequence: Number(sequence), commitId };
}
