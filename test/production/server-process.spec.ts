import { DEVICE_ID_HEADER } from "@dogear/contract";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import supertest from "supertest";
import { waitUntil } from "../support/wait-until";
import { createServerEnvironment } from "./server-environment";
import { ServerProcess, TEST_SERVER_ARGUMENTS } from "./server-process";

const PHONE_NUMBER = "13912345678";

let environment, server, client;

beforeAll(async () => {
  environment = await createServerEnvironment();
  server = new ServerProcess(TEST_SERVER_ARGUMENTS, {
    ...environment.variables,
    RECOGNITION_THREADS: "1",
    TEST_UNREACHABLE_PHONE: `+86${PHONE_NUMBER}`,
  });
  await server.start();
  client = supertest.agent(server.url).set(DEVICE_ID_HEADER, randomUUID());
});

afterAll(async () => {
  await server.stop();
  await environment.dispose();
});

async function getLogEntry({ headers }) {
  const findLine = () =>
    server.output.split("\n").find((line) => line.includes(headers["x-request-id"]));
  await waitUntil(() => findLine() !== undefined);
  return JSON.parse(findLine());
}

describe("the log", () => {
  test("has an entry with the id of each response", async () => {
    expect(await getLogEntry(await client.get("/questions/unknown"))).toMatchObject({
      level: "info",
      method: "GET",
      route: "/questions/:id",
      status: 404,
      code: "NOT_FOUND",
      durationMs: expect.any(Number),
    });
  });

  test("omits a request's URL and headers", async () => {
    const response = await client
      .get(`/${PHONE_NUMBER}?phone=${PHONE_NUMBER}`)
      .auth(PHONE_NUMBER, { type: "bearer" })
      .set("X-Request-Id", PHONE_NUMBER);
    expect(await getLogEntry(response)).toMatchObject({ route: "unmatched" });
    expect(server.output).not.toContain(PHONE_NUMBER);
  });

  test("omits a body that is not valid JSON", async () => {
    const response = await client.post("/search").type("json").send(`{x${PHONE_NUMBER}`);
    expect(await getLogEntry(response)).toMatchObject({ code: "INVALID_REQUEST" });
    expect(server.output).not.toContain(PHONE_NUMBER);
  });

  test("omits the number and the code that a carrier's error quotes", async () => {
    const response = await client.post("/auth/phone/request").send({ phone: PHONE_NUMBER });
    expect((await getLogEntry(response)).err.stack[0]).toContain("sendSignInCode");
    expect(server.output).not.toMatch(new RegExp(`${PHONE_NUMBER}|code \\d{6}`));
  });

  test("omits the parameters of a failed query", async () => {
    await environment.runQuery("alter table feedback add constraint always_fails check (false)");
    const text = "A zeppelin leaves\n    at zeppelin station 9:30:15";
    expect(await getLogEntry(await client.post("/feedback").send({ text }))).toMatchObject({
      level: "error",
      err: { query: expect.stringContaining("feedback"), cause: { constraint: "always_fails" } },
    });
    expect(server.output).not.toContain("zeppelin");
  });

  test("omits the data of a failed job", async () => {
    await environment.runQuery(`
      insert into pgboss.job (name, data) values ('mail-feedback', '{"id": "${PHONE_NUMBER}"}')`);
    await waitUntil(() => server.output.includes('"queueName":"mail-feedback"'));
    expect(server.output).not.toContain(PHONE_NUMBER);
  });
});

describe("GET /metrics", () => {
  test("counts requests by route pattern", async () => {
    await client.get("/knowledge-points/unknown");
    expect((await client.get("/metrics")).text).toContain(
      'dogear_http_request_duration_seconds_count{method="GET",route="/knowledge-points/:id",status="404"} 1',
    );
  });

  test("is refused through a proxy", async () => {
    const response = await client.get("/metrics").set("X-Forwarded-For", "203.0.113.1");
    expect(response.body.code).toBe("NOT_FOUND");
  });
});

test("SIGTERM lets a request in progress finish", async () => {
  const request = http.request(`${server.url}/search`, {
    method: "POST",
    headers: {
      [DEVICE_ID_HEADER]: randomUUID(),
      "content-type": "application/json",
      expect: "100-continue",
    },
  });
  await once(request, "continue");
  const exitCode = server.stop("SIGTERM");
  await waitUntil(() => server.output.includes("Stopping"));

  const [response] = await once(request.end('{"text": "12 + 30"}'), "response");
  expect([response.statusCode, await exitCode]).toEqual([200, 0]);
});
