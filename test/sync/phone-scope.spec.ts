import { FREE_QUOTA_BYTES } from "@dogear/contract";
import { MediaCleanupService } from "@dogear/backend/media/media-cleanup.service";
import { InMemoryObjectStore } from "@dogear/dev-server/media/in-memory-object-store";
import { listQueuedJobs } from "@dogear/mobile/src/offline/jobs/job-state";
import { createJobHandler, defineJob } from "@dogear/mobile/src/offline/jobs/job-type";
import { trimMediaCache } from "@dogear/mobile/src/offline/media/trim-media-cache";
import { uploadJob } from "@dogear/mobile/src/offline/media/upload-queue";
import { z } from "zod";
import { reliableTransport } from "../support/simulated-phone";
import { setUpSimulatedPhones } from "../support/simulated-phones";
import { signInUser } from "../support/test-accounts";
import { setUpTestServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";
import { createApiUser, createFreeUser, createPdf, DAY_MS, HOUR_MS } from "./sync-api";

const objectStore = new InMemoryObjectStore();
const server = setUpTestServer({}, { objectStore });
const startPhone = setUpSimulatedPhones(server);
const searchJob = defineJob({
  name: "search",
  lane: "search",
  needsNetwork: true,
  payloadSchema: z.null(),
});
const runSearch = jest.fn();
let user, phone;

beforeEach(async () => {
  runSearch.mockReset();
  user = await createApiUser(server);
  phone = await startPhone({ ...user, jobHandlers: [createJobHandler(searchJob, runSearch)] });
});

const isOnPhone = async ({ scope }, key) => Boolean(await scope.media.findLocalFile(key));
const getSession = () => phone.client.sessionStore.getState();

async function addPhoto(type = "mistake", field = "photoKey") {
  const bytes = createPdf(100);
  const key = await phone.scope.media.saveBytes(bytes);
  const id = await phone.records.createRecord(type, { subject: "math", [field]: key });
  await phone.runSync();
  return { id, key, bytes };
}

describe("files", () => {
  test("an upload queued offline survives a restart", async () => {
    phone.setOnline(false);
    const { key } = await addPhoto();
    await phone.restartApp();
    await phone.reconnectAndSync();
    await user.client.get(`/media/${key}`).expect(200);
  });

  test("an upload reports its progress", async () => {
    const progressValues = [];
    phone.scope.jobs.progressStore.subscribe((state) =>
      progressValues.push(...Object.values(state)),
    );
    await addPhoto();
    expect(progressValues).toContain(1);
  });

  test("a local-only file is never uploaded", async () => {
    await addPhoto("search", "fullPhotoKey");
    expect((await user.getUsage()).usedBytes).toBe(0);
  });

  test("every photo opens after the document directory moves", async () => {
    phone.setOnline(false);
    const { key, bytes } = await addPhoto();
    phone.storage.files.documentDirectory = "file:///second-container/";
    await phone.restartApp();
    expect(await phone.scope.media.readBytes(key)).toEqual(bytes);
  });

  test("a second phone fetches thumbnails, and no photo that it has not opened", async () => {
    const [photo, thumbnail] = [await addPhoto(), await addPhoto("mistake", "thumbnailKey")];
    const secondPhone = await startPhone(user);
    expect(await isOnPhone(secondPhone, thumbnail.key)).toBe(true);
    expect(await isOnPhone(secondPhone, photo.key)).toBe(false);
  });

  test("a second phone keeps a photo that it has opened", async () => {
    const { key, bytes } = await addPhoto();
    const secondPhone = await startPhone(user);
    await secondPhone.scope.media.getFileUri(key);
    secondPhone.setOnline(false);
    expect(bytes.equals(await secondPhone.scope.media.readBytes(key))).toBe(true);
  });

  test("a photo blocked by the quota uploads once a deletion makes room", async () => {
    user = await createFreeUser(server, FREE_QUOTA_BYTES - 150);
    phone = await startPhone(user);
    const [stored, blocked] = [await addPhoto(), await addPhoto()];
    expect(await listQueuedJobs(phone.scope, uploadJob.name)).toMatchObject([
      { key: blocked.key, errorCode: "QUOTA_EXCEEDED" },
    ]);
    await phone.records.deleteRecords("mistake", [stored.id]);
    await phone.runSync();
    await user.client.get(`/media/${blocked.key}`).expect(200);
  });

  test("a file that the server purged is uploaded again when a record needs it", async () => {
    const { id, key } = await addPhoto();
    const deleted = await phone.records.deleteRecords("mistake", [id]);
    await phone.runSync();
    server.clock.advanceTime(8 * DAY_MS);
    await server.app.get(MediaCleanupService).sweepFiles();
    await phone.records.restoreRecords(deleted);
    await phone.runSync();
    await user.client.get(`/media/${key}`).expect(200);
  });

  test("a full cache evicts the least recently used file", async () => {
    const [reopened, unopened] = [await addPhoto(), await addPhoto()];
    phone.clockErrorMs += 2 * HOUR_MS;
    await phone.scope.media.getFileUri(reopened.key);
    await trimMediaCache(phone.scope, 100);
    expect(await isOnPhone(phone, reopened.key)).toBe(true);
    expect(await isOnPhone(phone, unopened.key)).toBe(false);
  });

  test("a full cache keeps unsent and local-only files", async () => {
    await addPhoto("search", "fullPhotoKey");
    phone.setOnline(false);
    await addPhoto();
    await trimMediaCache(phone.scope, 0);
    phone.clockErrorMs += 30 * DAY_MS;
    await trimMediaCache(phone.scope, 0);
    expect(phone.storage.files.bytesByPath.size).toBe(2);
  });

  test("the file of a deleted record leaves the phone after a day", async () => {
    const { id } = await addPhoto();
    await phone.records.deleteRecords("mistake", [id]);
    await trimMediaCache(phone.scope);
    expect(phone.storage.files.bytesByPath.size).toBe(1);
    phone.clockErrorMs += DAY_MS + HOUR_MS;
    await trimMediaCache(phone.scope);
    expect(phone.storage.files.bytesByPath.size).toBe(0);
  });
});

describe("the session", () => {
  test("is restored with its account when the app starts offline", async () => {
    const account = await phone.client.refreshAccount();
    phone.setOnline(false);
    await phone.restartApp();
    expect(getSession()).toMatchObject({ user: account.user, account });
  });

  test("ignores an account response that a newer one overtook", async () => {
    phone.transport = async (sendRequest) => {
      phone.transport = reliableTransport;
      const staleResponse = await sendRequest();
      await user.client.patch("/account").send({ displayName: "Mei", grade: "J1" });
      await phone.client.refreshAccount();
      return staleResponse;
    };
    await phone.client.refreshAccount();
    expect(getSession().user.displayName).toBe("Mei");
  });

  test("of a sibling shows and sends nothing of the previous account", async () => {
    phone.setOnline(false);
    const { key } = await addPhoto();
    await phone.client.signOut();
    const sibling = await createApiUser(server);
    await phone.client.startSession(sibling.session);
    await phone.reconnectAndSync();
    expect(await phone.records.countRecords("mistake")).toBe(0);
    await expect(phone.scope.media.readBytes(key)).rejects.toMatchObject({ code: "NOT_FOUND" });
    expect(await sibling.pullChanges()).toEqual([]);
  });

  test("that the server rejects ends, and its unsent work uploads after the next sign-in", async () => {
    const session = await signInUser(server);
    phone = await startPhone({ session, isOnline: false });
    const { key } = await addPhoto();
    await session.client.post("/auth/signout");
    await phone.reconnectAndSync();
    await phone.waitUntilIdle();
    expect(getSession()).toMatchObject({ user: null, isSessionExpired: true });

    server.clock.advanceTime(HOUR_MS);
    const nextSession = await signInUser(server, session.phone);
    await phone.client.startSession(nextSession);
    await phone.waitUntilIdle();
    await nextSession.client.get(`/media/${key}`).expect(200);
  });

  test("that ends offline is revoked on reconnect", async () => {
    phone.setOnline(false);
    await phone.client.signOut();
    await phone.restartApp();
    await user.client.get("/sync").expect(200);
    phone.setOnline(true);
    await waitUntil(async () => !(await user.client.get("/sync")).ok);
    await user.client.get("/sync").expect(401);
  });

  test("that started a job gets its late reply", async () => {
    const accountScope = phone.scope;
    runSearch.mockImplementation(async (_payload, { scope }) => {
      await phone.client.signOut();
      await scope.records.createRecord("search", { ocrText: "late" });
    });
    await accountScope.jobs.enqueueJob(searchJob, "key", null);
    await accountScope.jobs.waitUntilIdle();
    expect(await phone.records.countRecords("search")).toBe(0);
    expect(await accountScope.records.countRecords("search")).toBe(1);
  });

  test("adopts the guest's History with its photos and queued searches", async () => {
    phone = await startPhone({
      jobHandlers: [createJobHandler(searchJob, runSearch)],
      isOnline: false,
    });
    const { id, key } = await addPhoto("search");
    await phone.scope.jobs.enqueueJob(searchJob, id, null);
    await phone.client.startSession(user.session);
    await phone.client.adoptGuestHistory();
    await phone.reconnectAndSync();
    expect(await user.pullPage()).toMatchObject({
      changes: [{ id, data: { photoKey: key } }],
      missingMediaKeys: [],
    });
    expect(runSearch).toHaveBeenCalledTimes(1);
    expect(await phone.client.countGuestSearches()).toBe(0);
  });

  test("of a deleted account leaves no database or file on the phone", async () => {
    await addPhoto();
    await phone.client.eraseAccountData(user.session.user.id);
    expect([...phone.storage.sqlite.databases.keys()]).toEqual(["guest.db"]);
    expect(phone.storage.files.bytesByPath.size).toBe(0);
  });
});
