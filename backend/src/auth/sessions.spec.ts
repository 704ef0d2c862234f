import type { IdentityProvider } from "@dogear/contract";
import { TestAppleApi } from "@dogear/dev-server/accounts/test-apple-api";
import { TestIdentityIssuer } from "@dogear/dev-server/accounts/test-identity-issuer";
import { type DevServer, startDevServer } from "@dogear/dev-server/start-dev-server";
import { Logger } from "@nestjs/common";
import { days, minutes } from "@nestjs/throttler";
import { decodeJwt, UnsecuredJWT } from "jose";
import { createHash, hash, randomUUID } from "node:crypto";
import { inspect } from "node:util";
import supertest from "supertest";
import {
  createGuestClient,
  createUserClient,
  generatePhoneNumber,
  signInUser,
} from "../../../test/support/test-accounts";
import { setUpTestServer } from "../../../test/support/test-server";
import { waitUntil } from "../../../test/support/wait-until";
import { checkSettings } from "../common/settings";
import { DatabaseService } from "../database/database.service";
import { JobsService } from "../jobs/jobs.service";
import { AuthSettings } from "./auth.settings";

const server = setUpTestServer({ LOG_LEVEL: "silent" });

async function createCredentials(
  claims = {},
  provider: IdentityProvider = "apple",
  issuer = server.app.get(TestIdentityIssuer),
) {
  const nonce = randomUUID();
  const nonceHash = createHash("sha256").update(nonce).digest("hex");
  const identityToken = await issuer.issueToken(provider, {
    sub: randomUUID(),
    nonce: nonceHash,
    ...claims,
  });
  return { provider, identityToken, nonce };
}

async function postCredentials(credentials: object) {
  return (await supertest(server.url).post("/auth/oauth").send(credentials)).body;
}

describe("an identity token", () => {
  test("identifies a different user at each provider", async () => {
    const apple = await postCredentials(await createCredentials({ sub: "1" }, "apple"));
    const google = await postCredentials(await createCredentials({ sub: "1" }, "google"));
    expect(apple.user.id).not.toBe(google.user.id);
  });

  test.each([
    { iss: "https://google.dogear.test" },
    { aud: "app.other" },
    { exp: 1 },
    { exp: undefined },
    { nonce: "other" },
    { sub: undefined },
  ])("is refused with the claim %o", async (claims) => {
    expect((await postCredentials(await createCredentials(claims))).code).toBe(
      "INVALID_IDENTITY_TOKEN",
    );
  });

  test("is refused when another key signed it", async () => {
    const credentials = await createCredentials({}, "apple", new TestIdentityIssuer(server.clock));
    expect((await postCredentials(credentials)).code).toBe("INVALID_IDENTITY_TOKEN");
  });

  test("is refused without a signature", async () => {
    const credentials = await createCredentials();
    const identityToken = new UnsecuredJWT(decodeJwt(credentials.identityToken)).encode();
    expect((await postCredentials({ ...credentials, identityToken })).code).toBe(
      "INVALID_IDENTITY_TOKEN",
    );
  });

  test("works once", async () => {
    const credentials = await createCredentials();
    expect((await postCredentials(credentials)).token).toBeDefined();
    expect((await postCredentials(credentials)).code).toBe("INVALID_IDENTITY_TOKEN");
  });

  test("gives SIGN_IN_UNAVAILABLE while the issuer's keys are unreachable", async () => {
    const credentials = await createCredentials();
    jest
      .spyOn(server.app.get(TestIdentityIssuer), "getKeyPair")
      .mockRejectedValueOnce(new Error("Timeout"));
    expect((await postCredentials(credentials)).code).toBe("SIGN_IN_UNAVAILABLE");
  });
});

describe("the trial", () => {
  test("is granted to one of several racing first sign-ins", async () => {
    const credentials = await Promise.all(
      [1, 2, 3, 4].map(() => createCredentials({ sub: "racer" })),
    );
    const sessions = await Promise.all(credentials.map(postCredentials));
    expect(sessions.filter(({ trialGranted }) => trialGranted)).toHaveLength(1);
    expect(new Set(sessions.map(({ user }) => user.id)).size).toBe(1);
  });

  test("is not extended by a later sign-in", async () => {
    const { phone, user } = await signInUser(server);
    server.clock.advanceTime(days(2));
    const { client, trialGranted } = await signInUser(server, phone);
    const { membership } = (await client.get("/account")).body;
    expect(trialGranted).toBe(false);
    expect(Date.parse(membership.expiresAt)).toBe(Date.parse(user.createdAt) + days(7));
  });
});

describe("a second server instance without an SmsService", () => {
  let secondServer: DevServer;

  beforeAll(async () => {
    const environment = {
      PORT: "0",
      DATABASE_URL: server.databaseUrl,
      MEDIA_DIR: server.mediaDirectory,
      LOG_LEVEL: "silent",
    };
    secondServer = await startDevServer(environment, { smsService: undefined });
  });
  afterAll(() => secondServer.stop());

  test("refuses a session as soon as it is signed out on the first", async () => {
    const { client, token } = await signInUser(server);
    await createUserClient(secondServer, token).get("/account").expect(200);
    await client.post("/auth/signout").expect(204);
    await createUserClient(secondServer, token).get("/account").expect(401);
  });

  test("does not offer phone sign-in", async () => {
    const guest = createGuestClient(secondServer);
    const response = await guest.post("/auth/phone/request").send({ phone: generatePhoneNumber() });
    expect(response.body.code).toBe("SMS_UNAVAILABLE");
    await guest.get("/auth/methods").expect({ methods: ["apple", "google"] });
  });
});

test("signing out leaves the user's other sessions", async () => {
  const first = await signInUser(server);
  const second = await signInUser(server, first.phone);
  await first.client.post("/auth/signout");
  await second.client.get("/account").expect(200);
});

describe("Apple's token", () => {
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
});
