import { createGuestClient } from "../../../test/support/test-accounts";
import { setUpTestServer } from "../../../test/support/test-server";

const server = setUpTestServer();

test("an unknown route returns NOT_FOUND", async () => {
  const response = await createGuestClient(server).get("/missing");
  expect(response.body).toMatchObject({ statusCode: 404, code: "NOT_FOUND" });
});

test("malformed JSON returns INVALID_REQUEST", async () => {
  const response = await createGuestClient(server).post("/dev/clock").type("json").send("{");
  expect(response.body).toMatchObject({ statusCode: 400, code: "INVALID_REQUEST" });
});

test("a validation error names the invalid field", async () => {
  const response = await createGuestClient(server).post("/dev/clock").send({ advanceMs: "soon" });
  expect(response.body).toEqual({
    statusCode: 400,
    code: "INVALID_REQUEST",
    message: expect.stringContaining("advanceMs"),
  });
});

test("an oversized JSON body returns REQUEST_TOO_LARGE", async () => {
  const response = await createGuestClient(server)
    .post("/dev/clock")
    .send({ text: "a".repeat(5_000_000) });
  expect(response.body).toMatchObject({ statusCode: 413, code: "REQUEST_TOO_LARGE" });
});
