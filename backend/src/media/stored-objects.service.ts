import { Injectable, type OnModuleInit } from "@nestjs/common";
import { randomUUID } from "node:crypto";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { ApiError } from "../common/api-error";
import type { Queryable } from "../database/database.service";
import { JobsService } from "../jobs/jobs.service";
import { ObjectStore } from "./object-store/object-store";

const DELETE_OBJECTS_QUEUE = "delete-objects";

function getOwnerDirectory(userId: string | null): string {
  return userId ? `users/${userId}` : "guests";
}

function throwStorageUnavailable(cause: unknown): never {
  throw new ApiError("STORAGE_UNAVAILABLE", "The object store failed.", {}, { cause });
}

/** Stores objects by owner, outside the quota. A `userId` of null is a guest. */
@Injectable()
export class StoredObjectsService implements OnModuleInit {
  constructor(
    private readonly store: ObjectStore,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler<{ names: string[] }>(DELETE_OBJECTS_QUEUE, async ({ names }) => {
      for (const name of names) await this.store.deleteObject(name);
    });
  }

  /** Returns the new object's name. */
  async storeStream(userId: string | null, content: Readable, byteCount: number): Promise<string> {
    const name = `${getOwnerDirectory(userId)}/${randomUUID()}`;
    await this.store
      .putObject(name, content, byteCount)
      .catch(throwStorageUnavailable)
      .finally(() => content.destroy());
    return name;
  }

  /** Returns the new object's name. */
  storeBuffer(userId: string | null, content: Buffer): Promise<string> {
    return this.storeStream(userId, Readable.from(content), content.length);
  }

  /** Returns null when the object does not exist. */
  openStream(name: string): Promise<Readable | null> {
    return this.store.getObject(name).catch(throwStorageUnavailable);
  }

  /** Returns null when the object does not exist. */
  async readBuffer(name: string): Promise<Buffer | null> {
    const content = await this.openStream(name);
    return content && buffer(content);
  }

  /** Deletes the objects in a retried job, after `transaction` commits. */
  async enqueueDeletion(names: string[], transaction?: Queryable): Promise<void> {
    if (names.length > 0)
      await this.jobs.enqueueJob(DELETE_OBJECTS_QUEUE, { names }, { transaction });
  }

  /** Call it after the user's row is deleted, so that no upload in progress can add a file. */
  deleteUserObjects(userId: string): Promise<void> {
    return this.store.deleteDirectory(getOwnerDirectory(userId));
  }
}
