import { DatabaseService } from "@dogear/backend/database/database.service";
import { DAILY_PHOTO_SEARCH_LIMIT, FREE_QUOTA_BYTES } from "@dogear/contract";
import { MailCatcher } from "@dogear/dev-server/accounts/mail-catcher";
import { createTemporaryDatabase } from "@dogear/dev-server/local-database";
import { startDevServer } from "@dogear/dev-server/start-dev-server";
import { randomUUID } from "node:crypto";
import { getS3Environment, startS3StandIn } from "../faults/s3-stand-in";
import { createGuestClient, createUserClient, generatePhoneNumber } from "../support/test-accounts";
import { waitUntil } from "../support/wait-until";
import { createApiUser, createChange, createFreeUser, createPdf } from "../sync/sync-api";
import { SAMPLE_PHOTO_PATH } from "./server-environment";

const AI_LIMIT = 3;

let database, storage;
const servers = [];

beforeAll(async () => {
  [database, storage] = await Promise.all([createTemporaryDatabase(), startS3StandIn()]);
  const environment = {
    // TEST_S3_URL runs this file against a real S3 server.
    ...getS3Environment(process.env.TEST_S3_URL ?? storage.url),
    AI_LIMIT_PER_CALLER: String(AI_LIMIT),
    DATABASE_URL: database.url,
    MODELS_DIR: process.env.MODELS_DIR,
    PORT: "0",
    RECOGNITION_THREADS: "1",
  };
  servers.push(await startDevServer(environment), await startDevServer(environment));
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  storage.stop();
  await database.drop();
});

/** Sends `requestCount` concurrent requests, to the two servers in turn. */
function sendToBoth(requestCount, sendRequest) {
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(servers[index % 2], index)),
  );
}

function listOutcomes(responses) {
  return responses.map(({ body }) => body.code ?? "success").sort();
}

test("the last search of the day is granted once", async () => {
  const deviceId = randomUUID();
  const searchPhoto = (server) =>
    createGuestClient(server, deviceId).post("/search").attach("photo", SAMPLE_PHOTO_PATH);
  await searchPhoto(servers[0]).expect(200);
  const { pool } = servers[0].app.get(DatabaseService);
  await pool.query("update search_allowances set used_count = $1", [DAILY_PHOTO_SEARCH_LIMIT - 1]);

  const responses = await sendToBoth(2, searchPhoto);
  expect(listOutcomes(responses)).toEqual(["DAILY_LIMIT_REACHED", "success"]);
});

test("a phone number gets one code at a time", async () => {
  const phone = generatePhoneNumber();
  const responses = await sendToBoth(8, (server) =>
    createGuestClient(server).post("/auth/phone/request").send({ phone }),
  );
  expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
});

test("the daily limit of explanations is shared", async () => {
  const { session } = await createApiUser(servers[0]);
  const responses = await sendToBoth(8, (server, index) =>
    createUserClient(server, session.token)
      .post("/explain")
      .send({ text: `Why is ${index} + 1 greater than ${index}?` }),
  );
  expect(responses.filter(({ ok }) => ok)).toHaveLength(AI_LIMIT);
});

test("concurrent uploads fill the quota exactly", async () => {
  const user = await createFreeUser(servers[0], FREE_QUOTA_BYTES - 3_000);
  servers[1].clock.advanceTime(servers[0].clock.now() - servers[1].clock.now());
  const responses = await sendToBoth(10, (server) =>
    createUserClient(server, user.session.token)
      .post("/media")
      .attach("file", createPdf(1_000), "page.pdf"),
  );
  expect(responses.filter(({ ok }) => ok)).toHaveLength(3);
  expect((await user.getUsage()).usedBytes).toBe(FREE_QUOTA_BYTES);
});

test("one server serves a file that the other stored", async () => {
  const user = await createApiUser(servers[0]);
  const file = createPdf();
  const { key } = (await user.uploadFile(file)).body;
  const response = await createUserClient(servers[1], user.session.token).get(`/media/${key}`);
  expect(response.body).toEqual(file);
});

test("a sign-out on one server takes effect on the other", async () => {
  const { client, session } = await createApiUser(servers[0]);
  const otherClient = createUserClient(servers[1], session.token);
  await otherClient.get("/account").expect(200);
  await client.post("/auth/signout");
  await otherClient.get("/account").expect(401);
});

test("pulls during concurrent pushes receive each change once", async () => {
  const user = await createApiUser(servers[0]);
  const changes = Array.from({ length: 30 }, () => createChange("mistake", { subject: "math" }));
  const pushes = sendToBoth(changes.length, (server, index) =>
    createUserClient(server, user.session.token)
      .post("/sync")
      .send({ changes: [changes[index]] }),
  );
  const pages = [await user.pullPage()];
  while (pages.length < 10) pages.push(await user.pullPage(pages.at(-1).cursor));
  await pushes;
  pages.push(await user.pullPage(pages.at(-1).cursor));

  const pulledIds = pages.flatMap((page) => page.changes.map(({ id }) => id));
  expect(pulledIds.sort()).toEqual(changes.map(({ id }) => id).sort());
});

test("each job runs on one server", async () => {
  await sendToBoth(6, (server) => createGuestClient(server).post("/feedback").send({ text: "Hi" }));
  const { pool } = servers[0].app.get(DatabaseService);
  const findMailJobs = () => pool.query("select from pgboss.job where name = 'mail-feedback'");
  await waitUntil(async () => (await findMailJobs()).rowCount === 0);
  expect(servers.flatMap(({ app }) => app.get(MailCatcher).messages)).toHaveLength(6);
});
