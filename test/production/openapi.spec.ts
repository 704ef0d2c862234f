import { listOperations } from "@dogear/backend/openapi/openapi-document";
import { ERROR_STATUS_CODES, PAID_PLANS } from "@dogear/contract";
import supertest from "supertest";
import { setUpTestServer } from "../support/test-server";
import { createApiUser } from "../sync/sync-api";
import { listBadRequests } from "./bad-requests";

/** Below the strictest rate limit of any route. */
const REQUESTS_PER_USER = 15;

const server = setUpTestServer();
let document;
beforeAll(async () => (document = (await supertest(server.url).get("/openapi.json")).body));

function isExpectedResponse({ status, body }) {
  return status < 400 || (status !== 500 && ERROR_STATUS_CODES[body.code] === status);
}

test("every route of the API is in the document, with a summary", () => {
  const layers = server.app.getHttpAdapter().getInstance().router.stack;
  const expectedRoutes = layers
    .filter(({ route }) => route && !/\*|^\/dev\/|^\/openapi/.test(route.path))
    .map(({ route }) => `${route.stack[0].method.toUpperCase()} ${route.path}`)
    .map((route) => route.replace(/:(\w+)/g, "{$1}"));
  const describedOperations = listOperations(document).filter(({ operation }) => operation.summary);
  expect(describedOperations.map(({ route }) => route).sort()).toEqual(expectedRoutes.sort());
});

test("a body's schema has the rules of its validators", () => {
  expect(document.components.schemas.CreateOrderDto).toMatchObject({
    properties: { plan: { type: "string", enum: PAID_PLANS } },
    required: ["plan", "source"],
  });
});

test("a guest route lists the device id as a credential", () => {
  expect(document.paths["/search"].post.security).toEqual([{ bearer: [] }, { device: [] }]);
});

test("a body with thousands of keys is refused before it is transformed", async () => {
  const { client } = await createApiUser(server);
  const response = await client.post("/search").send({ ...new Array(5_000).fill(0), text: "1+1" });
  expect(response.body.code).toBe("INVALID_REQUEST");
});

test("no bad request to any route gives a 500 or an unknown error", async () => {
  const failures = [];
  for (const { requests } of listBadRequests(document)) {
    let user;
    for (const [index, { description, send }] of requests.entries()) {
      if (index % REQUESTS_PER_USER === 0) user = await createApiUser(server);
      const response = await send(user.client);
      if (!isExpectedResponse(response)) failures.push(`${description}: ${response.status}`);
    }
  }
  expect(failures).toEqual([]);
}, 180_000);
