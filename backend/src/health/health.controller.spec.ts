import { ensureOfflineModels } from "@dogear/dev-server/models/dev-models";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import supertest from "supertest";
import { setUpTestServer } from "../../../test/support/test-server";

const modelsDirectory = mkdtempSync(path.join(tmpdir(), "dogear-models-"));
const server = setUpTestServer({ MODELS_DIR: modelsDirectory });
afterAll(() => rmSync(modelsDirectory, { recursive: true }));

test("GET /health fails until the models are installed", async () => {
  const { body } = await supertest(server.url).get("/health").expect(503);
  expect(body.message).toContain("npm run models");

  await ensureOfflineModels(modelsDirectory);
  await supertest(server.url).get("/health").expect(200, { status: "ok" });
});
