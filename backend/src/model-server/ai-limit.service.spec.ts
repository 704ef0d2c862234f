import { startDevServer } from "@dogear/dev-server/start-dev-server";
import { days } from "@nestjs/throttler";
import { eq } from "drizzle-orm";
import {
  createGuestClient,
  createUserClient,
  signInUser,
} from "../../../test/support/test-accounts";
import { waitUntil } from "../../../test/support/wait-until";
import { setUpScriptedModel } from "../../../test/translate/scripted-model";
import { DatabaseService } from "../database/database.service";
import { aiAllowances } from "./ai-allowances.schema";

const { model, server, environment } = setUpScriptedModel({
  AI_LIMIT_PER_CALLER: "3",
  AI_LIMIT_OVERALL: "8",
});
let secondServer;

beforeAll(async () => {
  secondServer = await startDevServer({
    ...environment,
    PORT: "0",
    DATABASE_URL: server.databaseUrl,
    MEDIA_DIR: server.mediaDirectory,
  });
});

function advanceOneDay() {
  for (const { clock } of [server, secondServer]) clock.advanceTime(days(1));
}

function postExplain(client) {
  return client.post("/explain").send({ text: "Solve 2x = 4." });
}

/** Sends five concurrent requests to each instance, and counts those that succeed. */
async function countAdmittedCalls(createClient) {
  const instances = Array(5).fill([server, secondServer]).flat();
  const responses = await Promise.all(
    instances.map((instance) => postExplain(createClient(instance))),
  );
  return responses.filter(({ ok }) => ok).length;
}

function countUserCalls({ token }) {
  return countAdmittedCalls((instance) => createUserClient(instance, token));
}

describe("with two instances", () => {
  beforeEach(advanceOneDay);
  afterAll(() => secondServer.stop());

  test("a caller gets exactly their limit", async () => {
    expect(await countUserCalls(await signInUser(server))).toBe(3);
  });

  test("all callers together get exactly the overall limit", async () => {
    const users = await Promise.all([1, 2, 3, 4].map(() => signInUser(server)));
    await Promise.all(users.map(countUserCalls));
    expect(model.requests).toHaveLength(8);
  });

  test("guests with new device ids leave calls for accounts", async () => {
    expect(await countAdmittedCalls((instance) => createGuestClient(instance))).toBe(4);
    expect(await countUserCalls(await signInUser(server))).toBe(3);
  });

  test("translations share the limit with explanations", async () => {
    const user = await signInUser(server);
    await countUserCalls(user);
    const { body } = await user.client.post("/translate").send({ targetLang: "en", text: "你好" });
    expect(body).toMatchObject({ statusCode: 429, code: "AI_LIMIT_REACHED" });
  });

  test("the limit starts again the next day", async () => {
    const user = await signInUser(server);
    await countUserCalls(user);
    advanceOneDay();
    expect(await countUserCalls(user)).toBe(3);
  });

  test("deleting an account deletes its count", async () => {
    const { client, user } = await signInUser(server);
    const countRows = () =>
      server.app.get(DatabaseService).db.$count(aiAllowances, eq(aiAllowances.userId, user.id));
    await postExplain(client);
    expect(await countRows()).toBe(1);
    await client.delete("/account");
    await waitUntil(async () => (await countRows()) === 0);
  });
});
