import { DEVICE_ID_HEADER, TIME_ZONE_HEADER } from "@dogear/contract";
import { JwtService } from "@nestjs/jwt";
import { randomUUID } from "node:crypto";
import supertest from "supertest";
import {
  createGuestClient,
  createUserClient,
  signInUser,
} from "../../../test/support/test-accounts";
import { setUpTestServer } from "../../../test/support/test-server";

// Opening a route takes both `@Access` and an entry in one of these lists.
const PUBLIC_ROUTES = [
  "GET /auth/methods",
  "GET /figures/:id",
  "GET /health",
  "GET /metrics",
  "GET /openapi.json",
  "POST /auth/oauth",
  "POST /auth/phone/request",
  "POST /auth/phone/verify",
  "POST /notifications/alipay",
  "POST /notifications/appstore",
];
const GUEST_ROUTES = [
  "GET /knowledge-points/:id",
  "GET /knowledge-points/:id/questions",
  "GET /questions/:id",
  "GET /search/allowance",
  "POST /explain",
  "POST /feedback",
  "POST /search",
];

const server = setUpTestServer();

function listRoutes(): string[] {
  const layers = server.app.getHttpAdapter().getInstance().router.stack;
  return layers
    .flatMap(({ route }) =>
      route?.stack[0].method ? `${route.stack[0].method.toUpperCase()} ${route.path}` : [],
    )
    .filter((route) => !route.includes(" /dev/") && !route.includes("*"));
}

/** Calls every route that is not in `skippedRoutes`, and returns those that did not refuse. */
async function listAdmittingRoutes(client: supertest.Agent, skippedRoutes: string[]) {
  const admittingRoutes: string[] = [];
  for (const route of listRoutes().filter((candidate) => !skippedRoutes.includes(candidate))) {
    const [method, path] = route.split(" ");
    const { body } = await client[method.toLowerCase() as "get"](
      path.replace(/:\w+/g, randomUUID()),
    );
    if (!["UNAUTHENTICATED", "DEVICE_ID_REQUIRED"].includes(body.code)) admittingRoutes.push(route);
  }
  return admittingRoutes;
}

test("the route list is read from the running server", () => {
  expect(listRoutes()).toEqual(
    expect.arrayContaining(["DELETE /account", "GET /sync", "GET /health"]),
  );
});

test("only public routes admit a request without credentials", async () => {
  expect(await listAdmittingRoutes(supertest.agent(server.url), PUBLIC_ROUTES)).toEqual([]);
});

test("only public and guest routes admit a guest", async () => {
  expect(
    await listAdmittingRoutes(createGuestClient(server), [...PUBLIC_ROUTES, ...GUEST_ROUTES]),
  ).toEqual([]);
});

test("only public routes admit a revoked token, even with a device id", async () => {
  const { client } = await signInUser(server);
  await client.post("/auth/signout");
  expect(
    await listAdmittingRoutes(client.set(DEVICE_ID_HEADER, randomUUID()), PUBLIC_ROUTES),
  ).toEqual([]);
});

test("a token signed with another secret is refused", async () => {
  const jwtService = new JwtService({ secret: "another secret" });
  const forgedToken = jwtService.sign(jwtService.decode((await signInUser(server)).token));
  expect((await createUserClient(server, forgedToken).get("/account")).status).toBe(401);
});

test("an unknown time zone is refused", async () => {
  const { client } = await signInUser(server);
  const response = await client.get("/account").set(TIME_ZONE_HEADER, "Mars/Olympus");
  expect(response.body.code).toBe("INVALID_REQUEST");
});
