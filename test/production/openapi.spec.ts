import { listOperations } from "@dogear/backend/openapi/openapi-document";
import { ERROR_STATUS_CODES, PAID_PLANS } from "@dogear/contract";
import supertest from "supertest";
import { setUpTestServer } from "../support/test-server";
import { createApiUser } from "../sync/sync-api";
import { listBadRequests } from "./bad-requests";
import { createResponseValidator } from "./response-validator";
import { createSmallFixture, sendValidRequest } from "./valid-requests";

/** Below the strictest rate limit of any route. */
const REQUESTS_PER_USER = 15;
/** These load models at their first use, so their own specs check their responses. */
const SLOW_ROUTES = ["POST /ocr", "POST /search/page", "POST /translate"];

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
});

test("every route's success has the status and the body that the document declares", async () => {
  const findViolation = createResponseValidator(document);
  const fixture = await createSmallFixture(server);
  const violations = [];
  for (const entry of listOperations(document)) {
    if (SLOW_ROUTES.includes(entry.route)) continue;
    const response = await sendValidRequest(entry, fixture);
    const declaredResponse = entry.operation.responses[response.status];
    const violation = declaredResponse
      ? findViolation(declaredResponse, response)
      : `${response.status} ${response.text}`;
    if (violation) violations.push(`${entry.route}: ${violation}`);
  }
  expect(violations).toEqual([]);
});

test("every route declares the body of a failure", async () => {
  const findViolation = createResponseValidator(document);
  const failure = await supertest(server.url).get("/account").expect(401);
  const undeclaredOperations = listOperations(document).filter(({ operation }) =>
    findViolation(operation.responses.default, failure),
  );
  expect(undeclaredOperations).toEqual([]);
});

test.each([
  ["a missing field", {}],
  ["an undeclared field", { remainingToday: 1, usedToday: 9 }],
])("%s violates the document", (_name, body) => {
  const declaredResponse = document.paths["/search/allowance"].get.responses[200];
  const response = { type: "application/json", body };
  expect(createResponseValidator(document)(declaredResponse, response)).not.toBeNull();
});

test("every reference names a schema of the document", () => {
  const references = JSON.stringify(document).match(/(?<="\$ref":")[^"]+/g);
  const schemaPaths = Object.keys(document.components.schemas).map(
    (name) => `#/components/schemas/${name}`,
  );
  expect(schemaPaths).toEqual(expect.arrayContaining(references));
});
