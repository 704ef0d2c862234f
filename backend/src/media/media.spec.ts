import { BYTES_PER_MB, FREE_QUOTA_BYTES, MEMBER_QUOTA_BYTES } from "@dogear/contract";
import { startDevServer } from "@dogear/dev-server/start-dev-server";
import { readdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { createUserClient } from "../../../test/support/test-accounts";
import { setUpTestServer } from "../../../test/support/test-server";
import { waitUntil } from "../../../test/support/wait-until";
import {
  addUsedBytes,
  createApiUser,
  createChange,
  createFreeUser,
  createPdf,
  DAY_MS,
  expireTrials,
} from "../../../test/sync/sync-api";
import { MediaCleanupService } from "./media-cleanup.service";

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createApiUser(server);
});

const createImage = () =>
  sharp({ create: { width: 60, height: 40, channels: 3, background: "tan" } });
const createPage = async (byteCount) =>
  Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);
const sweepFiles = () => server.app.get(MediaCleanupService).sweepFiles();
const createLaterChange = (change, fields) => ({
  ...change,
  ...fields,
  updatedAt: new Date(Date.parse(change.updatedAt) + 1).toISOString(),
});

async function uploadMistakePhoto() {
  const { key } = (await user.uploadFile(createPdf(100)).expect(200)).body;
  const mistake = createChange("mistake", { subject: "math", photoKey: key });
  await user.pushChanges(mistake);
  return { key, deletion: createLaterChange(mistake, { deleted: true }) };
}

/** A background job deletes objects, so this polls until at most `maxCount` are left. */
async function listSettledObjects(maxCount) {
  const directory = path.join(server.mediaDirectory, "users", user.session.user.id);
  await waitUntil(async () => (await readdir(directory)).length <= maxCount);
  return readdir(directory);
}

describe("an upload", () => {
  test.each([
    ["image/jpeg", () => createImage().jpeg().toBuffer()],
    ["image/png", () => createImage().png().toBuffer()],
    ["application/pdf", () => createPdf(11 * BYTES_PER_MB)],
  ])("of %s is served back unchanged", async (contentType, createFile) => {
    const file = await createFile();
    const { body } = await user.uploadFile(file).expect(200);
    const download = await user.client.get(`/media/${body.key}`).responseType("blob");
    expect(download.type).toBe(contentType);
    expect(download.body.equals(file)).toBe(true);
  });

  test("with EXIF is stored upright without it", async () => {
    const photo = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { body } = await user.uploadFile(photo).expect(200);
    const { exif, width } = await sharp(
      (await user.client.get(`/media/${body.key}`)).body,
    ).metadata();
    expect({ exif, width }).toEqual({ exif: undefined, width: 40 });
  });

  test.each([
    ["EMPTY_FILE", () => Buffer.alloc(0)],
    ["UNREADABLE_IMAGE", () => Buffer.from("<svg></svg>")],
    ["TRUNCATED_IMAGE", async () => (await createImage().jpeg().toBuffer()).subarray(0, 200)],
    ["FILE_TOO_LARGE", () => createPage(10 * BYTES_PER_MB + 1)],
  ])("is refused with %s", async (code, createFile) => {
    expect((await user.uploadFile(await createFile())).body.code).toBe(code);
  });

  test("is hidden from another user exactly as a missing file is", async () => {
    const { key } = await uploadMistakePhoto();
    const { client } = await createApiUser(server);
    const foreign = await client.get(`/media/${key}`).expect(404);
    const missing = await client.get("/media/missing.jpg").expect(404);
    expect(foreign.body).toEqual(missing.body);
  });

  test("is not freed by another user's record that names its key", async () => {
    const { key, deletion } = await uploadMistakePhoto();
    const otherUser = await createApiUser(server);
    await otherUser.pushChanges({ ...deletion, deleted: false });
    await otherUser.pushChanges(deletion);
    await user.client.get(`/media/${key}`).expect(200);
  });
});

