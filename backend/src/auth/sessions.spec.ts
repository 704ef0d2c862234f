import type { IdentityProvider } from "@dogear/contract";
import { TestIdentityIssuer } from "@dogear/dev-server/accounts/test-identity-issuer";
import { type DevServer, startDevServer } from "@dogear/dev-server/start-dev-server";
import { days } from "@nestjs/throttler";
import { decodeJwt, UnsecuredJWT } from "jose";
import { createHash, randomUUID } from "node:crypto";
import supertest from "supertest";
import {
  createGuestClient,
  createUserClient,
  generatePhoneNumber,
  signInUser,
} from "../../../test/support/test-accounts";
import { setUpTestServer } from "../../../test/support/test-server";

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
