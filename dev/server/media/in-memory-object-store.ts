import type { ObjectStore } from "@dogear/backend/media/object-store/object-store";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";

/** Keeps files in memory. Handed in as `objectStore`, it sits behind the server's real quota. */
export class InMemoryObjectStore implements ObjectStore {
  readonly contentsByName = new Map<string, Buffer>();

  async putObject(name: string, content: Readable): Promise<void> {
    this.contentsByName.set(name, await buffer(content));
  }

  async getObject(name: string): Promise<Readable | null> {
    const content = this.contentsByName.get(name);
    return content ? Readable.from(content) : null;
  }

  async deleteObject(name: string): Promise<void> {
    this.contentsByName.delete(name);
  }

  async deleteDirectory(directory: string): Promise<void> {
    for (const name of this.contentsByName.keys()) {
      if (name.startsWith(`${directory}/`)) this.contentsByName.delete(name);
    }
  }
}
