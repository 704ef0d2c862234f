import { TestAppleApi } from "@dogear/dev-server/accounts/test-apple-api";
import { Logger } from "@nestjs/common";
import { minutes } from "@nestjs/throttler";
import { hash, randomUUID } from "node:crypto";
import { inspect } from "node:util";
import supertest from "supertest";
import { createUserClient } from "../../../../test/support/test-accounts";
import { setUpTestServer } from "../../../../test/support/test-server";
import { waitUntil } from "../../../../test/support/wait-until";
import { checkSettings } from "../../common/settings";
import { DatabaseService } from "../../database/database.service";
import { JobsService } from "../../jobs/jobs.service";
import { AuthSettings } from "../auth.settings";

const server = setUpTestServer({ LOG_LEVEL: "silent" });
let apple: TestAppleApi;

beforeEach(() => {
  apple = server.app.get(TestAppleApi);
  apple.isAvailable = true;
});

async function runQuery(sql: string) {
  return (await server.app.get(DatabaseService).pool.query(sql)).rows;
}

/** Runs one job of each queue now, instead of after its poll interval and retry delay. */
async function runNextJobs() {
  await runQuery("update pgboss.job set start_after = now()");
  for (const runNextJob of server.app.get(JobsService)["runnersByQueue"].values())
    await runNextJob();
  await waitUntil(
    async () => (await runQuery("select from pgboss.job where state = 'active'")).length === 0,
  );
}

function finishJobs() {
  return waitUntil(async () => {
    await runNextJobs();
    return (await runQuery("select from pgboss.job")).length === 0;
  });
}

async function signInWithApple(overrides = {}) {
  const [subject, nonce] = [randomUUID(), randomUUID()];
  const { body: credential } = await supertest(server.url)
    .post("/dev/identity")
    .send({ provider: "apple", subject, nonceHash: hash("sha256", nonce) });
  const { body: session } = await supertest(server.url)
    .post("/auth/oauth")
    .send({ provider: "apple", nonce, ...credential, ...overrides })
    .expect(200);
  const deleteAccount = () =>
    createUserClient(server, session.token).delete("/account").expect(204);
  return { subject, authorizationCode: credential.authorizationCode, deleteAccount };
}

test("deletion revokes the token that the sign-in's code gave", async () => {
  const { subject, deleteAccount } = await signInWithApple();
  const otherUser = await signInWithApple();
  await finishJobs();
  await deleteAccount();
  await finishJobs();
  expect(apple.findToken(subject).isRevoked).toBe(true);
  expect(apple.findToken(otherUser.subject).isRevoked).toBe(false);
});

test("a revocation is retried after an outage", async () => {
  const { subject, deleteAccount } = await signInWithApple();
  await finishJobs();
  apple.isAvailable = false;
  await deleteAccount();
  await runNextJobs();
  expect(apple.findToken(subject).isRevoked).toBe(false);

  apple.isAvailable = true;
  await finishJobs();
  expect(apple.findToken(subject).isRevoked).toBe(true);
});

test("a token that arrives after the deletion is revoked", async () => {
  apple.isAvailable = false;
  const { subject, deleteAccount } = await signInWithApple();
  await deleteAccount();
  await runNextJobs();

  apple.isAvailable = true;
  await finishJobs();
  expect(apple.findToken(subject).isRevoked).toBe(true);
});

test("a code that Apple refuses is not retried", async () => {
  await signInWithApple({ authorizationCode: "unknown" });
  await runNextJobs();
  expect(await runQuery("select name from pgboss.job")).toEqual([]);
});

test("an expired code is not retried", async () => {
  apple.isAvailable = false;
  await signInWithApple();
  await runNextJobs();
  server.clock.advanceTime(minutes(6));
  await runNextJobs();
  expect(await runQuery("select name from pgboss.job")).toEqual([]);
});

test("neither the database nor a warning holds a code or token in plain text", async () => {
  const logWarning = jest.spyOn(Logger.prototype, "warn");
  const readRows = () =>
    runQuery("select t::text from pgboss.job t union select t::text from apple_tokens t");
  apple.isAvailable = false;
  const { subject, authorizationCode, deleteAccount } = await signInWithApple();
  await runNextJobs();
  const rowsWithCode = await readRows();
  apple.isAvailable = true;
  await finishJobs();
  const rowsWithToken = await readRows();
  apple.isAvailable = false;
  await deleteAccount();
  await runNextJobs();

  const records = [rowsWithCode, rowsWithToken, await readRows(), logWarning.mock.calls];
  const text = inspect(records, { depth: null });
  expect(text).toMatch(/exchange-apple-code[^]*revoke-apple-token[^]*status 503/);
  expect(text).not.toContain(authorizationCode);
  expect(text).not.toContain(apple.findToken(subject).refreshToken);
});

test("APPLE_CLIENT_IDS requires the team, the key's id and a usable key", () => {
  const environment = { APPLE_CLIENT_IDS: "app.dogear.mobile", APPLE_PRIVATE_KEY: "AAAA" };
  expect(() => checkSettings([AuthSettings], environment)).toThrow(
    /APPLE_TEAM_ID.+APPLE_KEY_ID.+APPLE_PRIVATE_KEY/s,
  );
});
