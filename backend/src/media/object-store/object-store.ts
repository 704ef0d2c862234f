import type { Readable } from "node:stream";

/** Stores file contents by name. The server generates every name, as a relative POSIX path. */
export abstract class ObjectStore {
  abstract putObject(name: string, content: Readable, byteCount: number): Promise<void>;

  /** Returns null when the object does not exist. */
  abstract getObject(name: string): Promise<Readable | null>;

  /** Does nothing when the object does not exist. */
  abstract deleteObject(name: string): Promise<void>;

  /** Deletes every object whose name starts with `directory` and a slash. */
  abstract deleteDirectory(directory: string): Promise<void>;
}

export function hasSystemErrorCode(error: unknown, code: string): boolean {
  return typeof error === "object" && error !== null && "code" in error && error.code === code;
}
