import { createWriteStream } from "node:fs";
import { mkdir, open, rm } from "node:fs/promises";
import path from "node:path";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { hasSystemErrorCode, type ObjectStore } from "./object-store";

export class DiskObjectStore implements ObjectStore {
  constructor(private readonly rootDirectory: string) {}

  async putObject(name: string, content: Readable): Promise<void> {
    const filePath = this.getPath(name);
    await mkdir(path.dirname(filePath), { recursive: true });
    try {
      // The phone may drop its copy after the response, so the file must be on disk by then.
      await pipeline(content, createWriteStream(filePath, { flush: true, mode: 0o600 }));
    } catch (error) {
      await this.deleteObject(name);
      throw error;
    }
  }

  async getObject(name: string): Promise<Readable | null> {
    try {
      return (await open(this.getPath(name))).createReadStream();
    } catch (error) {
      if (hasSystemErrorCode(error, "ENOENT")) return null;
      throw error;
    }
  }

  deleteObject(name: string): Promise<void> {
    return rm(this.getPath(name), { force: true });
  }

  deleteDirectory(directory: string): Promise<void> {
    return rm(this.getPath(directory), { force: true, recursive: true });
  }

  private getPath(name: string): string {
    return path.join(this.rootDirectory, name);
  }
}