describe("the quota", () => {
  test("acceptance 8: a free user at 499 MB cannot upload a 5 MB page", async () => {
    user = await createFreeUser(server, 499 * BYTES_PER_MB);
    const { body } = await user.uploadFile(await createPage(5 * BYTES_PER_MB)).expect(413);
    expect(body).toMatchObject({
      code: "QUOTA_EXCEEDED",
      usedBytes: 523_239_424,
      quotaBytes: 524_288_000,
    });
  });

  test("is 20 GB for a member", async () => {
    await addUsedBytes(server, user, FREE_QUOTA_BYTES);
    await user.uploadFile(createPdf()).expect(200);
    expect((await user.getUsage()).quotaBytes).toBe(MEMBER_QUOTA_BYTES);
  });

  test("is not charged for the same file again, even when it is full", async () => {
    user = await createFreeUser(server, FREE_QUOTA_BYTES - 100);
    const file = createPdf(100);
    await Promise.all([1, 2, 3].map(() => user.uploadFile(file).expect(200)));
    await user.uploadFile(file).expect(200);
    expect((await user.getUsage()).usedBytes).toBe(FREE_QUOTA_BYTES);
  });

  test("holds under twenty racing uploads to two server instances", async () => {
    user = await createFreeUser(server, FREE_QUOTA_BYTES - 750);
    const { databaseUrl: DATABASE_URL, mediaDirectory: MEDIA_DIR } = server;
    const secondServer = await startDevServer(
      { PORT: "0", DATABASE_URL, MEDIA_DIR },
      { clock: server.clock },
    );
    const uploads = Array.from({ length: 20 }, (_, index) =>
      createUserClient(index % 2 ? server : secondServer, user.session.token)
        .post("/media")
        .attach("file", createPdf(100), "upload"),
    );
    const responses = await Promise.all(uploads).finally(() => secondServer.stop());
    const statuses = responses.map(({ status }) => status).sort();
    expect(statuses).toEqual([...Array(7).fill(200), ...Array(13).fill(413)]);
    expect((await user.getUsage()).usedBytes).toBe(FREE_QUOTA_BYTES - 50);
    expect(await listSettledObjects(7)).toHaveLength(7);
  });

  test("blocks only uploads after a membership expires above it", async () => {
    const { key, deletion } = await uploadMistakePhoto();
    await addUsedBytes(server, user, 2 * FREE_QUOTA_BYTES);
    expireTrials(server);
    await user.uploadFile(createPdf()).expect(413);
    await user.client.get(`/media/${key}`).expect(200);
    const note = createChange("mistake", { subject: "math", myNote: "text" });
    expect(await user.pushChanges(note, deletion)).toEqual({ refused: [] });
  });
});

describe("a file", () => {
  test("is freed when its last record is deleted", async () => {
    const { key, deletion } = await uploadMistakePhoto();
    await user.pushChanges(deletion);
    expect((await user.getUsage()).usedBytes).toBe(0);
    await user.client.get(`/media/${key}`).expect(404);
  });

  test("of a mistake stays when History is cleared", async () => {
    const { key } = await uploadMistakePhoto();
    const search = createChange("search", { photoKey: key });
    await user.pushChanges(search);
    await user.pushChanges(createLaterChange(search, { deleted: true }));
    await user.client.get(`/media/${key}`).expect(200);
  });

  test("of two kinds of record is counted once", async () => {
    const { key } = await uploadMistakePhoto();
    await user.pushChanges(createChange("search", { photoKey: key }));
    await user.uploadFile(createPdf(70));
    expect(await user.getUsage()).toMatchObject({
      usedBytes: 170,
      bytesByKind: { mistakes: 100, history: 0, other: 70 },
    });
  });

  test("comes back when its deletion is undone", async () => {
    const { key, deletion } = await uploadMistakePhoto();
    await user.pushChanges(deletion);
    await user.uploadFile(createPdf()).expect(200);
    await sweepFiles();
    await user.pushChanges(createLaterChange(deletion, { deleted: false }));
    await user.client.get(`/media/${key}`).expect(200);
  });

  test("can be uploaded again after it was freed", async () => {
    const file = createPdf();
    const { key } = (await user.uploadFile(file)).body;
    const record = createChange("export", { title: "Worksheet", fileKey: key });
    await user.pushChanges(record);
    await user.pushChanges(createLaterChange(record, { deleted: true }));
    await user.uploadFile(file).expect(200);
    await user.client.get(`/media/${key}`).expect(200);
  });

  test("is not kept for an undo once the freed files exceed the quota", async () => {
    const fileKey = await addUsedBytes(server, user, FREE_QUOTA_BYTES + 1);
    const record = createChange("export", { title: "Worksheet", fileKey });
    const deletion = createLaterChange(record, { deleted: true });
    await user.pushChanges(record);
    await user.pushChanges(deletion);
    expireTrials(server);
    await user.uploadFile(createPdf(100)).expect(200);
    await user.pushChanges(createLaterChange(deletion, { deleted: false }));
    expect((await user.getUsage()).usedBytes).toBe(100);
  });

  test("that no record names is freed after a day", async () => {
    await uploadMistakePhoto();
    await user.uploadFile(createPdf(70));
    server.clock.advanceTime(DAY_MS + 1);
    await sweepFiles();
    expect((await user.getUsage()).usedBytes).toBe(100);
  });

  test("leaves the disk a week after it is freed", async () => {
    await uploadMistakePhoto();
    await user.pushChanges((await uploadMistakePhoto()).deletion);
    server.clock.advanceTime(7 * DAY_MS + 1);
    await sweepFiles();
    expect(await listSettledObjects(1)).toHaveLength(1);
  });
});
