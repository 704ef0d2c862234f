import type { SyncChange } from "@dogear/contract";
import type { ApiErrorCode } from "@dogear/mobile/src/api/api-error";
import { queuedJobs } from "@dogear/mobile/src/offline/jobs/jobs.schema";
import assert from "node:assert/strict";
import type { SimulatedPhone } from "../support/simulated-phone";
import type { SignedInUser } from "../support/test-accounts";
import { waitUntil } from "../support/wait-until";

/** Saves a mistake with `file` as its photo, which starts a sync and an upload. */
export async function saveMistake(phone: SimulatedPhone, file: Buffer) {
  const photoKey = await phone.scope.media.saveBytes(file);
  const id = await phone.records.createRecord("mistake", { subject: "math", photoKey });
  return { id, photoKey, file };
}

export type SavedMistake = Awaited<ReturnType<typeof saveMistake>>;

/** Waits until a job has failed with `code`, from which the screens derive their message. */
export function waitForJobError(phone: SimulatedPhone, code: ApiErrorCode) {
  return waitUntil(async () => {
    const jobs = await phone.scope.db.select().from(queuedJobs);
    return jobs.some(({ errorCode }) => errorCode === code);
  });
}

/** Waits for the phone's own retries, and checks that the server has the record and file once. */
export async function assertStoredOnce({ client }: SignedInUser, mistake: SavedMistake) {
  const listChanges = async (): Promise<SyncChange[]> => (await client.get("/sync")).body.changes;
  const downloadFile = () => client.get(`/media/${mistake.photoKey}`);
  await waitUntil(async () => (await downloadFile()).ok && (await listChanges()).length > 0);

  assert.equal((await listChanges()).map(({ id }) => id).join(), mistake.id);
  assert.ok(mistake.file.equals((await downloadFile()).body), "The downloaded file differs.");
  assert.equal((await client.get("/media/usage")).body.usedBytes, mistake.file.length);
}
